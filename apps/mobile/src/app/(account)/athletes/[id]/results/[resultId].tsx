import { useLocalSearchParams } from 'expo-router';

import { ResultDetailScreen } from '@/features/results/ResultDetailScreen';

export default function ResultDetailRoute() {
  const { id, resultId } = useLocalSearchParams<{ id: string; resultId: string }>();
  return <ResultDetailScreen athleteId={id} resultId={resultId} />;
}
