import type { PermissionStatus } from '@/services';

/** `permission.status` is the current status; `permission.answer` is what the user picks in the prompt. */
export function createFakePermission() {
  const permission = { status: 'undetermined' as PermissionStatus, answer: 'granted' as PermissionStatus };
  return {
    permission,
    getPermission: async () => permission.status,
    requestPermission: jest.fn(async () => {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    }),
  };
}
