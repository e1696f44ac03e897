import { Stack } from 'expo-router';

import { CelebrationHost } from '@/features/achievements/CelebrationHost';
import { FollowQueueWorker } from '@/features/friends/FollowQueueWorker';
import { LiveUpdates } from '@/features/live/LiveUpdates';
import { usePushMessages } from '@/features/notifications/use-push-messages';
import { useSessionSync } from '@/features/session/use-session-sync';
import { LinkedAthleteIdContext, useSession } from '@/runtime';

function AccountStack() {
  useSessionSync();
  usePushMessages();
  return (
    <>
      {/* Swipe-back from anywhere, the default since iOS 26, would compete with dragging along a chart. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
      <LiveUpdates />
      <FollowQueueWorker />
      <CelebrationHost />
    </>
  );
}

export function AccountLayout() {
  const session = useSession();
  if (!session?.token) return null;
  return (
    <LinkedAthleteIdContext value={session.athleteId}>
      <AccountStack />
    </LinkedAthleteIdContext>
  );
}
