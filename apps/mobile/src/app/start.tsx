import { Redirect } from 'expo-router';

import { useSession } from '@/runtime';

/** The router ignores a navigation to a protected route, so this one picks the first screen that is open. */
export default function StartRoute() {
  return <Redirect href={useSession()?.token ? '/' : '/welcome'} />;
}
