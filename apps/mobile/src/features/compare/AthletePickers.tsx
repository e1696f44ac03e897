import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, OptionSheet, SearchPicker, Text } from '@/components';
import { Swatch } from '@/features/progress/chart/ChartLegend';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

import type { ComparedAthlete, Pair } from './compared-athletes';
import { ATHLETE_LINE_STYLES } from './line-styles';

const SIDES = [0, 1] as const;
const SIDE_LABELS = ['First runner', 'Second runner'] as const;
const MAX_SHEET_OPTION_COUNT = 8;

interface AthletePickersProps {
  candidates: readonly ComparedAthlete[];
  athletes: Pair<ComparedAthlete>;
  onChange: (firstId: string, secondId: string) => void;
}

export function AthletePickers({ candidates, athletes, onChange }: AthletePickersProps) {
  const [openSide, setOpenSide] = useState<0 | 1 | null>(null);
  const Picker = candidates.length > MAX_SHEET_OPTION_COUNT ? SearchPicker : OptionSheet;

  function selectAthlete(athleteId: string) {
    const [{ athleteId: firstId }, { athleteId: secondId }] = athletes;
    // Picking the athlete of the other side swaps the two.
    if (openSide === 0) onChange(athleteId, athleteId === secondId ? firstId : secondId);
    else onChange(athleteId === firstId ? secondId : firstId, athleteId);
  }

  return (
    <View style={styles.pickers}>
      {SIDES.map((side) => (
        <Card
          key={side}
          label={`${SIDE_LABELS[side]}: ${athletes[side].name}`}
          onPress={() => setOpenSide(side)}
          style={styles.picker}
        >
          <Swatch markStyle={ATHLETE_LINE_STYLES[side]} />
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.name}>
            {athletes[side].name}
          </Text>
          <Icon name="expand" size={16} />
        </Card>
      ))}
      {openSide !== null && (
        <Picker
          title={SIDE_LABELS[openSide]}
          options={candidates.map(({ athleteId, name }) => ({
            value: athleteId,
            label: name,
            detail: athleteId,
          }))}
          value={athletes[openSide].athleteId}
          onChange={selectAthlete}
          onClose={() => setOpenSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: spacing.sm },
  picker: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '35%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
