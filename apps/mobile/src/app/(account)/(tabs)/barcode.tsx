import { BarcodeScreen } from '@/features/barcode/BarcodeScreen';
import { useLinkedAthleteId } from '@/runtime';

export default function BarcodeRoute() {
  return <BarcodeScreen athleteId={useLinkedAthleteId()} />;
}
