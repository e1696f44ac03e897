import type { IconName } from '@/components';

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'results', label: 'Results', icon: 'results' },
  { routeName: 'friends', label: 'Friends', icon: 'friends' },
  { routeName: 'achievements', label: 'Achievements', icon: 'trophy' },
  { routeName: 'map', label: 'Map', icon: 'map' },
  { routeName: 'barcode', label: 'Barcode', icon: 'barcode' },
];
