import { expect, test } from '@playwright/test';

import { SAMPLE_PRODUCT_URL } from '../fakes/sampleShop';
import {
  getCard,
  getControl,
  listNotifications,
  openPreview,
  pasteText,
  swipeCard,
  tapButtons,
} from './previewPage';

test.describe('a pasted link', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { scenario: 'empty' });
    await tapButtons(page, 'Add a return');
    await pasteText(page, SAMPLE_PRODUCT_URL);
    await tapButtons(page, 'Save return', 'Back');
  });

  test('becomes a card after three taps', async ({ page }) => {
    await expect(getCard(page, 'kettle')).toHaveAccessibleName(
      'Stoneware kettle, 1.2 L, Sample Shop, $29.99, 30 days left, Return by Tue, Feb 9',
    );
  });

  test('has three reminders', async ({ page }) => {
    await expect.poll(() => listNotifications(page)).toHaveLength(3);
  });

  test('survives a reload with its picture', async ({ page }) => {
    await page.reload();
    await expect(getCard(page, 'kettle').getByTestId('product-image')).toBeVisible();
  });
});

test.describe('dragging a card', () => {
  test.beforeEach(({ page }) => openPreview(page));

  test('right moves it to Done', async ({ page }) => {
    await swipeCard(page, getCard(page, 'shoes'), 160);
    await getControl(page, 'Done 3', 'tab').click();
    await expect(getCard(page, 'shoes')).toContainText('Done Sun, Jan 10');
  });

  test('right can be undone', async ({ page }) => {
    await swipeCard(page, getCard(page, 'shoes'), 160);
    await expect(getCard(page, 'shoes')).toHaveCount(0);
    await tapButtons(page, 'Undo');
    await expect(getCard(page, 'shoes')).toBeInViewport({ ratio: 1 });
  });

  test('left deletes it after the confirmation', async ({ page }) => {
    await swipeCard(page, getCard(page, 'shoes'), -160);
    await tapButtons(page, 'Delete');
    await expect(getCard(page, 'shoes')).toHaveCount(0);
  });

  test('left and cancelling slides it back', async ({ page }) => {
    await swipeCard(page, getCard(page, 'shoes'), -160);
    await tapButtons(page, 'Cancel');
    await expect
      .poll(async () => Math.round((await getCard(page, 'shoes').boundingBox())!.x))
      .toBe(16);
  });
});

test('scrolls through 1,000 returns with few cards mounted', async ({ page }) => {
  await openPreview(page, { scenario: 'thousand' });
  await page.getByTestId('return-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(/Return by .* Jan\s2\d/).first()).toBeAttached({ timeout: 300 });
  }).toPass();
  await expect.poll(() => page.getByTestId('return-card').count()).toBeLessThan(100);
});

test('a double tap zooms the receipt', async ({ page }) => {
  await openPreview(page);
  await getCard(page, 'coat').click();
  await tapButtons(page, 'Receipt');
  await page.getByTestId('zoomable-image').dblclick({ delay: 30 });
  await expect(page.getByTestId('zoomable-image')).toHaveCSS('transform', /^matrix\(2\.5,/);
});

test('the developer panel advances the clock of the embedded phone', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await expect(page.getByText(/Scheduled notifications \([1-9]/)).toBeVisible();
  await tapButtons(page, 'Advance one day');
  await expect(page.frameLocator('iframe').getByText('Missed · 2')).toBeVisible();
});
