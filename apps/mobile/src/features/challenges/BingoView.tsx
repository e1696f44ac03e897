import {
  BINGO_CELL_COUNT,
  computeBingoProgress,
  estimateRemainingBingoRuns,
  formatCount,
  formatDate,
  formatDuration,
  formatRecentDate,
  isCellFilled,
  listFilledCells,
  padTwoDigits,
  type BingoCell,
  type Result,
} from '@saturday-five/shared';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, Text } from '@/components';
import { useToday } from '@/runtime';

import { ChallengeGrid, GridCell } from './ChallengeGrid';
import { ChallengeSummary } from './ChallengeSummary';
import { FilledCellSheet } from './FilledCellSheet';

const RULE = 'Finish on every second from 00 to 59. The minutes don’t matter: 24:05 and 31:05 both fill 05.';

interface SecondCellProps {
  cell: BingoCell;
  isNewest: boolean;
  onPress: () => void;
}

function SecondCell({ cell, isNewest, onPress }: SecondCellProps) {
  const [result] = cell.results;
  const digits = padTwoDigits(cell.second);
  const state = result
    ? `filled at ${result.eventShortName}, ${formatDate(result.runDate, 'medium')}`
    : 'not yet';
  return (
    <GridCell
      label={`Second ${digits}, ${state}`}
      state={result ? 'filled' : 'empty'}
      isHighlighted={isNewest}
      onPress={result && onPress}
      style={styles.cell}
    >
      <Text variant="heading" color={result ? 'onAccent' : 'textSecondary'}>
        {digits}
      </Text>
    </GridCell>
  );
}

export function BingoView({ results }: { results: readonly Result[] }) {
  const today = useToday();
  const [selectedSecond, setSelectedSecond] = useState<number>();
  const { cells, filledCount } = useMemo(() => computeBingoProgress(results), [results]);

  const newestCell = listFilledCells(cells).at(-1);
  const newestResult = newestCell?.results[0];
  const hint = newestResult
    ? `${formatDuration(newestResult.timeSeconds)} on ${formatRecentDate(newestResult.runDate, today)} filled ${padTwoDigits(newestCell.second)}`
    : 'One finish gets the card started';
  const missingSeconds = cells
    .filter((cell) => !isCellFilled(cell))
    .map(({ second }) => padTwoDigits(second));
  const selectedCell = cells.filter(isCellFilled).find(({ second }) => second === selectedSecond);

  return (
    <>
      <ChallengeSummary
        name="Bingo"
        filledCount={filledCount}
        totalCount={BINGO_CELL_COUNT}
        countText={`${filledCount}/${BINGO_CELL_COUNT} seconds`}
        hint={hint}
        newestResult={newestResult}
      />
      <ChallengeGrid columnCount={6}>
        {cells.map((cell) => (
          <SecondCell
            key={cell.second}
            cell={cell}
            isNewest={cell === newestCell}
            onPress={() => setSelectedSecond(cell.second)}
          />
        ))}
      </ChallengeGrid>
      <ListGroup>
        {missingSeconds.length > 0 && filledCount > 0 && (
          <ListRow
            icon="timer"
            title={`${formatCount(missingSeconds.length, 'second')} still missing`}
            subtitle={missingSeconds.join(', ')}
          />
        )}
        {missingSeconds.length > 0 && (
          <ListRow
            icon="flag"
            title={`About ${formatCount(estimateRemainingBingoRuns(filledCount), 'run')} to go`}
            subtitle="On average, if the seconds are left to chance. The last few take the longest."
          />
        )}
        <ListRow icon="info" title="How Stopwatch Bingo works" subtitle={RULE} />
      </ListGroup>
      {selectedCell && (
        <FilledCellSheet
          overline="Stopwatch Bingo"
          title={`Second ${padTwoDigits(selectedCell.second)}`}
          results={selectedCell.results}
          onClose={() => setSelectedSecond(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
});
