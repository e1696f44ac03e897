import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterChip, FocusedStatusBar, Icon, ScreenHeader, Text, useContentPadding } from '@/components';
import { useSession } from '@/runtime';
import { ColorSchemeContext, lightColors, spacing } from '@/theme';

import { BarcodeCard } from './BarcodeCard';
import { EmergencyContactRow } from './EmergencyContactRow';
import { useBarcodeOwners } from './use-barcode-owners';
import { useFullBrightness } from './use-full-brightness';

interface BarcodeScreenProps {
  athleteId: string;
  hasBackButton?: boolean;
}

export function BarcodeScreen({ athleteId, hasBackButton }: BarcodeScreenProps) {
  useFullBrightness();
  const isLinked = useSession()?.athleteId === athleteId;
  const owners = useBarcodeOwners(athleteId);
  const [selectedId, setSelectedId] = useState(athleteId);
  const owner = owners.find((candidate) => candidate.athleteId === selectedId) ?? owners[0];

  return (
    <ColorSchemeContext value="light">
      <FocusedStatusBar style="dark" />
      <View style={styles.screen}>
        <ScreenHeader
          overline="Show this at the finish"
          title="Barcode"
          textColor="onAccent"
          hasBackButton={hasBackButton}
        />
        {owners.length > 1 && (
          <View>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.family}
            >
              {owners.map((candidate) => (
                <FilterChip
                  key={candidate.athleteId}
                  label={candidate.shortName}
                  isSelected={candidate === owner}
                  onPress={() => setSelectedId(candidate.athleteId)}
                />
              ))}
            </ScrollView>
          </View>
        )}
        <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
          <BarcodeCard athleteId={owner.athleteId} name={owner.name} detail={owner.detail}>
            {isLinked && <EmergencyContactRow athleteId={owner.athleteId} />}
          </BarcodeCard>
          <View style={styles.note}>
            <Icon name="sun" size={18} color="onAccent" />
            <Text variant="secondaryStrong" color="onAccent">
              Full brightness · works offline
            </Text>
          </View>
        </ScrollView>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: lightColors.accent },
  family: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter, paddingTop: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
