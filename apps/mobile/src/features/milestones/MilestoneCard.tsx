import { formatInteger, type MilestoneProgress } from '@saturday-five/shared';
import { View } from 'react-native';

import { Card } from '@/components';
import { RingSummary } from '@/features/achievements/RingSummary';
import { useToday } from '@/runtime';
import { createThemedStyles, spacing } from '@/theme';

import { MedalRow } from './MedalRow';
import {
  ALL_MILESTONES_REACHED,
  CATEGORY_TEXT,
  describeOutlook,
  describePrivateCategory,
  formatCategoryCount,
} from './milestone-text';

export function MilestoneCard({ progress, isOwn }: { progress: MilestoneProgress; isOwn: boolean }) {
  const styles = useStyles();
  const { category, count, nextThreshold } = progress;
  const today = useToday();
  const outlook =
    (!isOwn && count === 0 && describePrivateCategory(category)) || describeOutlook(progress, today);
  const target =
    nextThreshold === null ? ALL_MILESTONES_REACHED : `Next target ${formatInteger(nextThreshold)}`;

  return (
    <Card tone={nextThreshold === null ? 'accent' : 'neutral'} style={styles.card}>
      <View accessible aria-label={`${formatCategoryCount(category, count)}. ${target}. ${outlook}`}>
        <RingSummary
          fraction={nextThreshold === null ? 1 : count / nextThreshold}
          value={formatInteger(count)}
          overline={CATEGORY_TEXT[category].title}
          title={target}
          subtitle={outlook}
        />
      </View>
      <View style={styles.divider} />
      <MedalRow progress={progress} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
