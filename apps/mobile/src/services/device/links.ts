import { Linking } from 'react-native';

import type { Links } from '../system';

export const links: Links = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
