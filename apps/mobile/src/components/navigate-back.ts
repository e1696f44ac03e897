import { router } from 'expo-router';

/** A screen opened by a link or a notification can have no screen below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/start');
}
