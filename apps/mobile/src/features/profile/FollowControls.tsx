import type { Follow } from '@saturday-five/shared';
import { useMutation } from '@tanstack/react-query';

import { ListGroup, ListRow, navigateBack, SectionLabel } from '@/components';
import { describeError } from '@/data';
import { updateFollow } from '@/features/friends/follow-actions';
import { FamilySwitchRow } from '@/features/friends/FollowFields';
import { openNicknameForm } from '@/features/friends/friend-routes';
import { useRemoveFollow } from '@/features/friends/use-remove-follow';
import { useRuntime, useShowToast } from '@/runtime';

export function FollowControls({ follow }: { follow: Follow }) {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { athleteId, nickname } = follow;
  const remove = useRemoveFollow();
  const setFamily = useMutation({
    // Quick toggles reach the server in order.
    scope: { id: `family/${athleteId}` },
    mutationFn: (isFamily: boolean) => updateFollow(runtime, athleteId, { nickname, isFamily }),
    onError: (error) => showToast(`Couldn’t save. ${describeError(error)}`),
  });

  return (
    <>
      <SectionLabel>Following</SectionLabel>
      <ListGroup>
        <ListRow
          icon="edit"
          title="Nickname"
          value={nickname ?? 'None'}
          onPress={() => openNicknameForm(athleteId)}
        />
        <FamilySwitchRow
          value={setFamily.isPending ? setFamily.variables : follow.isFamily}
          onChange={setFamily.mutate}
        />
        <ListRow
          icon="removeFriend"
          tone="error"
          title="Remove friend"
          onPress={() => {
            remove.mutate(follow);
            navigateBack();
          }}
        />
      </ListGroup>
    </>
  );
}
