import type { PermissionStatus } from '@/services';

/**
 * A permission kept in localStorage under `preview.<name>`. A request grants it; set the key to "denied"
 * to see the refused state.
 */
export function createPreviewPermission(name: string) {
  const key = `preview.${name}`;
  const getPermission = async () => (localStorage.getItem(key) ?? 'undetermined') as PermissionStatus;
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') localStorage.setItem(key, 'granted');
      return getPermission();
    },
  };
}
