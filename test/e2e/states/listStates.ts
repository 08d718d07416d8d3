import { dragCard, getCard, getControl, stubService, swipeCard } from '../previewPage';
import type { State } from './state';

export const LIST_STATES: State[] = [
  { name: 'list-default', expectedText: 'Urgent · 2' },
  { name: 'list-loading', params: { scenario: 'loading' }, expectedText: 'Keepby' },
  { name: 'list-empty', params: { scenario: 'empty' }, expectedText: 'No returns yet' },
  { name: 'list-upgraded', params: { scenario: 'upgraded' }, expectedText: 'Later · 3' },
  {
    name: 'list-scrolled-to-end',
    params: { scenario: 'upgraded' },
    reach: async (page) => {
      await getCard(page, 'headphones').hover();
      await page.mouse.wheel(0, 2000);
    },
    expectedText: 'Missed · 1',
  },
  { name: 'list-only-missed', params: { scenario: 'onlyMissed' }, expectedText: 'Missed · 2' },
  { name: 'list-only-done', params: { scenario: 'onlyDone' }, expectedText: 'All caught up' },
  { name: 'list-no-prices', params: { scenario: 'noPrices' }, expectedText: '3 items' },
  { name: 'list-hard-content', params: { scenario: 'hardContent' }, expectedText: '$12,345.67' },
  {
    name: 'list-en-gb',
    params: { scenario: 'hardContent', locale: 'en-GB', currency: 'GBP' },
    expectedText: '£65.00',
  },
  {
    name: 'list-de-de',
    params: { scenario: 'hardContent', locale: 'de-DE', currency: 'EUR' },
    expectedText: '1.299,00',
  },
  {
    name: 'list-swiping-right',
    reach: (page) => dragCard(page, getCard(page, 'shoes'), 120),
    expectedText: 'Urgent · 2',
  },
  {
    name: 'list-swiping-left',
    reach: (page) => dragCard(page, getCard(page, 'shoes'), -120),
    expectedText: 'Urgent · 2',
  },
  {
    name: 'list-undo',
    reach: (page) => swipeCard(page, getCard(page, 'shoes'), 160),
    expectedText: 'marked done',
  },
  {
    name: 'list-delete-confirmation',
    reach: (page) => swipeCard(page, getCard(page, 'shoes'), -160),
    expectedText: 'Delete this return?',
  },
  {
    name: 'list-notifications-blocked',
    params: { scenario: 'notificationsBlocked' },
    expectedText: 'Notifications are off',
  },
  {
    name: 'list-scheduling-failed',
    reach: async (page) => {
      await stubService(page, 'scheduler', 'schedule', 'reject');
      await page.evaluate(() => window.preview.services.lifecycle.emitResume());
    },
    expectedText: 'reminders couldn’t be updated',
  },
  {
    name: 'list-corrupt-item',
    params: { scenario: 'corruptItem' },
    expectedText: 'couldn’t be read',
  },
  {
    name: 'list-storage-error',
    params: { scenario: 'storageError' },
    expectedText: 'Couldn’t open your returns',
  },
  {
    name: 'done-items',
    reach: (page) => getControl(page, 'Done', 'tab').click(),
    expectedText: 'Done · 2',
  },
  {
    name: 'done-empty',
    params: { scenario: 'onlyMissed' },
    reach: (page) => getControl(page, 'Done', 'tab').click(),
    expectedText: 'Nothing done yet',
  },
  {
    name: 'unexpected-error',
    reach: (page) =>
      page.evaluate(() => {
        window.preview.services.localization.getCurrency = () => 'not a currency';
        window.preview.services.localization.getLocale = () => 'not a locale';
        window.preview.advanceDay();
      }),
    expectedText: 'Something went wrong',
  },
];
