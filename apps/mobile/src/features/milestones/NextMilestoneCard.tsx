import { formatInteger, selectFeaturedMilestone } from '@saturday-five/shared';

import { Card, Icon, Skeleton } from '@/components';
import { openAchievements } from '@/features/achievements/achievement-routes';
import { RingSummary } from '@/features/achievements/RingSummary';
import { useToday } from '@/runtime';

import {
  ALL_MILESTONES_REACHED,
  CATEGORY_TEXT,
  describeOutlook,
  formatCategoryCount,
} from './milestone-text';
import { useMilestoneProgress } from './use-milestone-progress';

export function NextMilestoneCard({ athleteId }: { athleteId: string }) {
  const today = useToday();
  const { progress, athleteQuery, definitionsQuery } = useMilestoneProgress(athleteId);
  // The Milestones view shows the error and its Retry button; Home stays usable without this card.
  if (!progress)
    return athleteQuery.isError || definitionsQuery.isError ? null : <Skeleton heights={[110]} />;

  const featured = selectFeaturedMilestone(progress);
  const { category, count, nextThreshold } = featured;
  const overline = nextThreshold === null ? CATEGORY_TEXT[category].title : 'Next milestone';
  const title =
    nextThreshold === null
      ? ALL_MILESTONES_REACHED
      : `${formatCategoryCount(category, nextThreshold - count)} to your ${count === 0 ? 'first medal' : formatInteger(nextThreshold)}`;
  const outlook = describeOutlook(featured, today);

  return (
    <Card label={`${overline}: ${title}. ${outlook}`} onPress={() => openAchievements('milestones')}>
      <RingSummary
        fraction={nextThreshold === null ? 1 : count / nextThreshold}
        value={formatInteger(count)}
        overline={overline}
        title={title}
        subtitle={outlook}
        trailing={<Icon name="forward" size={18} color="textSecondary" />}
      />
    </Card>
  );
}
