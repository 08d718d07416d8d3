import type { Services } from '@/services/services';

import { createFakeScheduler } from '../../dev/fakes/fakeScheduler';
import { createFakeBilling } from './fakeBilling';
import {
  createFakeClock,
  createFakeCrashReporter,
  createFakeLifecycle,
  createFakeLinks,
} from './fakeDevice';
import {
  createFakeDocumentPicker,
  createFakeOcr,
  createFakePhotoPicker,
  createFakeShareSheet,
} from './fakeFileDialogs';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeHttpClient } from './fakeHttpClient';
import { createFakeStorage } from './fakeStorage';
import { SAMPLE_SHOP } from './sampleShop';

export type FakeServices = Services & ReturnType<typeof createStatefulFakes>;

function createStatefulFakes(
  storedValues?: Map<string, string>,
  fileContents?: Map<string, string>,
) {
  const files = createFakeFileStore(fileContents);
  return {
    billing: createFakeBilling(),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    http: createFakeHttpClient(files),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    ocr: createFakeOcr(),
    photoPicker: createFakePhotoPicker(files),
    scheduler: createFakeScheduler(),
    shareSheet: createFakeShareSheet(files),
    storage: createFakeStorage(storedValues),
  };
}

/** A new phone in New York at noon on 2027-01-10. The maps back its storage and its files. */
export function createFakeServices(
  storedValues?: Map<string, string>,
  fileContents?: Map<string, string>,
): FakeServices {
  const fakes = createStatefulFakes(storedValues, fileContents);
  return {
    ...fakes,
    appVersion: '1.0.0',
    storePresets: [SAMPLE_SHOP],
    clipboard: { readText: async () => '' },
    connectivity: { isOffline: async () => false },
    haptics: { playLightImpact: () => undefined },
    localization: { getLocale: () => 'en-US', getCurrency: () => 'USD' },
    pdfRenderer: { renderPdf: (html, destination) => fakes.files.writeText(destination, html) },
  };
}
