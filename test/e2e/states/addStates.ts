import { expect, type Page } from '@playwright/test';

import { SAMPLE_PRODUCT_URL } from '../../fakes/sampleShop';
import { fillField, getControl, pasteText, stubService, tapButtons } from '../previewPage';
import type { State } from './state';

async function pasteLink(page: Page, text: string) {
  await tapButtons(page, 'Add a return');
  await pasteText(page, text);
}

export async function readSampleLink(page: Page) {
  await pasteLink(page, SAMPLE_PRODUCT_URL);
  await expect(page.getByRole('textbox', { name: 'Item' })).toHaveValue(/kettle/);
}

async function openCustomWindow(page: Page) {
  await readSampleLink(page);
  await getControl(page, 'Custom', 'radio').click();
  await fillField(page, 'Days from purchase', '45');
}

export const ADD_STATES: State[] = [
  {
    name: 'add-initial',
    reach: (page) => tapButtons(page, 'Add a return'),
    expectedText: 'Skip link',
  },
  {
    name: 'add-empty-clipboard',
    reach: async (page) => {
      await stubService(page, 'clipboard', 'readText', { result: '' });
      await tapButtons(page, 'Add a return', 'Paste');
    },
    expectedText: 'Nothing to paste',
  },
  {
    name: 'add-invalid-link',
    reach: async (page) => {
      await tapButtons(page, 'Add a return');
      await fillField(page, 'Product link', 'blue kettle');
      await tapButtons(page, 'Continue');
    },
    expectedText: 'isn’t a store link',
  },
  {
    name: 'add-shared-link',
    reach: (page) =>
      page.evaluate(() =>
        window.preview.services.links.emitUrl(
          'keepby://add?text=https://sampleshop.example/p/kettle',
        ),
      ),
    expectedText: 'Continue',
  },
  {
    name: 'add-reading',
    reach: async (page) => {
      await stubService(page, 'http', 'getPage', 'hang');
      await pasteLink(page, 'https://www.walmart.com/ip/55-inch-tv/123456');
    },
    expectedText: 'Reading the product page',
  },
  { name: 'add-known-store', reach: readSampleLink, expectedText: 'Return by Tue, Feb 9' },
  {
    name: 'add-de-de',
    params: { locale: 'de-DE', currency: 'EUR' },
    reach: readSampleLink,
    expectedText: '9. Feb.',
  },
  {
    name: 'add-unknown-store',
    reach: async (page) => {
      await pasteLink(page, 'northloom.example/p/wool-scarf');
      await expect(page.getByRole('textbox', { name: 'Item' })).toHaveValue(/scarf/);
    },
    expectedText: 'Pick a window',
  },
  {
    name: 'add-partial-read',
    reach: (page) => pasteLink(page, 'sampleshop.example/p/boots'),
    expectedText: 'didn’t show a price',
  },
  {
    name: 'add-failed-read',
    reach: async (page) => {
      await stubService(page, 'http', 'getPage', 'reject');
      await pasteLink(
        page,
        'https://www.bestbuy.com/site/wireless-noise-cancelling-headphones/6505727.p',
      );
    },
    expectedText: "Couldn't read the page",
  },
  {
    name: 'add-manual-entry',
    reach: async (page) => {
      await tapButtons(page, 'Add a return', 'Skip link');
      await fillField(page, 'Item', 'Desk lamp');
      await fillField(page, 'Store', 'wal');
    },
    expectedText: 'Usually 90 days',
  },
  {
    name: 'add-duplicate-link',
    reach: (page) => pasteLink(page, 'https://shop.example/p/coat'),
    expectedText: 'already on your list',
  },
  {
    name: 'add-field-errors',
    reach: async (page) => {
      await tapButtons(page, 'Add a return', 'Skip link');
      await fillField(page, 'Price', '1.299');
      await tapButtons(page, 'Save return');
    },
    expectedText: '3 marked fields',
  },
  {
    name: 'add-date-sheet',
    reach: (page) => tapButtons(page, 'Add a return', 'Skip link', 'Purchase date'),
    expectedText: 'January 2027',
  },
  { name: 'add-custom-days', reach: openCustomWindow, expectedText: '45 days from Jan 10' },
  {
    name: 'add-custom-date',
    reach: async (page) => {
      await openCustomWindow(page);
      await getControl(page, 'By date', 'tab').click();
    },
    expectedText: 'February 2027',
  },
  {
    name: 'add-currency-sheet',
    reach: (page) => tapButtons(page, 'Add a return', 'Skip link', 'Currency'),
    expectedText: 'Pound Sterling',
  },
  {
    name: 'add-deadline-past',
    reach: async (page) => {
      await readSampleLink(page);
      await tapButtons(page, 'Purchase date', 'Previous month', 'December 2, 2026');
      await page.getByTestId('deadline-preview').scrollIntoViewIfNeeded();
    },
    expectedText: 'This deadline has passed',
  },
  {
    name: 'add-at-limit',
    params: { scenario: 'atLimit' },
    reach: (page) => tapButtons(page, 'Add a return'),
    expectedText: 'free returns are in use',
  },
  {
    name: 'add-save-failed',
    reach: async (page) => {
      await readSampleLink(page);
      await stubService(page, 'storage', 'setMany', 'reject');
      await tapButtons(page, 'Save return');
    },
    expectedText: 'Couldn’t save',
  },
  {
    name: 'add-discard-confirmation',
    reach: async (page) => {
      await readSampleLink(page);
      await tapButtons(page, 'Close');
    },
    expectedText: 'Discard this return?',
  },
];
