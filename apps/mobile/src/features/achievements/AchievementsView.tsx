import { useState } from 'react';

import { SegmentedControl } from '@/components';
import { useResults } from '@/data';
import { AlphabetView, CHALLENGE_SKELETON_HEIGHTS } from '@/features/challenges/AlphabetView';
import { BingoView } from '@/features/challenges/BingoView';
import { MilestonesView } from '@/features/milestones/MilestonesView';
import { ResultsFallback } from '@/features/results/ResultsStatus';

import { ACHIEVEMENT_VIEWS, type AchievementView } from './achievement-routes';

interface SelectedViewProps {
  athleteId: string;
  view: AchievementView;
}

function SelectedView({ athleteId, view }: SelectedViewProps) {
  const query = useResults(athleteId);
  if (view === 'milestones') return <MilestonesView athleteId={athleteId} />;
  if (!query.data) {
    return (
      <ResultsFallback athleteId={athleteId} query={query} skeletonHeights={CHALLENGE_SKELETON_HEIGHTS} />
    );
  }
  const { results } = query.data;
  return view === 'bingo' ? (
    <BingoView results={results} />
  ) : (
    <AlphabetView athleteId={athleteId} results={results} />
  );
}

/** For a screen that keeps the selected view itself, such as in its route. */
export function ControlledAchievementsView({
  athleteId,
  view,
  onViewChange,
}: SelectedViewProps & { onViewChange: (view: AchievementView) => void }) {
  return (
    <>
      <SegmentedControl
        label="Achievement"
        options={ACHIEVEMENT_VIEWS}
        value={view}
        onChange={onViewChange}
      />
      <SelectedView key={athleteId} athleteId={athleteId} view={view} />
    </>
  );
}

/** Any athlete's Alphabet, Bingo and milestones, for a ScrollScreen. */
export function AchievementsView({ athleteId }: { athleteId: string }) {
  const [view, setView] = useState<AchievementView>('alphabet');
  return <ControlledAchievementsView athleteId={athleteId} view={view} onViewChange={setView} />;
}
