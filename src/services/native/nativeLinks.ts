import {Linking, Platform} from 'react-native';

import type {LinkService} from '../types';

const TRAVEL_MODE_FLAGS = {walking: 'w', driving: 'd'};

export const nativeLinks: LinkService = {
  openUrl: url => Linking.openURL(url),

  async openDirections({lat, lng}, travelMode) {
    const flag = TRAVEL_MODE_FLAGS[travelMode];
    if (Platform.OS === 'ios') {
      await Linking.openURL(
        `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=${flag}`,
      );
      return;
    }
    // geo: shows the destination without a route, but every maps app handles it.
    await Linking.openURL(
      `google.navigation:q=${lat},${lng}&mode=${flag}`,
    ).catch(() => Linking.openURL(`geo:${lat},${lng}?q=${lat},${lng}`));
  },

  getLaunchUrl: async () => (await Linking.getInitialURL()) ?? null,

  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
