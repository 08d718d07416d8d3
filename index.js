// Must be first: uuid reads the global `crypto`, which Hermes does not define.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { STORE_PRESETS } from '@/features/stores/storePresets';
import { configureNetInfo } from '@/services/native/connectivity';
import { createNativeServices } from '@/services/native/createNativeServices';
import { installGlobalErrorHandler } from '@/services/native/globalErrorHandler';
import { createLinks } from '@/services/native/links';

import { name as appName } from './app.json';

configureNetInfo();
// Also registers Notifee's background handler, which must exist before any component mounts.
const nativeServices = createNativeServices();
installGlobalErrorHandler(nativeServices.crashReporter);

// Android calls this provider for each new activity of the process, and each activity has its own
// launch URL.
AppRegistry.registerComponent(appName, () => {
  const links = createLinks(nativeServices.crashReporter);
  const services = { ...nativeServices, links, storePresets: STORE_PRESETS };
  return function Root() {
    return createElement(App, { services });
  };
});
