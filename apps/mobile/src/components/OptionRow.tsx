import { StyleSheet, View } from 'react-native';

import { IconDisc } from './IconDisc';
import { PressableRow } from './PressableRow';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option: { label, detail }, isSelected, onPress }: OptionRowProps) {
  return (
    <PressableRow
      role="radio"
      aria-checked={isSelected}
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="heading">{label}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {isSelected && <IconDisc icon="check" tone="accent" size={28} />}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
  text: { flex: 1 },
});
