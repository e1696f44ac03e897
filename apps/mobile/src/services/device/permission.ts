import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../system';

/** Android reports "denied" after one refusal although it will show the prompt again. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The outcome of a prompt that the user has just answered. */
export function toRequestedPermissionStatus({ granted }: PermissionResponse): PermissionStatus {
  return granted ? 'granted' : 'denied';
}
