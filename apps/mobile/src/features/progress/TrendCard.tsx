import { computeRecentTrend, formatDuration, formatSpokenDuration } from '@saturday-five/shared';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, IconDisc, Text } from '@/components';
import { useResults } from '@/data';
import { openProgress } from '@/features/results/result-routes';
import { spacing } from '@/theme';

import { Sparkline } from './Sparkline';
import { METRIC_TEXT } from './trend-text';

function TrendPromptCard({ message, onPress }: { message: string; onPress: () => void }) {
  return (
    <Card label={`Progress. ${message}`} onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <Text variant="label">Progress</Text>
        <Text variant="heading">{message}</Text>
      </View>
      <IconDisc icon="chart" size={44} />
    </Card>
  );
}

export function TrendCard({ athleteId }: { athleteId: string }) {
  const results = useResults(athleteId).data?.results;
  const trend = useMemo(() => results && computeRecentTrend(results), [results]);
  const onPress = () => openProgress(athleteId);
  if (!results) return null;
  if (!trend || trend.latest.windowSize === 1) {
    const message = results.length < 2 ? 'One more run starts your trend' : 'See your times so far';
    return <TrendPromptCard message={message} onPress={onPress} />;
  }

  const { series, latest, change, averages } = trend;
  const title = `${series === 'junior' ? 'Junior average' : 'Average'} of last ${latest.windowSize}`;
  const improvement = change?.improvement ?? 0;
  const changeText = improvement === 0 ? null : METRIC_TEXT.time.formatImprovement(improvement);
  const spokenChange = changeText ? `, ${changeText} than 5 runs ago` : '';
  return (
    <Card
      label={`Progress. ${title}, ${formatSpokenDuration(latest.average)}${spokenChange}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <View style={styles.figures}>
          <Text variant="statistic">{formatDuration(latest.average)}</Text>
          {changeText && <Chip label={changeText} tone={improvement > 0 ? 'success' : 'neutral'} />}
        </View>
      </View>
      <Sparkline values={averages} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
