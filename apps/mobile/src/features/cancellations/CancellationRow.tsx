import { formatDate, type UpcomingCancellation } from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { Chip, IconDisc, PressableRow, Text } from '@/components';
import { openEvent } from '@/features/events/event-routes';
import { spacing } from '@/theme';

import { describeReason } from './cancellation-text';

interface CancellationRowProps {
  cancellation: UpcomingCancellation;
  /** Whose home event this is, if anyone's. */
  owners?: string;
}

export function CancellationRow({ cancellation, owners }: CancellationRowProps) {
  const { eventId, eventShortName, date } = cancellation;
  const reason = describeReason(cancellation);
  const label = [eventShortName, owners, `cancelled ${formatDate(date, 'weekdayDayMonth')}`, reason];
  return (
    <PressableRow aria-label={label.filter(Boolean).join(', ')} onPress={() => openEvent(eventId)}>
      {owners ? <IconDisc icon="cancelled" tone="error" /> : null}
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="heading" style={styles.name}>
            {eventShortName}
          </Text>
          <Chip tone={owners ? 'error' : 'neutral'} label={formatDate(date, 'shortWeekdayDayMonth')} />
        </View>
        {owners ? <Text variant="secondaryStrong">{owners}</Text> : null}
        <Text variant="secondary" numberOfLines={3}>
          {reason}
        </Text>
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  title: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1 },
});
