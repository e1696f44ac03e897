import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableRow, Text } from '@/components';
import { useAccountValue } from '@/runtime';
import { lightColors, spacing } from '@/theme';

import { STORED_EMERGENCY_CONTACTS } from './emergency-contacts';

export function EmergencyContactRow({ athleteId }: { athleteId: string }) {
  const [contacts] = useAccountValue(STORED_EMERGENCY_CONTACTS);
  const contact = contacts?.[athleteId];
  const summary = contact ? `${contact.name} · ${contact.phone}` : 'Add a name and number';
  return (
    <PressableRow
      aria-label={`Emergency contact, ${summary}`}
      onPress={() => router.push({ pathname: '/emergency-contact', params: { athleteId } })}
      style={styles.row}
    >
      <Icon name="emergency" size={22} />
      <View style={styles.text}>
        <Text variant="label">Emergency contact</Text>
        <Text variant="bodyStrong">{summary}</Text>
      </View>
      <Icon name="forward" size={18} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: lightColors.border,
  },
  text: { flex: 1, gap: spacing.xxs },
});
