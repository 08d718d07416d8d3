import { defineConfig } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

const PORT = 5183;
const VITE_OPTIONS = '--config dev/vite.config.mts';

export default defineConfig({
  outputDir: '../../build/e2e',
  fullyParallel: true,
  workers: '75%',
  // Drags and toasts run in real time. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} --logLevel error && vite preview ${VITE_OPTIONS} --port ${PORT}`,
    cwd: '../..',
    port: PORT,
    timeout: 300_000,
  },
});
