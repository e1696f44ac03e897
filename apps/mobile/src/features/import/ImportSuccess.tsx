import { formatCount, formatInteger } from '@saturday-five/shared';
import { router } from 'expo-router';

import { Button, EmptyState, navigateBack } from '@/components';
import { useResults } from '@/data';
import { ResultHeroCard } from '@/features/results/ResultHeroCard';
import { useLinkedAthleteId } from '@/runtime';

import { ImportFooter } from './ImportFooter';
import { ImportLayout } from './ImportLayout';

interface ImportSuccessProps {
  athleteId: string;
  resultCount: number;
  /** When the import started. A history read before it is not shown. */
  submittedAt: number;
}

/** The server keeps its own history when that extends beyond the page. */
function describeOutcome(importedCount: number, storedCount: number) {
  if (storedCount > importedCount) {
    return {
      icon: 'check',
      title: 'Already up to date',
      message: `That page has ${formatCount(importedCount, 'result')}, so we’ve kept the ${formatInteger(storedCount)} we had.`,
    } as const;
  }
  if (importedCount === 0) {
    return {
      icon: 'footprints',
      title: 'No runs on that page yet',
      message: 'Import it again after the first run.',
    } as const;
  }
  return {
    icon: 'check',
    title: `${formatCount(importedCount, 'result')} imported`,
    message: 'They count towards trends, milestones and challenges. Import again if a run is missing.',
  } as const;
}

export function ImportSuccess({ athleteId, resultCount, submittedAt }: ImportSuccessProps) {
  const isOwn = useLinkedAthleteId() === athleteId;
  const { data: history, dataUpdatedAt } = useResults(athleteId);
  const results = history && dataUpdatedAt >= submittedAt ? history.results : [];

  function openResults() {
    if (isOwn) router.dismissTo('/results');
    else router.dismissTo({ pathname: '/athletes/[id]', params: { id: athleteId } });
  }

  const footer = (
    <ImportFooter>
      {resultCount > 0 || results.length > 0 ? (
        <Button label="See results" icon="results" onPress={openResults} />
      ) : (
        <Button label="Done" onPress={navigateBack} />
      )}
    </ImportFooter>
  );

  return (
    <ImportLayout footer={footer}>
      <EmptyState {...describeOutcome(resultCount, results.length)} />
      {results[0] && <ResultHeroCard result={results[0]} results={results} isLatest />}
    </ImportLayout>
  );
}
