import { Linking, Share } from 'react-native';
import type { Links } from '@core/deviceServices';

export const links: Links = {
  signInRedirectUri: 'sivitas://auth/callback',

  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openSettings() {
    await Linking.openSettings();
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
