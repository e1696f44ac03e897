import { router } from 'expo-router';

import { ScrollScreen } from '@/components';
import { useAthlete, useResults } from '@/data';
import { ResultsStaleBanner } from '@/features/results/ResultsStatus';
import { useLinkedAthleteId } from '@/runtime';

import type { AchievementView } from './achievement-routes';
import { ControlledAchievementsView } from './AchievementsView';

export function AchievementsScreen({ view }: { view: AchievementView }) {
  const athleteId = useLinkedAthleteId();
  return (
    <ScrollScreen
      overline={view === 'milestones' ? 'Medals' : 'Challenges'}
      title="Achievements"
      refreshedQueries={[useResults(athleteId), useAthlete(athleteId)]}
    >
      <ResultsStaleBanner athleteId={athleteId} />
      <ControlledAchievementsView
        athleteId={athleteId}
        view={view}
        onViewChange={(selectedView) => router.setParams({ view: selectedView })}
      />
    </ScrollScreen>
  );
}
