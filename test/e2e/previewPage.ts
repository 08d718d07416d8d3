import { expect, type Locator, type Page } from '@playwright/test';

export type ServiceName = keyof Window['preview']['services'];

/** Opens the app at noon on 2027-01-10 in New York. */
export async function openPreview(page: Page, params: Record<string, string> = {}) {
  await page.goto(`/?phone&${new URLSearchParams({ now: '2027-01-10T17:00:00Z', ...params })}`);
  await expect(page.getByRole('heading', { name: 'Keepby' })).toBeVisible();
}

/** Matches `name` as the start of the label. An open sheet or dialog is last in the document. */
export function getControl(
  page: Page,
  name: string,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
) {
  const escapedName = name.replace(/[$+.?()]/g, '\\$&');
  return page.getByRole(role, { name: new RegExp(`^${escapedName}(,|$| \\d)`) }).last();
}

export async function tapButtons(page: Page, ...names: string[]) {
  for (const name of names) await getControl(page, name).click();
}

export function getCard(page: Page, title: string) {
  return page.getByTestId('return-card').filter({ hasText: title });
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export async function pasteText(page: Page, text: string) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await tapButtons(page, 'Paste');
}

/** Drags without releasing. A positive `distance` drags to the right. */
export async function dragCard(page: Page, card: Locator, distance: number) {
  await card.hover();
  const box = (await card.boundingBox())!;
  const startX = box.x + box.width / 2 - distance / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y, { steps: 12 });
}

export async function swipeCard(page: Page, card: Locator, distance: number) {
  await dragCard(page, card, distance);
  await page.mouse.up();
}

/** Replaces a method of a fake service with one that resolves `result`, rejects or never settles. */
export async function stubService(
  page: Page,
  service: ServiceName,
  method: string,
  outcome: 'reject' | 'hang' | { result: unknown },
) {
  await page.evaluate(
    (stub) => {
      const replacement = () =>
        new Promise((resolve, reject) => {
          if (stub.outcome === 'reject') reject(new Error('simulated failure'));
          else if (stub.outcome !== 'hang') resolve(stub.outcome.result);
        });
      Object.assign(window.preview.services[stub.service], { [stub.method]: replacement });
    },
    { service, method, outcome },
  );
}

export function listNotifications(page: Page) {
  return page.evaluate(() => window.preview.services.scheduler.listNotifications());
}
