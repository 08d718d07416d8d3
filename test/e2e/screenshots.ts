import { type Page, test } from '@playwright/test';

import { ALL_STATES, openState } from './states/allStates';
import type { State } from './states/state';

const OUTPUT_DIRECTORY = 'build/screenshots';
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const THEME_WAIT_MS = 200;
const LARGE_TEXT_SCALE = 1.5;

/** A browser has no system text size, so this scales what a phone would: all but icons and rings. */
function scaleText(page: Page, scale: number) {
  return page.evaluate((factor) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
    const sizes = elements
      .filter((element) => !element.closest('[data-testid=countdown-ring]'))
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !style.fontFamily.includes('Icons'))
      .map(({ element, style }) => ({
        element,
        font: parseFloat(style.fontSize),
        line: parseFloat(style.lineHeight),
      }));
    for (const { element, font, line } of sizes) {
      element.style.fontSize = `${font * factor}px`;
      if (line) element.style.lineHeight = `${line * factor}px`;
    }
  }, scale);
}

function captureScreen(page: Page, variant: string, state: State) {
  return page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${state.name}.png` });
}

test.use({ deviceScaleFactor: 2 });

for (const state of ALL_STATES) {
  for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
    test(`${state.name} at ${viewport.width}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await openState(page, state);
      await captureScreen(page, `${viewport.width}-light`, state);
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.waitForTimeout(THEME_WAIT_MS);
      await captureScreen(page, `${viewport.width}-dark`, state);
    });
  }

  test(`${state.name} with large text`, async ({ page }) => {
    await page.setViewportSize(SMALL_VIEWPORT);
    await openState(page, {
      ...state,
      params: { ...state.params, fontScale: `${LARGE_TEXT_SCALE}` },
    });
    await scaleText(page, LARGE_TEXT_SCALE);
    await captureScreen(page, `${SMALL_VIEWPORT.width}-large-text`, state);
  });
}
