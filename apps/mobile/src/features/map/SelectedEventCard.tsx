import { formatCancellationDay, formatDistance, type Event, type EventStatus } from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, Text } from '@/components';
import { describeReason } from '@/features/cancellations/cancellation-text';
import { openEvent } from '@/features/events/event-routes';
import { formatVisits } from '@/features/events/event-text';
import { useSettings } from '@/runtime';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface SelectedEventCardProps {
  event: Event;
  status: EventStatus;
  distanceKm: number | null;
  onClose: () => void;
}

export function SelectedEventCard({ event, status, distanceKm, onClose }: SelectedEventCardProps) {
  const { distanceUnit } = useSettings();
  const { cancellation, newLetter } = status;
  const facts = [
    event.isJunior ? 'Junior 2k' : '5k',
    distanceKm !== null && `${formatDistance(distanceKm, distanceUnit)} away`,
    event.startTime && `Usually ${event.startTime}`,
  ];
  const history = [formatVisits(status), newLetter && `New letter ${newLetter}`].filter(Boolean).join(' · ');
  return (
    <Card tone={cancellation ? 'neutral' : 'accent'} style={styles.card}>
      <View style={styles.header}>
        <View accessible testID="selected-event" style={styles.text}>
          <Text variant="heading">{event.shortName}</Text>
          <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
          {history ? <Text variant="secondary">{history}</Text> : null}
          {cancellation && (
            <Text variant="secondaryStrong" color="errorText" numberOfLines={2}>
              {`Cancelled ${formatCancellationDay(cancellation)} · ${describeReason(cancellation)}`}
            </Text>
          )}
        </View>
        <IconButton icon="close" label="Clear selection" onPress={onClose} />
      </View>
      <Button label="Event details" onPress={() => openEvent(event.id)} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  header: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  button: { minHeight: MIN_TOUCH_SIZE },
});
