import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { Banner, Button, FocusedStatusBar, ScrollScreen } from '@/components';
import { BarcodeCard } from '@/features/barcode/BarcodeCard';
import { useFullBrightness } from '@/features/barcode/use-full-brightness';
import { useServices, useSession } from '@/runtime';
import type { StoredSession } from '@/runtime/session-store';
import { useTheme } from '@/theme';

function SessionBarcode({ session }: { session: StoredSession }) {
  useFullBrightness();
  return <BarcodeCard athleteId={session.athleteId} name={session.athleteName} />;
}

/** The error boundary. It shows the barcode, which a runner at the finish needs whatever has failed. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter, systemUi } = useServices();
  const { scheme } = useTheme();
  const session = useSession();

  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <ScrollScreen title="Saturday Five">
      <FocusedStatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Banner
        tone="warning"
        icon="warning"
        title="Something went wrong"
        message="Your results and friends are safe."
      />
      {session && <SessionBarcode session={session} />}
      <Button label="Try again" icon="refresh" onPress={retry} />
    </ScrollScreen>
  );
}
