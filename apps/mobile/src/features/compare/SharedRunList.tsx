import {
  filterBySeries,
  findSharedRuns,
  formatDate,
  formatDuration,
  formatSpokenDuration,
  type Result,
  type Series,
  type SharedRun,
} from '@saturday-five/shared';
import { useMemo } from 'react';

import { ListGroup, ListRow, PagedList, PressableRow, SectionLabel, Text } from '@/components';
import { formatRunCount } from '@/features/progress/trend-text';
import { openResult } from '@/features/results/result-routes';

import { mapPair, type ComparedAthlete, type Pair } from './compared-athletes';
import { PairedCells, PairedHeader } from './PairedCells';

interface SharedRunListProps {
  athletes: Pair<ComparedAthlete>;
  histories: Pair<readonly Result[]>;
  series: Series;
}

/** Every run together in the series, whatever the range. A row opens the first athlete's result. */
export function SharedRunList({ athletes, histories, series }: SharedRunListProps) {
  const sharedRuns = useMemo(
    () => findSharedRuns(filterBySeries(histories[0], series), histories[1]),
    [histories, series],
  );

  function renderRow({ left, right }: SharedRun) {
    const times = [left.timeSeconds, right.timeSeconds] as const;
    const spokenTimes = mapPair(
      times,
      (time, side) => `${athletes[side].name} ${formatSpokenDuration(time)}`,
    );
    return (
      <PressableRow
        key={left.id}
        aria-label={`${left.eventShortName}, ${formatDate(left.runDate, 'long')}: ${spokenTimes.join(', ')}`}
        onPress={() => openResult(left)}
      >
        <PairedCells values={mapPair(times, (time) => formatDuration(time))}>
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {left.eventShortName}
          </Text>
          <Text variant="secondary" maxFontSizeMultiplier={1.3}>
            {formatDate(left.runDate, 'compact')}
          </Text>
        </PairedCells>
      </PressableRow>
    );
  }

  if (sharedRuns.length === 0) {
    return (
      <>
        <SectionLabel>Runs together</SectionLabel>
        <ListGroup>
          <ListRow
            icon="friends"
            title="None yet"
            subtitle="Run the same event on the same day and it will show here."
          />
        </ListGroup>
      </>
    );
  }
  return (
    <PagedList
      title={`${formatRunCount(sharedRuns.length)} together · all time`}
      header={<PairedHeader athletes={athletes} />}
      items={sharedRuns}
      renderRow={renderRow}
    />
  );
}
