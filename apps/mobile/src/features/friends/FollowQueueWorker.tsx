export function FollowQueueWorker() {
  return null;
}
