import { useLocalSearchParams } from 'expo-router';

import { CompareScreen } from '@/features/compare/CompareScreen';

export default function CompareRoute() {
  const { first, second } = useLocalSearchParams<{ first?: string; second?: string }>();
  return <CompareScreen firstId={first} secondId={second} />;
}
