import type { EventDetail } from '@saturday-five/shared';

import { Banner, Button } from '@/components';
import { describeError, useUpdateProfile } from '@/data';
import { useServices, useShowToast } from '@/runtime';

export function SetHomeEventButton({ event, isHome }: { event: EventDetail; isHome: boolean }) {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { mutate: updateProfile, isPending, error } = useUpdateProfile();
  if (isHome || !event.isActive) return null;

  function confirmChange() {
    haptics.signalSuccess();
    showToast(`${event.shortName} is now your home event.`);
  }

  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="warning"
          title="Your home event wasn’t changed"
          message={describeError(error)}
        />
      )}
      <Button
        icon="home"
        label="Set as home event"
        isLoading={isPending}
        onPress={() => updateProfile({ homeEventId: event.id }, { onSuccess: confirmChange })}
      />
    </>
  );
}
