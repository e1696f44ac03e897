import { formatDistance, formatDistanceValue, type Event, type EventStatus } from '@saturday-five/shared';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Chip, PressableRow, Text } from '@/components';
import { useSettings } from '@/runtime';
import { spacing } from '@/theme';

import { describeEvent, formatVisits } from './event-text';

interface EventRowProps {
  event: Event;
  status: EventStatus;
  /** Null lists the event without a distance. */
  distanceKm: number | null;
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function EventRow({ event, status, distanceKm, isSelected, onPress, style }: EventRowProps) {
  const { distanceUnit } = useSettings();
  const distance = distanceKm === null ? undefined : formatDistance(distanceKm, distanceUnit);
  return (
    <PressableRow
      testID="event-row"
      aria-label={describeEvent(event, status, distance)}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={style}
    >
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="heading" style={styles.name}>
            {event.shortName}
          </Text>
          {status.cancellation ? (
            <Chip tone="error" label="Cancelled" />
          ) : (
            status.newLetter && <Chip label={`New letter ${status.newLetter}`} />
          )}
        </View>
        <Text variant="secondary">{formatVisits(status) || event.location}</Text>
      </View>
      {distanceKm !== null && (
        <View style={styles.distance}>
          <Text variant="figure" maxFontSizeMultiplier={1.3}>
            {formatDistanceValue(distanceKm, distanceUnit)}
          </Text>
          <Text variant="secondary" maxFontSizeMultiplier={1.3}>
            {distanceUnit}
          </Text>
        </View>
      )}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  name: { flexShrink: 1 },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
