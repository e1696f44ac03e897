import { formatDate, MISSING_VALUE } from '@saturday-five/shared';

import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  navigateBack,
  ScrollScreen,
  SectionLabel,
} from '@/components';
import { useResults } from '@/data';
import { ResultAwards } from '@/features/achievements/ResultAwards';
import { openEvent } from '@/features/events/event-routes';
import { useAthleteName } from '@/features/friends/use-athlete-name';
import { useLinkedAthleteId } from '@/runtime';

import { ActivityTypePicker } from './ActivityTypePicker';
import { ResultHeroCard } from './ResultHeroCard';
import { ResultsFallback, ResultsStaleBanner } from './ResultsStatus';

interface ResultDetailScreenProps {
  athleteId: string;
  resultId: string;
}

function ResultDetail({ athleteId, resultId }: ResultDetailScreenProps) {
  const isOwn = useLinkedAthleteId() === athleteId;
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
      <ResultsStaleBanner athleteId={athleteId} />
      <ResultHeroCard result={result} results={query.data.results} />
      <ResultAwards result={result} />
      {isOwn && <ActivityTypePicker key={result.id} result={result} />}
      <SectionLabel>Details</SectionLabel>
      <ListGroup>
        <ListRow
          icon="pin"
          title={result.eventShortName}
          subtitle={`Event number ${result.runNumber}`}
          onPress={() => openEvent(result.eventId)}
        />
        <ListRow icon="calendar" title="Date" value={formatDate(result.runDate, 'medium')} />
        <ListRow icon="user" title="Age category" value={result.ageCategory ?? MISSING_VALUE} />
      </ListGroup>
    </>
  );
}

export function ResultDetailScreen({ athleteId, resultId }: ResultDetailScreenProps) {
  const isOwn = useLinkedAthleteId() === athleteId;
  const athleteName = useAthleteName(athleteId);
  return (
    <ScrollScreen hasBackButton title="Result" overline={isOwn ? undefined : athleteName}>
      <ResultDetail athleteId={athleteId} resultId={resultId} />
    </ScrollScreen>
  );
}
