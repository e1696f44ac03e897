import type { Award } from '@saturday-five/shared';
import uniq from 'lodash/uniq';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip, IconButton, PressableScale, TAB_BAR_CLEARANCE, Text } from '@/components';
import { openResult } from '@/features/results/result-routes';
import { useServices } from '@/runtime';
import { createThemedStyles, MIN_TOUCH_SIZE, motion, radius, shadows, spacing } from '@/theme';

import { openAchievements } from './achievement-routes';
import { describeAward } from './award-text';
import { AwardBadge } from './AwardBadge';
import { Confetti } from './Confetti';

const MAX_CHIP_COUNT = 3;

interface CelebrationCardProps {
  awards: readonly [Award, ...Award[]];
  onClose: () => void;
}

/** Floats above the tab bar and is not modal, so the Barcode tab stays one tap away. */
export function CelebrationCard({ awards, onClose }: CelebrationCardProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const [mainAward] = awards;
  const { title, detail } = describeAward(mainAward);
  // Several weeks of results can hold more than one PB.
  const otherTitles = uniq(awards.map((award) => describeAward(award).title)).slice(1);
  const hiddenCount = otherTitles.length - MAX_CHIP_COUNT;
  const label = ['Well done', title, detail, ...otherTitles].join('. ');

  useEffect(() => {
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(label);
  }, [haptics, label]);

  function openMainAward() {
    onClose();
    if (mainAward.result) openResult(mainAward.result);
    else openAchievements('milestones');
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.slow)}
      exiting={FadeOut.duration(motion.fast)}
      style={[styles.container, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}
    >
      <Confetti />
      <View style={styles.card}>
        <PressableScale aria-label={label} onPress={openMainAward} style={styles.content}>
          <View style={styles.headline}>
            <Animated.View entering={ZoomIn.delay(motion.base).springify()}>
              <AwardBadge award={mainAward} size={56} />
            </Animated.View>
            <View style={styles.titles}>
              <Text variant="label" color="accentText">
                Well done
              </Text>
              <Text variant="statistic">{title}</Text>
              <Text variant="secondary">{detail}</Text>
            </View>
          </View>
          {otherTitles.length > 0 && (
            <View style={styles.chips}>
              {otherTitles.slice(0, MAX_CHIP_COUNT).map((otherTitle) => (
                <Chip key={otherTitle} icon="check" label={otherTitle} />
              ))}
              {hiddenCount > 0 && <Chip tone="neutral" label={`${hiddenCount} more`} />}
            </View>
          )}
        </PressableScale>
        <View style={styles.close}>
          <IconButton icon="close" label="Dismiss" onPress={onClose} />
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: spacing.md, right: spacing.md },
  card: {
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  close: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
