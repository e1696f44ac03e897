import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/features/import/ImportScreen';

export default function ImportRoute() {
  return <ImportScreen initialAthleteId={useLocalSearchParams<{ athleteId?: string }>().athleteId} />;
}
