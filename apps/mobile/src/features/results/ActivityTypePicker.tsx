import type { ActivityType, Result } from '@saturday-five/shared';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { Banner, SectionLabel, SegmentedControl, Text } from '@/components';
import { describeError } from '@/data';
import { useIsOnline, useRuntime, useShowToast } from '@/runtime';

import { ACTIVITY_LABELS } from './result-text';

const OPTIONS = (['run', 'jog', 'walk'] as const).map((value) => ({ value, label: ACTIVITY_LABELS[value] }));

const describeFailure = (activityType: ActivityType) => `Not saved as a ${activityType}`;

function useSaveActivityType({ athleteId, id: resultId }: Result) {
  const { api, queries, queryClient, services } = useRuntime();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { queryKey } = queries.results(athleteId);

  return useMutation({
    // Quick successive choices reach the server in order.
    scope: { id: `activity-type/${resultId}` },
    mutationFn: (activityType: ActivityType) => api.setActivityType(athleteId, resultId, activityType),
    onSuccess(_, activityType) {
      // The saved mark shows even if the refetch fails. The server decides which run becomes the PB.
      const applyMark = (result: Result) =>
        result.id === resultId
          ? { ...result, activityType, isPB: result.isPB && activityType === 'run' }
          : result;
      queryClient.setQueryData(
        queryKey,
        (history) => history && { ...history, results: history.results.map(applyMark) },
      );
      void queryClient.invalidateQueries({ queryKey });
    },
    onError(error, activityType) {
      services.haptics.signalError();
      if (!navigation.isFocused()) showToast(`${describeFailure(activityType)}. ${describeError(error)}`);
    },
  });
}

/** Marks one of the user's own results as a run, jog or walk. */
export function ActivityTypePicker({ result }: { result: Result }) {
  const isOnline = useIsOnline();
  const mutation = useSaveActivityType(result);
  return (
    <>
      <SectionLabel>Count this as a</SectionLabel>
      <SegmentedControl
        label="Activity"
        options={OPTIONS}
        value={mutation.isPending ? mutation.variables : result.activityType}
        onChange={(activityType) => mutation.mutate(activityType)}
      />
      {mutation.isError ? (
        <Banner
          tone="warning"
          icon={isOnline ? 'warning' : 'offline'}
          title={describeFailure(mutation.variables)}
          message={
            isOnline ? describeError(mutation.error) : 'You’re offline. Tap to retry once you’re back.'
          }
          actionIcon="refresh"
          onPress={() => mutation.mutate(mutation.variables)}
        />
      ) : (
        <Text variant="secondary">
          Jogs and walks still add to your total and earn their own medals, but stay out of your PB and
          average.
        </Text>
      )}
    </>
  );
}
