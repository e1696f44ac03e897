import { countResultsByYear, getYear, type Result } from '@saturday-five/shared';
import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Card, Text } from '@/components';
import { useToday } from '@/runtime';
import { createThemedStyles, spacing } from '@/theme';

import { formatRunCount } from './trend-text';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

/** A bar per year. A long history scrolls sideways and starts at its latest years. */
export const YearCountCard = memo(function YearCountCard({ results }: { results: readonly Result[] }) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const currentYear = getYear(useToday());
  const yearCounts = countResultsByYear(results);
  const maxCount = Math.max(...yearCounts.map(({ resultCount }) => resultCount));

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        Runs each year
      </Text>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.columns}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {yearCounts.map(({ year, resultCount }) => (
          <View
            key={year}
            accessible
            aria-label={`${year}, ${formatRunCount(resultCount)}`}
            style={styles.column}
          >
            <Text variant="secondaryStrong">{resultCount}</Text>
            <View
              style={[
                styles.bar,
                year === currentYear && styles.currentBar,
                resultCount === 0 && styles.emptyBar,
                { height: MIN_BAR_HEIGHT + (resultCount / maxCount) * MAX_BAR_HEIGHT },
              ]}
            />
            <Text variant="secondary">{year}</Text>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  columns: { flexGrow: 1, alignItems: 'flex-end' },
  column: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 6 },
  bar: { width: '100%', maxWidth: 44, borderRadius: 6, backgroundColor: colors.inverse },
  currentBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
}));
