import { formatDate, getYear, type Medal, type MilestoneProgress } from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Text } from '@/components';
import { openResult } from '@/features/results/result-routes';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { MedalIcon } from './MedalIcon';
import { formatCategoryCount } from './milestone-text';

interface MedalItemProps {
  medal: Medal;
  /** Set for the next target only. */
  remainingCount?: number;
}

function describeMedal({ medal: { isReached, reachedOn }, remainingCount }: MedalItemProps) {
  if (reachedOn) {
    const caption = `${formatDate(reachedOn, 'dayMonth')}\n${getYear(reachedOn)}`;
    return { state: 'reached', caption, status: `achieved on ${formatDate(reachedOn, 'long')}` } as const;
  }
  if (isReached) return { state: 'reached', caption: 'Done', status: 'achieved' } as const;
  if (!remainingCount) return { state: 'future', caption: undefined, status: 'not yet' } as const;
  return { state: 'next', caption: `${remainingCount}\nto go`, status: `${remainingCount} to go` } as const;
}

function MedalItem(props: MedalItemProps) {
  const { category, threshold, isReached, result } = props.medal;
  const { state, caption, status } = describeMedal(props);
  const label = `${formatCategoryCount(category, threshold)} badge, ${status}`;
  const content = (
    <>
      <MedalIcon threshold={threshold} state={state} />
      {caption && (
        <Text
          variant="caption"
          color={isReached ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}
          isCentered
        >
          {caption}
        </Text>
      )}
    </>
  );
  return result ? (
    <PressableScale aria-label={label} onPress={() => openResult(result)} style={styles.medal}>
      {content}
    </PressableScale>
  ) : (
    <View accessible aria-label={label} style={styles.medal}>
      {content}
    </View>
  );
}

export function MedalRow({ progress: { medals, count, nextThreshold } }: { progress: MilestoneProgress }) {
  return (
    <View style={styles.row}>
      {medals.map((medal) => (
        <MedalItem
          key={medal.threshold}
          medal={medal}
          remainingCount={medal.threshold === nextThreshold ? nextThreshold - count : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.sm },
  medal: { flexGrow: 1, flexBasis: MIN_TOUCH_SIZE, alignItems: 'center', gap: spacing.xs },
});
