import { router } from 'expo-router';
import { Keyboard } from 'react-native';

let pendingReceiver: ((athleteId: string) => void) | null = null;

/** Opens Scan. `onAthleteId` is called at most once, with the scanned or typed number. */
export function openScanner(onAthleteId: (athleteId: string) => void): void {
  pendingReceiver = onAthleteId;
  Keyboard.dismiss();
  router.push('/scan');
}

export function deliverScannedNumber(athleteId: string): void {
  const receiver = pendingReceiver;
  pendingReceiver = null;
  receiver?.(athleteId);
}
