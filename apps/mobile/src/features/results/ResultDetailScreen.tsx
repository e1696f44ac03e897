import { formatAthleteName, formatDate, MISSING_VALUE } from '@saturday-five/shared';
import { router } from 'expo-router';

import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  navigateBack,
  ScrollScreen,
  SectionLabel,
} from '@/components';
import { useAthlete, useResults } from '@/data';
import { useLinkedAthleteId } from '@/runtime';

import { ResultHeroCard } from './ResultHeroCard';
import { ResultsFallback } from './ResultsStatus';

interface ResultDetailScreenProps {
  athleteId: string;
  resultId: string;
}

function ResultDetail({ athleteId, resultId }: ResultDetailScreenProps) {
  const query = useResults(athleteId);
  const result = query.data?.results.find(({ id }) => id === resultId);
  // A notification can name a result that is newer than the cached history.
  if (!query.data || (!result && query.isFetching)) {
    return <ResultsFallback athleteId={athleteId} query={query} skeletonHeights={[230, 240]} />;
  }
  if (!result) {
    return (
      <EmptyState icon="search" title="Result not found" message="It may have been corrected or removed.">
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <ResultHeroCard result={result} results={query.data.results} />
      <SectionLabel>Details</SectionLabel>
      <ListGroup>
        <ListRow
          icon="pin"
          title={result.eventShortName}
          subtitle={`Event number ${result.runNumber}`}
          onPress={() => router.push({ pathname: '/events/[id]', params: { id: result.eventId } })}
        />
        <ListRow icon="calendar" title="Date" value={formatDate(result.runDate, 'medium')} />
        <ListRow icon="user" title="Age category" value={result.ageCategory ?? MISSING_VALUE} />
      </ListGroup>
    </>
  );
}

export function ResultDetailScreen({ athleteId, resultId }: ResultDetailScreenProps) {
  const isOwn = useLinkedAthleteId() === athleteId;
  const { data: athlete } = useAthlete(athleteId);
  return (
    <ScrollScreen
      hasBackButton
      title="Result"
      overline={athlete && !isOwn ? formatAthleteName(athlete) : undefined}
    >
      <ResultDetail athleteId={athleteId} resultId={resultId} />
    </ScrollScreen>
  );
}
