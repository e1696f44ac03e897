import { BINGO_CELL_COUNT, computeAlphabetProgress, computeBingoProgress } from '@saturday-five/shared';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components';
import { useEvents, useResults } from '@/data';
import { openAchievements } from '@/features/achievements/achievement-routes';
import { createThemedStyles, motion, radius, spacing } from '@/theme';

/** Reading the catalogue blocks the JavaScript thread, so it waits until Home has drawn and animated. */
const CATALOGUE_DELAY_MS = motion.ring;

interface ChallengeTileProps {
  name: string;
  filledCount: number;
  totalCount: number;
  /** False while totalCount is provisional. It then sizes the bar but is not shown. */
  showsTotal: boolean;
  onPress: () => void;
}

function ChallengeTile({ name, filledCount, totalCount, showsTotal, onPress }: ChallengeTileProps) {
  const styles = useStyles();
  const label = `${name}: ${filledCount}${showsTotal ? ` of ${totalCount}` : ''}`;
  return (
    <Card label={label} onPress={onPress} style={styles.tile}>
      <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.name}>
        {name}
      </Text>
      <View style={styles.count}>
        <Text variant="statistic">{showsTotal ? `${filledCount}/${totalCount}` : filledCount}</Text>
        {filledCount === totalCount && <Icon name="trophy" size={18} color="accentText" />}
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * filledCount) / totalCount}%` }]} />
      </View>
    </Card>
  );
}

export function ChallengeTiles({ athleteId }: { athleteId: string }) {
  const styles = useStyles();
  const [isCatalogueEnabled, setIsCatalogueEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsCatalogueEnabled(true), CATALOGUE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const results = useResults(athleteId).data?.results;
  const events = useEvents({ isEnabled: isCatalogueEnabled }).data?.events;
  const alphabet = useMemo(() => computeAlphabetProgress(results ?? [], events ?? []), [results, events]);
  const bingo = useMemo(() => computeBingoProgress(results ?? []), [results]);

  return (
    <View style={styles.row}>
      <ChallengeTile
        name="Alphabet"
        filledCount={alphabet.filledCount}
        totalCount={alphabet.availableCount}
        showsTotal={!!events?.length}
        onPress={() => openAchievements('alphabet')}
      />
      <ChallengeTile
        name="Stopwatch Bingo"
        filledCount={bingo.filledCount}
        totalCount={BINGO_CELL_COUNT}
        showsTotal
        onPress={() => openAchievements('bingo')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.xxs },
  name: { flexGrow: 1 },
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: { height: 6, marginTop: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
