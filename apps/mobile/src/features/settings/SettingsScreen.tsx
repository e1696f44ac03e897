import { router } from 'expo-router';

import { ListGroup, ListRow, ScrollScreen, SectionLabel } from '@/components';
import { useAuthMethods, useProfile } from '@/data';
import { NotificationSettings } from '@/features/notifications/NotificationSettings';
import { useSession } from '@/runtime';

import { ExitRows } from './ExitRows';
import { HomeEventRow } from './HomeEventRow';
import { LinkedAthleteCard } from './LinkedAthleteCard';
import { PreferenceRows } from './PreferenceRows';

export function SettingsScreen() {
  const session = useSession();
  const recoveryEmail = useProfile().data?.recoveryEmail;
  const isEmailOffered = useAuthMethods().data?.isEmailRecoveryAvailable || !!recoveryEmail;

  return (
    <ScrollScreen hasBackButton title="Settings">
      {session && <LinkedAthleteCard athleteId={session.athleteId} name={session.athleteName} />}
      <ListGroup>
        <HomeEventRow />
        <ListRow icon="download" title="Import my results" onPress={() => router.push('/import')} />
        <ListRow icon="hash" title="Change athlete" onPress={() => router.push('/settings/change-athlete')} />
      </ListGroup>

      <SectionLabel>Notifications</SectionLabel>
      <NotificationSettings />

      <SectionLabel>Display</SectionLabel>
      <PreferenceRows />

      <SectionLabel>Account</SectionLabel>
      <ListGroup>
        <ListRow
          icon="phone"
          title="Use on another phone"
          onPress={() => router.push('/settings/another-phone')}
        />
        {isEmailOffered && (
          <ListRow
            icon="mail"
            title="Recovery email"
            subtitle={recoveryEmail ?? 'Get back in if you lose this phone'}
            onPress={() => router.push('/settings/recovery-email')}
          />
        )}
        <ListRow icon="info" title="About and privacy" onPress={() => router.push('/settings/about')} />
      </ListGroup>
      <ExitRows />
    </ScrollScreen>
  );
}
