import { formatCount } from '@saturday-five/shared';

import { IconButton, Screen } from '@/components';
import { useResults } from '@/data';
import { useLinkedAthleteId } from '@/runtime';

import { openProgress } from './result-routes';
import { ResultList } from './ResultList';

export function ResultsScreen() {
  const athleteId = useLinkedAthleteId();
  const results = useResults(athleteId).data?.results ?? [];
  const eventCount = new Set(results.map(({ eventId }) => eventId)).size;
  return (
    <Screen
      title="Results"
      overline={
        results.length
          ? `${formatCount(results.length, 'run')} · ${formatCount(eventCount, 'event')}`
          : 'Your history'
      }
      action={<IconButton icon="chart" label="Progress" onPress={() => openProgress(athleteId)} />}
    >
      <ResultList key={athleteId} athleteId={athleteId} />
    </Screen>
  );
}
