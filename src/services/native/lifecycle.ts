import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { Lifecycle } from '@/services/device';

export function createLifecycle(): Lifecycle {
  return {
    addResumeListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
