import { expect, type Page, test } from '@playwright/test';

import { buildProductPage } from '../fakes/sampleShop';
import {
  fillField,
  getCard,
  getControl,
  openPreview,
  pasteText,
  stubService,
  swipeCard,
  tapButtons,
} from './previewPage';

const STORE_HOSTS = ['amazon.com', 'target.com', 'bestbuy.com', 'walmart.com', 'apple.com'];
const PURCHASE_COUNT = 15;
const UNREADABLE_PURCHASE = 3;
const FIRST_PAID_PURCHASE = 6;

/** Answers the relay in the browser, so no request leaves it. */
async function serveStorePages(page: Page) {
  await page.route('**/relay?*', (route) => {
    const url = new URL(route.request().url()).searchParams.get('url')!;
    const number = Number(url.split('/').at(-1));
    return route.fulfill({
      body: buildProductPage({ title: `Gift ${number}!`, price: `${number}0.00` }),
      headers: {
        'X-Final-Url': url,
        'X-Final-Status': number === UNREADABLE_PURCHASE ? '403' : '200',
      },
    });
  });
}

async function addPurchase(page: Page, number: number) {
  await tapButtons(page, 'Add a return');
  await pasteText(page, `https://www.${STORE_HOSTS[number % STORE_HOSTS.length]}/p/${number}`);
  if (number === UNREADABLE_PURCHASE) await fillField(page, 'Item', `Gift ${number}!`);
  await tapButtons(page, 'Save return');
  if (number === FIRST_PAID_PURCHASE) await tapButtons(page, 'Buy for $4.99', 'Save return');
  await tapButtons(page, 'Back');
}

function listCardLabels(page: Page) {
  return page
    .getByTestId('return-card')
    .evaluateAll((cards) => cards.map((card) => card.ariaLabel));
}

test('a holiday season moves to a new phone by backup', async ({ page }) => {
  test.slow();
  await serveStorePages(page);
  await openPreview(page, { scenario: 'empty', now: '2026-12-01T17:00:00Z' });
  for (let number = 1; number <= PURCHASE_COUNT; number += 1) await addPurchase(page, number);

  await getCard(page, 'Gift 5!').click();
  await tapButtons(page, 'Add receipt', 'Take a photo', 'Just keep the photo', 'Return window');
  await getControl(page, 'By date', 'tab').click();
  await tapButtons(page, 'Next month', 'January 31, 2027', 'Set window', 'Back');
  await swipeCard(page, getCard(page, 'Gift 4!'), 160);

  await page.evaluate(() => Array.from({ length: 40 }).forEach(() => window.preview.advanceDay()));
  await expect(getCard(page, 'Gift 5!')).toHaveAccessibleName(/21 days left/);
  await expect(page.getByTestId('return-card')).toHaveCount(PURCHASE_COUNT - 1);
  const labelsOnOldPhone = await listCardLabels(page);

  const download = page.waitForEvent('download');
  await tapButtons(page, 'Settings', 'Back up to a file', 'Save to files');
  const backupPath = await (await download).path();

  await page.evaluate(() => localStorage.clear());
  await openPreview(page, { scenario: 'empty' });
  await stubService(page, 'billing', 'restore', {
    result: { status: 'owned', transactionId: '1' },
  });
  const fileChooser = page.waitForEvent('filechooser');
  await tapButtons(page, 'Settings', 'Import from a file');
  await (await fileChooser).setFiles(backupPath);
  await page.getByRole('dialog').getByRole('button', { name: 'Restore purchase' }).click();
  await tapButtons(page, 'OK', 'Back');
  await expect.poll(() => listCardLabels(page)).toEqual(labelsOnOldPhone);
});
