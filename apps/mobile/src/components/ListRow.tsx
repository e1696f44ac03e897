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
        <Text variant="bodyStrong" color={tone === 'error' ? 'errorText' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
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
  value: { maxWidth: '45%', textAlign: 'right' },
});
