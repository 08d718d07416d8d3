import { STORE_PRESETS } from '@/features/stores/storePresets';
import { addCalendarDays } from '@/lib/calendarDate';
import { getZonedDate } from '@/lib/timeZone';

import { version } from '../app.json';
import { createFakeServices, type FakeServices } from '../test/fakes/fakeServices';
import { SAMPLE_SHOP } from '../test/fakes/sampleShop';
import { createBrowserFileDialogs } from './fakes/browserFiles';
import { PersistentMap } from './fakes/persistentMap';
import { createRelayHttpClient } from './fakes/relayHttpClient';
import { addSamplePages } from './samples/samplePages';
import { createSampleReceipt } from './samples/sampleReceipt';
import { getScenario } from './samples/scenarios';
import { seedScenario } from './samples/seedScenario';

const DAY_MS = 86_400_000;
const OCR_LATENCY_MS = 800;

export interface Preview {
  services: FakeServices;
  advanceDay(): void;
  /** Deletes the scenario's data and reloads. */
  reset(): void;
}

declare global {
  interface Window {
    /** Used by the developer panel, the end-to-end tests and the screenshots. */
    preview: Preview;
  }
}

/** Connects the fakes to what the browser offers: the clipboard, tabs, files and the relay. */
function connectBrowser(services: FakeServices): void {
  const { shareFile, saveFile, pickTextFile } = createBrowserFileDialogs(services.files);
  Object.assign(services.shareSheet, { shareFile });
  Object.assign(services.documentPicker, { saveFile, pickTextFile });
  Object.assign(services.http, createRelayHttpClient(services.http, services.files));
  services.clipboard.readText = () => navigator.clipboard.readText();
  services.connectivity.isOffline = async () => !navigator.onLine;
  services.links.openUrl = async (url) => void open(url, '_blank', 'noopener');
}

function addSampleReceipt({ clock, photoPicker, ocr }: FakeServices): void {
  const receipt = createSampleReceipt(
    addCalendarDays(getZonedDate(clock.getNow(), clock.getTimeZone()), -2),
  );
  photoPicker.photoUri = receipt.photoUri;
  ocr.text = receipt.text;
  ocr.recognizeText = () =>
    new Promise((resolve) => setTimeout(() => resolve(ocr.text), OCR_LATENCY_MS));
}

/** Reads the query parameters `scenario`, `locale`, `currency` and `now` (an ISO instant). */
export function createPreview(params: URLSearchParams): Preview {
  const scenarioName = params.get('scenario') ?? 'default';
  const scenario = getScenario(scenarioName);
  const storedValues = new PersistentMap(`${scenarioName}.storage`);
  const fileContents = new PersistentMap(`${scenarioName}.files`);
  const clockState = new PersistentMap(`${scenarioName}.clock`);
  const services = createFakeServices(storedValues, fileContents);

  const nowParam = params.get('now');
  const startOffsetMs = nowParam === null ? 0 : Date.parse(nowParam) - Date.now();
  const getDayOffset = (): number => Number(clockState.get('dayOffset') ?? 0);
  services.clock.getNow = () => new Date(Date.now() + startOffsetMs + getDayOffset() * DAY_MS);
  services.clock.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  services.localization.getLocale = () => params.get('locale') ?? 'en-US';
  services.localization.getCurrency = () => params.get('currency') ?? 'USD';
  services.appVersion = version;
  services.storePresets = [...STORE_PRESETS, SAMPLE_SHOP];
  services.scheduler.permission = 'granted';

  connectBrowser(services);
  addSamplePages(services.http);
  addSampleReceipt(services);
  if (storedValues.size === 0) seedScenario(scenario, services);
  scenario.configure?.(services);

  return {
    services,
    advanceDay() {
      clockState.set('dayOffset', String(getDayOffset() + 1));
      services.lifecycle.emitResume();
    },
    reset() {
      for (const name of ['storage', 'files', 'clock'])
        localStorage.removeItem(`${scenarioName}.${name}`);
      location.reload();
    },
  };
}
