import type { Services } from '@/services/services';

import { version as appVersion } from '../../../app.json';
import { createBilling } from './billing';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createDocumentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createHttpClient } from './httpClient';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { createLocalization } from './localization';
import { createOcr } from './ocr';
import { createPdfRenderer } from './pdfRenderer';
import { createPhotoPicker } from './photoPicker';
import { createScheduler } from './scheduler';
import { createShareSheet } from './shareSheet';
import { createStorage } from './storage';

/** Call once per process, while the entry point loads: `createScheduler` registers handlers. */
export function createNativeServices(): Omit<Services, 'storePresets'> {
  const crashReporter = createCrashReporter(appVersion);
  const localization = createLocalization();
  return {
    appVersion,
    billing: createBilling(),
    clipboard: createClipboard(),
    clock: createClock(),
    connectivity: createConnectivity(),
    crashReporter,
    documentPicker: createDocumentPicker(),
    files: createFileStore(),
    haptics: createHaptics(),
    http: createHttpClient(localization),
    lifecycle: createLifecycle(),
    links: createLinks(crashReporter),
    localization,
    ocr: createOcr(),
    pdfRenderer: createPdfRenderer(localization),
    photoPicker: createPhotoPicker(),
    scheduler: createScheduler(crashReporter),
    shareSheet: createShareSheet(),
    storage: createStorage(),
  };
}
