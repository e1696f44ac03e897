import { useLocalSearchParams } from 'expo-router';

import { EmergencyContactScreen } from '@/features/barcode/EmergencyContactScreen';

export default function EmergencyContactRoute() {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  return <EmergencyContactScreen athleteId={athleteId} />;
}
