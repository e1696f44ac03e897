import { parseAthleteNumber } from '@saturday-five/shared';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { BarcodeScreen } from '@/features/barcode/BarcodeScreen';

export default function GuestBarcodeRoute() {
  const { athleteId } = parseAthleteNumber(useLocalSearchParams<{ athleteId?: string }>().athleteId ?? '');
  return athleteId ? <BarcodeScreen hasBackButton athleteId={athleteId} /> : <Redirect href="/welcome" />;
}
