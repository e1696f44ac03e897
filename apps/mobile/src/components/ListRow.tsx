import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import type { IconName } from './icons';
import { PressableRow, rowStyle } from './PressableRow';
import { Text } from './Text';
import type { Tone } from './tones';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** The icon's tone. The error tone marks a destructive row and colours the title too. */
  tone?: Tone;
  /** A control at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, value, icon, tone, trailing, onPress }: ListRowProps) {
  const label = [title, value, subtitle].filter(Boolean).join(', ');
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" color={tone === 'error' ? 'errorText' : 'text'} style={styles.wrapping}>
            {title}
          </Text>
          {value ? (
            <Text color="textSecondary" style={styles.wrapping}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {trailing ?? (onPress && <Icon name="forward" size={18} color="textSecondary" />)}
    </>
  );
  return onPress ? (
    <PressableRow aria-label={label} onPress={() => onPress()}>
      {content}
    </PressableRow>
  ) : (
    <View accessible={!trailing} aria-label={trailing ? undefined : label} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  // A value that does not fit beside the title moves below it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapping: { flexShrink: 1, maxWidth: '100%' },
});
