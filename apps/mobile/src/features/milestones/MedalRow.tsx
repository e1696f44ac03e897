import { formatDate, getYear, type Medal, type MilestoneProgress } from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Text } from '@/components';
import { openResult } from '@/features/results/result-routes';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { MedalIcon } from './MedalIcon';
import { formatCategoryCount } from './milestone-text';

function describeMedal({ category, threshold, isReached, reachedOn }: Medal): string {
  const state = reachedOn
    ? `achieved on ${formatDate(reachedOn, 'long')}`
    : isReached
      ? 'achieved'
      : 'not yet';
  return `${formatCategoryCount(category, threshold)} badge, ${state}`;
}

function MedalItem({ medal, isNext }: { medal: Medal; isNext: boolean }) {
  const { threshold, isReached, reachedOn, result } = medal;
  const date = reachedOn && `${formatDate(reachedOn, 'dayMonth')}\n${getYear(reachedOn)}`;
  const caption = isReached ? (date ?? 'Done') : isNext && 'Next';
  const content = (
    <>
      <MedalIcon threshold={threshold} state={isReached ? 'reached' : isNext ? 'next' : 'future'} />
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
    <PressableScale aria-label={describeMedal(medal)} onPress={() => openResult(result)} style={styles.medal}>
      {content}
    </PressableScale>
  ) : (
    <View accessible aria-label={describeMedal(medal)} style={styles.medal}>
      {content}
    </View>
  );
}

export function MedalRow({ progress }: { progress: MilestoneProgress }) {
  return (
    <View style={styles.row}>
      {progress.medals.map((medal) => (
        <MedalItem key={medal.threshold} medal={medal} isNext={medal.threshold === progress.nextThreshold} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.sm },
  medal: { flexGrow: 1, flexBasis: MIN_TOUCH_SIZE, alignItems: 'center', gap: spacing.xs },
});
