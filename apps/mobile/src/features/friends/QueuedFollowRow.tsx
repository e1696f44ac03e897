import { ApiError, isProviderError } from '@saturday-five/shared';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, IconDisc, rowStyle, Text } from '@/components';
import { describeError } from '@/data';
import { useIsOnline, useRuntime, useShowToast } from '@/runtime';
import { spacing } from '@/theme';

import { AVATAR_SIZE } from './Avatar';
import { dequeueFollow, enqueueFollow, type QueuedFollow } from './follow-queue';

/** A follow that waits for a connection, or that the server rejected on replay. */
export function QueuedFollowRow({ entry: { request, rejectionCode } }: { entry: QueuedFollow }) {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const onError = (error: unknown) => showToast(describeError(error));
  const dequeue = useMutation({ mutationFn: () => dequeueFollow(runtime, request.athleteId), onError });
  const followUnverified = useMutation({
    mutationFn: () => enqueueFollow(runtime, { request: { ...request, allowUnverified: true } }),
    onError,
  });

  const title = [request.nickname, request.athleteId].filter(Boolean).join(' · ');
  const rejection = rejectionCode && new ApiError(rejectionCode, null);
  const pendingStatus = useIsOnline() ? 'Waiting for our server' : 'Will be added when you’re back online';
  const status = rejection ? describeError(rejection) : pendingStatus;

  return (
    <View testID="queued-follow-row">
      <View style={rowStyle}>
        <IconDisc
          icon={rejection ? 'warning' : 'clock'}
          tone={rejection ? 'warning' : 'neutral'}
          size={AVATAR_SIZE}
        />
        <View accessible aria-label={`${title}, ${status}`} style={styles.text}>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary" color={rejection ? 'warningText' : undefined}>
            {status}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={`${rejection ? 'Dismiss' : 'Cancel adding'} ${request.athleteId}`}
          onPress={dequeue.mutate}
        />
      </View>
      {isProviderError(rejection) && (
        <Button
          variant="secondary"
          label="Follow anyway"
          onPress={followUnverified.mutate}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  action: { marginBottom: spacing.lg },
});
