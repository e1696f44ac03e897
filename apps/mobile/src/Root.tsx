import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/runtime/AppProviders';
import type { Services } from '@/services';

const routes = require.context('./app');

export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
