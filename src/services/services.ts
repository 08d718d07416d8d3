import type { Billing } from './billing';
import type {
  Clipboard,
  Clock,
  CrashReporter,
  Haptics,
  KeyValueStorage,
  Lifecycle,
  Links,
  Localization,
} from './device';
import type { DocumentPicker, FileStore, Ocr, PdfRenderer, PhotoPicker, ShareSheet } from './files';
import type { Connectivity, HttpClient } from './network';
import type { Scheduler } from './scheduler';
import type { StorePreset } from './storePreset';

/** Everything that an entry point passes to `App`. */
export interface Services {
  appVersion: string;
  storePresets: readonly StorePreset[];
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  files: FileStore;
  haptics: Haptics;
  http: HttpClient;
  lifecycle: Lifecycle;
  links: Links;
  localization: Localization;
  ocr: Ocr;
  pdfRenderer: PdfRenderer;
  photoPicker: PhotoPicker;
  scheduler: Scheduler;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
}
