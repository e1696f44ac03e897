import { StyleSheet, Switch, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import type { IconName } from './icons';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <View style={styles.control}>
          <Switch
            aria-label={row.title}
            value={value}
            onValueChange={onChange}
            disabled={isDisabled}
            hitSlop={spacing.md}
            trackColor={{ false: colors.borderStrong, true: colors.accent }}
            thumbColor={colors.onHero}
            ios_backgroundColor={colors.borderStrong}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { marginLeft: spacing.xs },
});
