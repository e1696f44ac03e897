import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { Button, EmptyState, ScrollScreen } from '@/components';
import { BarcodeCard } from '@/features/barcode/BarcodeCard';
import { useServices, useSession } from '@/runtime';

/** The error boundary. It shows the barcode, which a runner at the finish needs whatever has failed. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter, systemUi } = useServices();
  const session = useSession();
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <ScrollScreen title="Saturday Five">
      <EmptyState
        icon="warning"
        tone="warning"
        title="Something went wrong"
        message="Your results and friends are safe."
      >
        <Button label="Try again" icon="refresh" onPress={retry} />
      </EmptyState>
      {session && <BarcodeCard athleteId={session.athleteId} name={session.athleteName} />}
    </ScrollScreen>
  );
}
