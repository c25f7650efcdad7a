import { Linking } from 'react-native';

import type { Links } from '../links';

export const links: Links = {
  openAppSettings: () => Linking.openSettings(),

  async openDialler(telephoneUrl) {
    await Linking.openURL(telephoneUrl);
  },

  getLaunchUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
