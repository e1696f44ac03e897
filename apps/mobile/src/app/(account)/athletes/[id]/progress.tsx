import { useLocalSearchParams } from 'expo-router';

import { ProgressScreen } from '@/features/progress/ProgressScreen';

export default function ProgressRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProgressScreen athleteId={id} />;
}
