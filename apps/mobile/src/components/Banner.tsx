import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
  /** Shown at the end of a pressable banner. */
  actionIcon?: IconName;
}

export function Banner({ tone, icon, title, message, onPress, actionIcon = 'forward' }: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const label = message ? `${title}. ${message}` : title;
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name={actionIcon} size={18} color={foreground} />}
    </>
  );
  return onPress ? (
    <PressableScale aria-label={label} onPress={() => onPress()} style={style}>
      {content}
    </PressableScale>
  ) : (
    <View accessible role="alert" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: spacing.xxs },
});
