import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { fillField, type ServiceName, stubService, tapButtons } from '../previewPage';
import { readSampleLink } from './addStates';
import type { State } from './state';

const UPGRADED = { scenario: 'upgraded' };
const BACKUP_TEXT = readFileSync(join(__dirname, '../../fixtures/backup-format-1.json'), 'utf8');

function openSettings(...buttonNames: string[]) {
  return (page: Page) => tapButtons(page, 'Settings', ...buttonNames);
}

function stubAndOpenSettings(
  [service, method, outcome]: [ServiceName, string, Parameters<typeof stubService>[3]],
  ...buttonNames: string[]
) {
  return async (page: Page) => {
    await stubService(page, service, method, outcome);
    await openSettings(...buttonNames)(page);
  };
}

function importFile(result: object) {
  return stubAndOpenSettings(['documentPicker', 'pickTextFile', { result }], 'Import from a file');
}

function importText(text: string) {
  return importFile({ status: 'picked', text });
}

function restorePurchase(status: string) {
  return stubAndOpenSettings(
    ['billing', 'restore', { result: { status, transactionId: '1' } }],
    'Restore purchase',
  );
}

function buyUpgrade(outcome: Parameters<typeof stubService>[3]) {
  return stubAndOpenSettings(['billing', 'buy', outcome], 'Upgrade', 'Buy for $4.99');
}

export const SETTINGS_STATES: State[] = [
  { name: 'settings-free', reach: openSettings(), expectedText: '4 of 5 free returns in use' },
  { name: 'settings-upgraded', params: UPGRADED, reach: openSettings(), expectedText: 'Unlocked' },
  {
    name: 'settings-notifications-denied',
    params: { scenario: 'notificationsBlocked' },
    reach: openSettings(),
    expectedText: 'reminders can’t reach you',
  },
  {
    name: 'settings-reminder-days',
    params: UPGRADED,
    reach: openSettings('Reminder days'),
    expectedText: '7 days before',
  },
  {
    name: 'settings-reminder-days-error',
    params: UPGRADED,
    reach: async (page) => {
      await openSettings('Reminder days')(page);
      await fillField(page, 'Days before the deadline', '90');
      await tapButtons(page, 'Add');
    },
    expectedText: 'from 1 to 60',
  },
  {
    name: 'settings-privacy-note',
    reach: openSettings('Your privacy'),
    expectedText: 'Everything stays on this phone',
  },
  {
    name: 'backup-destination',
    reach: openSettings('Back up to a file'),
    expectedText: 'Save to files',
  },
  { name: 'import-confirmation', reach: importText(BACKUP_TEXT), expectedText: 'as done?' },
  {
    name: 'import-result',
    params: UPGRADED,
    reach: importText(BACKUP_TEXT),
    expectedText: 'Backup imported',
  },
  {
    name: 'import-malformed',
    reach: importText(BACKUP_TEXT.slice(0, 200)),
    expectedText: 'damaged',
  },
  {
    name: 'import-unknown-version',
    reach: importText('{"formatVersion":2}'),
    expectedText: 'another version',
  },
  {
    name: 'import-invalid-field',
    reach: importText(BACKUP_TEXT.replace('"EUR"', '"euro"')),
    expectedText: 'invalid currency',
  },
  {
    name: 'import-other-file',
    reach: importText('title,store'),
    expectedText: 'isn’t a Keepby backup',
  },
  {
    name: 'import-binary-file',
    reach: importFile({ status: 'notUtf8' }),
    expectedText: 'isn’t readable text',
  },
  {
    name: 'import-too-large',
    reach: importFile({ status: 'tooLarge' }),
    expectedText: 'too large',
  },
  {
    name: 'export-in-progress',
    params: UPGRADED,
    reach: stubAndOpenSettings(['pdfRenderer', 'renderPdf', 'hang'], 'PDF'),
    expectedText: 'Preparing',
  },
  {
    name: 'export-failed',
    params: UPGRADED,
    reach: stubAndOpenSettings(['pdfRenderer', 'renderPdf', 'reject'], 'PDF'),
    expectedText: 'Couldn’t export',
  },
  {
    name: 'export-nothing',
    params: { scenario: 'upgradedEmpty' },
    reach: openSettings('PDF'),
    expectedText: 'Nothing to export',
  },
  { name: 'restore-owned', reach: restorePurchase('owned'), expectedText: 'Pro is restored' },
  {
    name: 'restore-not-owned',
    reach: restorePurchase('notOwned'),
    expectedText: 'No purchase found',
  },
  {
    name: 'restore-unreachable',
    reach: restorePurchase('unknown'),
    expectedText: 'Couldn’t reach the store',
  },
  {
    name: 'paywall-limit',
    params: { scenario: 'atLimit' },
    reach: async (page) => {
      await readSampleLink(page);
      await tapButtons(page, 'Save return');
    },
    expectedText: 'Track every return',
  },
  {
    name: 'paywall-exports',
    params: { scenario: 'empty' },
    reach: openSettings('PDF'),
    expectedText: 'Buy for $4.99',
  },
  {
    name: 'paywall-loading-price',
    reach: stubAndOpenSettings(['billing', 'getPrice', 'hang'], 'Reminder days'),
    expectedText: 'Getting the price',
  },
  {
    name: 'paywall-price-unavailable',
    reach: stubAndOpenSettings(['billing', 'getPrice', { result: null }], 'Upgrade'),
    expectedText: 'Couldn’t get the price',
  },
  { name: 'paywall-buying', reach: buyUpgrade('hang'), expectedText: 'Waiting for the store' },
  {
    name: 'paywall-pending',
    reach: buyUpgrade({ result: { status: 'pending' } }),
    expectedText: 'waiting for approval',
  },
  {
    name: 'paywall-cancelled',
    reach: buyUpgrade({ result: { status: 'cancelled' } }),
    expectedText: 'Purchase cancelled',
  },
  {
    name: 'paywall-failed',
    reach: buyUpgrade({ result: { status: 'failed' } }),
    expectedText: 'didn’t go through',
  },
  {
    name: 'paywall-success',
    reach: openSettings('Upgrade', 'Buy for $4.99'),
    expectedText: 'Pro is unlocked',
  },
];
