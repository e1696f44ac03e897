import { formatDistance, type LetterEvent } from '@saturday-five/shared';

import { ListGroup, ListRow, Sheet, Text } from '@/components';
import { openEvent } from '@/features/events/event-routes';
import type { ReferencePosition } from '@/features/location/use-reference-position';
import { useSettings } from '@/runtime';

const EXPLANATIONS = {
  device: 'The nearest events that fill it, from where you are.',
  home: 'The nearest events that fill it, from your home event.',
  none: 'Some events that fill it. Set a home event, or allow location on the Map, to see the nearest.',
};

interface MissingLetterSheetProps {
  letter: string;
  letterEvents: readonly LetterEvent[];
  positionSource: ReferencePosition['source'] | undefined;
  onClose: () => void;
}

export function MissingLetterSheet({
  letter,
  letterEvents,
  positionSource,
  onClose,
}: MissingLetterSheetProps) {
  const { distanceUnit } = useSettings();
  return (
    <Sheet overline="Still to collect" title={`Letter ${letter}`} onClose={onClose}>
      <Text color="textSecondary">
        {letterEvents.length > 0
          ? EXPLANATIONS[positionSource ?? 'none']
          : `Only junior events start with ${letter} at the moment.`}
      </Text>
      <ListGroup>
        {letterEvents.map(({ event, distanceKm }) => (
          <ListRow
            key={event.id}
            title={event.shortName}
            subtitle={event.isJunior ? `Junior 2k · ${event.country}` : event.country}
            value={distanceKm === null ? undefined : formatDistance(distanceKm, distanceUnit)}
            onPress={() => {
              onClose();
              openEvent(event.id);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
