import { Banner, ListGroup, SwitchRow, Text } from '@/components';
import { describeError } from '@/data';
import { useServices } from '@/runtime';

import { useNotificationSettings } from './use-notification-settings';

export function NotificationSettings() {
  const { links } = useServices();
  const { preferences, isBusy, isRefused, isOffOnThisPhoneOnly, profileQuery, saveError, savePreferences } =
    useNotificationSettings();

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="timer"
          title="New results"
          subtitle="Yours and your friends’"
          value={preferences.notifyResults}
          isDisabled={isBusy}
          onChange={(notifyResults) => savePreferences({ notifyResults })}
        />
        <SwitchRow
          icon="cancelled"
          title="Home event cancelled"
          subtitle="Up to a week ahead"
          value={preferences.notifyCancellations}
          isDisabled={isBusy}
          onChange={(notifyCancellations) => savePreferences({ notifyCancellations })}
        />
      </ListGroup>
      {(preferences.notifyResults || preferences.notifyCancellations) && (
        <Text variant="secondary">
          While the app is closed, your phone decides when it can check, so these can arrive late.
        </Text>
      )}
      {isRefused && (
        <Banner
          tone="warning"
          icon="bell"
          title="Notifications are blocked"
          message="Allow them in your phone’s settings, then turn them on here."
          actionIcon="externalLink"
          onPress={() => void links.openSettings()}
        />
      )}
      {isOffOnThisPhoneOnly && !isRefused && !isBusy && (
        <Banner
          tone="neutral"
          icon="phone"
          title="Turn on for this phone"
          message="Notifications are on for your account, but not on this phone yet."
          onPress={() => savePreferences({})}
        />
      )}
      {saveError && (
        <Banner tone="warning" icon="warning" title="Couldn’t save that" message={describeError(saveError)} />
      )}
      {profileQuery.isLoadingError && (
        <Banner
          tone="warning"
          icon="warning"
          title="Couldn’t load your notification choices"
          message={describeError(profileQuery.error)}
          actionIcon="refresh"
          onPress={() => void profileQuery.refetch()}
        />
      )}
    </>
  );
}
