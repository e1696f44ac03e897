import {
  computeAlphabetProgress,
  formatDistance,
  isCellFilled,
  listFilledCells,
  type Result,
} from '@saturday-five/shared';
import minBy from 'lodash/minBy';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner, ListGroup, ListRow, Skeleton } from '@/components';
import { useEvents } from '@/data';
import { useSettings } from '@/runtime';

import { ChallengeGrid } from './ChallengeGrid';
import { ChallengeSummary } from './ChallengeSummary';
import { FilledCellSheet } from './FilledCellSheet';
import { LetterCell } from './LetterCell';
import { MissingLetterSheet } from './MissingLetterSheet';
import { useLetterSuggestions } from './use-letter-suggestions';

export const CHALLENGE_SKELETON_HEIGHTS = [110, 82, 82, 82, 82];

const RULE =
  'Finish an event that starts with each letter. “The” and accents are ignored, and a letter with no event isn’t needed.';
const NO_BREAK_SPACE = '\u00A0';
const SUGGESTION_COUNT = 5;
/** In points at the default text size. Below it, a fourth column would cut off the dates. */
const FOUR_COLUMN_MIN_WIDTH = 370;

export function AlphabetView({ athleteId, results }: { athleteId: string; results: readonly Result[] }) {
  const { width, fontScale } = useWindowDimensions();
  const { distanceUnit } = useSettings();
  const [selectedLetter, setSelectedLetter] = useState<string>();
  const eventsQuery = useEvents();
  const events = useMemo(() => eventsQuery.data?.events ?? [], [eventsQuery.data]);
  const { cells, filledCount, availableCount } = useMemo(
    () => computeAlphabetProgress(results, events),
    [results, events],
  );
  const suggestions = useLetterSuggestions(athleteId, cells, events);
  if (eventsQuery.isPending) return <Skeleton heights={CHALLENGE_SKELETON_HEIGHTS} />;

  const nearestEvents = (suggestions?.nearestEvents ?? []).map(({ letter, event, distanceKm }) => ({
    letter,
    distanceKm,
    name: event.shortName,
    distance: formatDistance(distanceKm, distanceUnit).replace(' ', NO_BREAK_SPACE),
  }));
  const nearest = minBy(nearestEvents, 'distanceKm');
  const newestCell = listFilledCells(cells).at(-1);
  const hint = nearest
    ? `Nearest new letter: ${nearest.letter}, ${nearest.distance}`
    : newestCell
      ? `Newest letter: ${newestCell.letter}, at ${newestCell.results[0].eventShortName}`
      : 'One finish earns the first letter';
  const selectedCell = cells.find(({ letter }) => letter === selectedLetter);
  const closeSheet = () => setSelectedLetter(undefined);

  return (
    <>
      {events.length === 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title="Couldn’t load the list of events"
          message="Until it loads, all 26 letters count."
          actionIcon="refresh"
          onPress={() => void eventsQuery.refetch()}
        />
      )}
      <ChallengeSummary
        name="Alphabet"
        filledCount={filledCount}
        totalCount={availableCount}
        countText={`${filledCount} of ${availableCount} letters`}
        hint={hint}
        newestResult={newestCell?.results[0]}
      />
      <ChallengeGrid columnCount={width / fontScale < FOUR_COLUMN_MIN_WIDTH ? 3 : 4}>
        {cells.map((cell) => {
          const hasSheet = isCellFilled(cell) || (cell.isAvailable && suggestions);
          return (
            <LetterCell
              key={cell.letter}
              cell={cell}
              nearest={nearestEvents.find(({ letter }) => letter === cell.letter)}
              onPress={hasSheet ? () => setSelectedLetter(cell.letter) : undefined}
            />
          );
        })}
      </ChallengeGrid>
      <ListGroup>
        <ListRow icon="info" title="How the Alphabet works" subtitle={RULE} />
      </ListGroup>
      {selectedCell && isCellFilled(selectedCell) && (
        <FilledCellSheet
          overline="Alphabet"
          title={`Letter ${selectedCell.letter}`}
          results={selectedCell.results}
          onClose={closeSheet}
        />
      )}
      {selectedCell && !isCellFilled(selectedCell) && suggestions && (
        <MissingLetterSheet
          letter={selectedCell.letter}
          letterEvents={suggestions.listEvents(selectedCell.letter, SUGGESTION_COUNT)}
          positionSource={suggestions.positionSource}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
