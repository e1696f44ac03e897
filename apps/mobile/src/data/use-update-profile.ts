import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/runtime';

/** Saves profile fields and refreshes the data that depends on them. */
export function useUpdateProfile() {
  const { api, queries, queryClient } = useRuntime();
  return useMutation({
    mutationFn: api.updateProfile,
    async onSuccess(profile, changes) {
      // A read that started before the save would bring the old profile back.
      await queryClient.cancelQueries(queries.profile());
      queryClient.setQueryData(queries.profile().queryKey, profile);
      if (changes.linkedAthleteId) void queryClient.invalidateQueries(queries.follows());
      if (changes.homeEventId !== undefined) {
        await queryClient.invalidateQueries(queries.athlete(profile.linkedAthleteId));
      }
    },
  });
}
