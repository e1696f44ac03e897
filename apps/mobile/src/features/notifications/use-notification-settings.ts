import type { Profile } from '@saturday-five/shared';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useProfile, useUpdateProfile } from '@/data';
import { useAccountValue, useRuntime } from '@/runtime';

import { STORED_HANDLED_IDS } from './deliver-notifications';
import { optInPhone, optOutPhone } from './phone-opt-in';

type Preferences = Partial<Pick<Profile, 'notifyResults' | 'notifyCancellations'>>;

const hasAnyEnabled = (preferences: Preferences) =>
  !!(preferences.notifyResults || preferences.notifyCancellations);

/** A preference is on only when the account has it on and this phone can show its notifications. */
export function useNotificationSettings() {
  const runtime = useRuntime();
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const [handledIds] = useAccountValue(STORED_HANDLED_IDS);
  // As a query, it is read again on each return from the device settings.
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: runtime.services.pushGateway.getPermission,
  });

  const mutation = useMutation({
    async mutationFn(changes: Preferences): Promise<'saved' | 'refused'> {
      if (hasAnyEnabled({ ...profile, ...changes })) {
        const pushToken = await optInPhone(runtime);
        if (pushToken === null) return 'refused';
        await updateProfile({ ...changes, pushToken });
      } else {
        await updateProfile({ ...changes, pushToken: null });
        await optOutPhone(runtime);
      }
      return 'saved';
    },
    onSettled: () => refetchPermission(),
  });

  const isLoaded = profile !== undefined && handledIds !== undefined && permission !== undefined;
  const isGranted = permission === 'granted';
  const isPhoneEnabled = isGranted && !!handledIds;

  return {
    preferences: {
      notifyResults: isPhoneEnabled && !!profile?.notifyResults,
      notifyCancellations: isPhoneEnabled && !!profile?.notifyCancellations,
      ...(mutation.isPending && isGranted && mutation.variables),
    },
    isBusy: !isLoaded || mutation.isPending,
    isRefused: permission === 'denied' || (mutation.data === 'refused' && !isGranted),
    isOffOnThisPhoneOnly: isLoaded && hasAnyEnabled(profile) && !isPhoneEnabled,
    profileQuery,
    saveError: mutation.error,
    savePreferences: mutation.mutate,
  };
}
