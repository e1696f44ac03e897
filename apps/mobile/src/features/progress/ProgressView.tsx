import { formatDuration, MIN_TREND_POINT_COUNT, type Result } from '@saturday-five/shared';
import { router } from 'expo-router';

import { Button, Card, EmptyState } from '@/components';
import { useResults } from '@/data';
import { EventFilterChip } from '@/features/results/EventFilterChip';
import { ResultsFallback } from '@/features/results/ResultsStatus';
import { useLinkedAthleteId } from '@/runtime';

import { RecordLists } from './RecordLists';
import { RANGE_TEXT, SERIES_LABELS } from './trend-text';
import { TrendChartCard } from './TrendChartCard';
import { TrendFilters } from './TrendFilters';
import { RangeStatisticsCard, TrendTiles } from './TrendStatisticsCards';
import { useProgress, type Progress } from './use-progress';
import { WiderRangeHint } from './WiderRangeHint';
import { YearCountCard } from './YearCountCard';

function ShortHistoryHint({ athleteId, firstResult }: { athleteId: string; firstResult?: Result }) {
  const isOwn = useLinkedAthleteId() === athleteId;
  const requirement = 'At least 2 runs are needed to show a trend.';
  return (
    <EmptyState
      icon="chart"
      title={firstResult ? 'One more run to go' : 'No trend yet'}
      message={
        firstResult
          ? `${requirement} The first took ${formatDuration(firstResult.timeSeconds)}.`
          : requirement
      }
    >
      {isOwn && <Button icon="map" label="Find an event" onPress={() => router.dismissTo('/map')} />}
    </EmptyState>
  );
}

/** Names the filter that leaves too few results, and offers to undo it. */
function FilterHint({ progress: { selection, selectedResults, updateChoices } }: { progress: Progress }) {
  function getHint() {
    if (selectedResults.length >= MIN_TREND_POINT_COUNT) {
      const action = <Button label="Show times" onPress={() => updateChoices({ metric: 'time' })} />;
      return { subject: 'runs with an age grade', action };
    }
    if (selection.eventId) {
      const action = <Button label="Show all events" onPress={() => updateChoices({ eventId: null })} />;
      return { subject: 'runs at this event', action };
    }
    return { subject: `${SERIES_LABELS[selection.series].toLowerCase()} runs`, action: null };
  }
  const { subject, action } = getHint();
  return (
    <Card>
      <EmptyState
        icon="chart"
        title="No trend yet"
        message={`At least 2 ${subject} are needed to show a trend.`}
      >
        {action}
      </EmptyState>
    </Card>
  );
}

function ChartOrHint({ progress }: { progress: Progress }) {
  const { chartModel, chartableRange, range, updateChoices } = progress;
  if (chartModel) return <TrendChartCard model={chartModel} />;
  if (!chartableRange) return <FilterHint progress={progress} />;
  return (
    <WiderRangeHint
      message={`A trend needs at least 2 runs in ${RANGE_TEXT[range].phrase}.`}
      widerRange={chartableRange}
      onRangeChange={(widerRange) => updateChoices({ range: widerRange })}
    />
  );
}

function ProgressCards({ results }: { results: readonly Result[] }) {
  const progress = useProgress(results);
  const { selection, range, statistics, updateChoices } = progress;
  return (
    <>
      <TrendFilters
        range={range}
        onRangeChange={(value) => updateChoices({ range: value })}
        availableSeries={progress.availableSeries}
        series={selection.series}
        onSeriesChange={(series) => updateChoices({ series })}
        metric={selection.metric}
        onMetricChange={(metric) => updateChoices({ metric })}
      >
        <EventFilterChip
          results={progress.seriesResults}
          eventId={selection.eventId}
          onChange={(eventId) => updateChoices({ eventId })}
        />
      </TrendFilters>
      <ChartOrHint progress={progress} />
      {progress.chartableRange && (
        <>
          <TrendTiles
            selection={selection}
            range={range}
            best={progress.best}
            latestRun={progress.latestRun}
            resultCount={progress.rangeResultCount}
          />
          {statistics && <RangeStatisticsCard selection={selection} range={range} statistics={statistics} />}
          <YearCountCard results={progress.selectedResults} />
        </>
      )}
      <RecordLists
        results={progress.selectedResults}
        points={progress.points}
        metric={selection.metric}
        isOneEvent={selection.eventId !== null}
      />
    </>
  );
}

/** A column of cards for a ScrollScreen. */
export function ProgressView({ athleteId }: { athleteId: string }) {
  const query = useResults(athleteId);
  const results = query.data?.results;
  if (!results) {
    return <ResultsFallback athleteId={athleteId} query={query} skeletonHeights={[44, 38, 350, 72, 150]} />;
  }
  if (results.length < MIN_TREND_POINT_COUNT) {
    return <ShortHistoryHint athleteId={athleteId} firstResult={results[0]} />;
  }
  return <ProgressCards key={athleteId} results={results} />;
}
