import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { navigateBack, Screen } from '@/components';
import { usePermission, useServices } from '@/runtime';

import { CameraScanner } from './CameraScanner';
import { ManualEntry } from './ManualEntry';
import { deliverScannedNumber } from './scan-request';

export function ScanScreen() {
  const { scanner, haptics } = useServices();
  const { status, requestPermission } = usePermission(scanner);
  const [manualEntryReason, setManualEntryReason] = useState<'chosen' | 'camera_error' | null>(null);
  const hasFinished = useRef(false);

  const requestOnFirstUse = useEffectEvent(requestPermission);
  useEffect(() => {
    if (status === 'undetermined') void requestOnFirstUse();
  }, [status]);

  function finishScan(athleteId: string) {
    // The camera reports one code in many consecutive frames.
    if (hasFinished.current) return;
    hasFinished.current = true;
    haptics.signalSuccess();
    navigateBack();
    deliverScannedNumber(athleteId);
  }

  if (status === 'denied') return <ManualEntry reason="denied" onSubmit={finishScan} />;
  if (manualEntryReason) return <ManualEntry reason={manualEntryReason} onSubmit={finishScan} />;
  if (status !== 'granted') {
    return (
      <Screen hasBackButton title="Scan barcode">
        {null}
      </Screen>
    );
  }
  return (
    <CameraScanner
      onAthleteId={finishScan}
      onTypeInstead={() => setManualEntryReason('chosen')}
      onCameraError={() => setManualEntryReason('camera_error')}
    />
  );
}
