import type { Page } from '@playwright/test';

import { fillField, getCard, getControl, stubService, tapButtons } from '../previewPage';
import type { State } from './state';

const HARD_CONTENT = { scenario: 'hardContent' };

function openDetail(title: string, ...buttonNames: string[]) {
  return async (page: Page) => {
    await getCard(page, title).click();
    await tapButtons(page, ...buttonNames);
  };
}

const photographReceipt = openDetail('shoes', 'Add receipt', 'Take a photo');

function recognizeReceipt(outcome: Parameters<typeof stubService>[3]) {
  return async (page: Page) => {
    await stubService(page, 'ocr', 'recognizeText', outcome);
    await photographReceipt(page);
  };
}

function denyCamera(libraryStatus: 'cancelled' | 'denied') {
  return async (page: Page) => {
    await page.evaluate((library) => {
      window.preview.services.photoPicker.statuses = { camera: 'denied', library };
    }, libraryStatus);
    await photographReceipt(page);
  };
}

export const DETAIL_STATES: State[] = [
  { name: 'detail-later-with-receipt', reach: openDetail('coat'), expectedText: 'Jan 13, 9:00' },
  { name: 'detail-urgent', reach: openDetail('shoes'), expectedText: 'Tomorrow, 9:00' },
  { name: 'detail-last-day', reach: openDetail('headphones'), expectedText: 'No more reminders' },
  { name: 'detail-missed', reach: openDetail('sunglasses'), expectedText: 'Missed 4 days ago' },
  {
    name: 'detail-done',
    reach: async (page) => {
      await getControl(page, 'Done', 'tab').click();
      await getCard(page, 'chair').click();
    },
    expectedText: 'No more reminders',
  },
  {
    name: 'detail-long-title',
    params: HARD_CONTENT,
    reach: openDetail('Television'),
    expectedText: 'Open product page',
  },
  {
    name: 'detail-missing-photo',
    params: { ...HARD_CONTENT, locale: 'de-DE' },
    reach: openDetail('Kaffee'),
    expectedText: 'Receipt photo is missing',
  },
  {
    name: 'detail-no-link',
    params: HARD_CONTENT,
    reach: openDetail('birthday'),
    expectedText: 'Add receipt',
  },
  {
    name: 'detail-edit-title',
    params: HARD_CONTENT,
    reach: openDetail('Television', 'Edit item name'),
    expectedText: 'Edit item',
  },
  { name: 'detail-edit-store', reach: openDetail('shoes', 'Store'), expectedText: 'Edit store' },
  { name: 'detail-edit-price', reach: openDetail('shoes', 'Price'), expectedText: 'Edit price' },
  {
    name: 'detail-edit-currency',
    reach: openDetail('shoes', 'Price', 'Currency'),
    expectedText: 'Pound Sterling',
  },
  {
    name: 'detail-edit-date',
    params: { locale: 'en-GB' },
    reach: openDetail('shoes', 'Purchase date'),
    expectedText: 'November 2026',
  },
  {
    name: 'detail-edit-window',
    reach: openDetail('shoes', 'Return window'),
    expectedText: 'Nike usually allows',
  },
  { name: 'detail-edit-link', reach: openDetail('shoes', 'Link'), expectedText: 'Edit link' },
  {
    name: 'detail-unsaved-edit',
    reach: async (page) => {
      await openDetail('shoes', 'Price')(page);
      await fillField(page, 'Price', '99');
      await tapButtons(page, 'Close Edit price');
    },
    expectedText: 'Keep editing',
  },
  {
    name: 'detail-deleted-item',
    reach: (page) =>
      page.evaluate(() =>
        window.preview.services.scheduler.pressNotification('return:deleted:2027-01-10'),
      ),
    expectedText: 'This return is gone',
  },
  {
    name: 'receipt-choose-source',
    reach: openDetail('shoes', 'Add receipt'),
    expectedText: 'Choose from library',
  },
  { name: 'receipt-reading', reach: recognizeReceipt('hang'), expectedText: 'Reading the receipt' },
  {
    name: 'receipt-store-and-date',
    reach: photographReceipt,
    expectedText: 'Found on this receipt',
  },
  {
    name: 'receipt-only-date',
    reach: recognizeReceipt({ result: '11/14/2026 14:32' }),
    expectedText: 'Store · not found',
  },
  {
    name: 'receipt-nothing-found',
    reach: recognizeReceipt({ result: '' }),
    expectedText: 'No store or date found',
  },
  {
    name: 'receipt-recognition-failed',
    reach: recognizeReceipt('reject'),
    expectedText: 'Couldn’t read this receipt',
  },
  {
    name: 'receipt-camera-denied',
    reach: denyCamera('cancelled'),
    expectedText: 'Camera access is off',
  },
  {
    name: 'receipt-both-denied',
    reach: denyCamera('denied'),
    expectedText: 'your camera or your photos',
  },
  { name: 'receipt-full-screen', reach: openDetail('coat', 'Receipt'), expectedText: 'Replace' },
  {
    name: 'receipt-missing-full-screen',
    params: HARD_CONTENT,
    reach: openDetail('Kaffee', 'Receipt photo is missing'),
    expectedText: 'Replace it with a new one',
  },
  {
    name: 'receipt-remove-confirmation',
    reach: openDetail('coat', 'Receipt', 'Remove'),
    expectedText: 'Remove this receipt?',
  },
];
