import { Linking } from 'react-native';

import type { CrashReporter, Links } from '@/services/device';

/** Each instance delivers the launch URL at most once, however often a listener subscribes. */
export function createLinks(crashReporter: CrashReporter): Links {
  let hasDeliveredUrl = false;

  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    addUrlListener(listener) {
      let isSubscribed = true;
      function deliverUrl(url: string): void {
        hasDeliveredUrl = true;
        listener(url);
      }

      const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
      Linking.getInitialURL()
        .then((url) => {
          // Android returns the activity's latest intent, which may have arrived as a `url` event.
          if (url && isSubscribed && !hasDeliveredUrl) deliverUrl(url);
        })
        .catch((error: unknown) => crashReporter.recordError(error, 'getInitialUrl'));

      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
