import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/runtime';

/** Saves profile fields and refreshes the athlete, whose homeEventId follows the profile. */
export function useUpdateProfile() {
  const { api, queries, queryClient } = useRuntime();
  return useMutation({
    mutationFn: api.updateProfile,
    async onSuccess(profile, changes) {
      queryClient.setQueryData(queries.profile().queryKey, profile);
      if (changes.homeEventId !== undefined) {
        await queryClient.invalidateQueries(queries.athlete(profile.linkedAthleteId));
      }
    },
  });
}
