import { formatFollowName, type Follow } from '@saturday-five/shared';
import { useMutation, useMutationState } from '@tanstack/react-query';

import { describeError } from '@/data';
import { useRuntime, useShowToast } from '@/runtime';

import { addFollow, removeFollow } from './follow-actions';

const MUTATION_KEY = ['remove-follow'];

/** Removes a follow and offers Undo, or says why it failed. */
export function useRemoveFollow() {
  const runtime = useRuntime();
  const showToast = useShowToast();

  function restoreFollow(follow: Follow) {
    const { athleteId, nickname, isFamily } = follow;
    addFollow(runtime, { athleteId, nickname, isFamily, allowUnverified: true }).catch((error) =>
      showToast(`Couldn’t add ${formatFollowName(follow)}. ${describeError(error)}`),
    );
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ athleteId }: Follow) => removeFollow(runtime, athleteId),
    onSuccess: (_, follow) =>
      showToast(`Removed ${formatFollowName(follow)}`, {
        label: 'Undo',
        onPress: () => restoreFollow(follow),
      }),
    onError: (error, follow) =>
      showToast(`Couldn’t remove ${formatFollowName(follow)}. ${describeError(error)}`),
  });
}

/** The athletes whose removal awaits the server. The list hides them meanwhile. */
export function useRemovingAthleteIds(): string[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as Follow).athleteId,
  });
}
