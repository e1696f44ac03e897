import {
  findNearestEvents,
  getEventStatus,
  type Coordinates,
  type Event,
  type EventContext,
} from '@saturday-five/shared';
import partition from 'lodash/partition';
import { useMemo } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components';
import { EventRow } from '@/features/events/EventRow';
import { createThemedStyles, radius, spacing } from '@/theme';

const ROW_COUNT = 10;

interface NearestListProps {
  events: readonly Event[];
  origin: Coordinates;
  /** False when `origin` is not the user's own position. */
  showsDistances: boolean;
  context: EventContext;
  selectedEventId: string | undefined;
  /** Lists the junior events first. */
  prefersJunior: boolean;
  onSelect: (event: Event) => void;
}

/** The ten nearest 5k events and, separately, the ten nearest junior events. */
export function NearestList(props: NearestListProps) {
  const { events, origin, showsDistances, context, selectedEventId, prefersJunior, onSelect } = props;
  const styles = useStyles();
  const sections = useMemo(
    () =>
      partition(events, ({ isJunior }) => isJunior === prefersJunior)
        .map((seriesEvents) => findNearestEvents(seriesEvents, origin, ROW_COUNT))
        .filter((rows) => rows.length > 0),
    [events, origin, prefersJunior],
  );

  return sections.map((rows, sectionIndex) => {
    const isJunior = rows[0]?.event.isJunior;
    const title = isJunior ? 'Junior events' : '5k events';
    return (
      <View key={title} testID={title}>
        {(isJunior || sectionIndex > 0) && <SectionLabel>{title}</SectionLabel>}
        {rows.map(({ event, distanceKm }, index) => (
          <View key={event.id} style={index > 0 && styles.divider}>
            <EventRow
              event={event}
              status={getEventStatus(event, context)}
              distanceKm={showsDistances ? distanceKm : null}
              isSelected={event.id === selectedEventId}
              onPress={() => onSelect(event)}
              style={[styles.row, event.id === selectedEventId && styles.selectedRow]}
            />
          </View>
        ))}
      </View>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.md, paddingVertical: 10 },
  selectedRow: { borderRadius: radius.control, backgroundColor: colors.accentTint },
}));
