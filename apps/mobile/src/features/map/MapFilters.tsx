import type { EventFilter } from '@saturday-five/shared';
import xor from 'lodash/xor';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterChip, OfflinePill } from '@/components';
import { useServices } from '@/runtime';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

/** The height that the filters cover, below the status bar. */
export const FILTERS_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;

const FILTERS: { filter: EventFilter; label: string; needsHistory?: boolean }[] = [
  { filter: '5k', label: '5k' },
  { filter: 'junior', label: 'Junior' },
  { filter: 'unvisited', label: 'Not done yet', needsHistory: true },
  { filter: 'newLetter', label: 'New letter', needsHistory: true },
];

interface MapFiltersProps {
  filters: readonly EventFilter[];
  /** False while the user's results are unknown. */
  hasHistory: boolean;
  onChange: (filters: EventFilter[]) => void;
}

export function MapFilters({ filters, hasHistory, onChange }: MapFiltersProps) {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const offeredFilters = FILTERS.filter(
    ({ filter, needsHistory }) => hasHistory || !needsHistory || filters.includes(filter),
  );
  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {offeredFilters.map(({ filter, label }) => (
          <View key={filter}>
            <FilterChip
              label={label}
              isSelected={filters.includes(filter)}
              onPress={() => {
                haptics.signalSelection();
                onChange(xor(filters, [filter]));
              }}
            />
          </View>
        ))}
      </ScrollView>
      <View style={styles.offline}>
        <OfflinePill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  chips: { gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  offline: { alignSelf: 'flex-start', marginLeft: spacing.gutter },
});
