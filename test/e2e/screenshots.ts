import { type Page, test } from '@playwright/test';

import { ALL_STATES, openState } from './states/allStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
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

test.use({ deviceScaleFactor: 2 });

for (const viewport of VIEWPORTS) {
  for (const state of ALL_STATES) {
    test(`${state.name} at ${viewport.width}`, async ({ page }) => {
      const captureScreen = (variant: string) =>
        page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${viewport.width}-${variant}/${state.name}.png`,
        });
      await page.setViewportSize(viewport);
      await openState(page, state);
      await captureScreen('light');
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.waitForTimeout(200);
      await captureScreen('dark');
      // A phone switches to the compact layout at a large text size, as it does at this width.
      if (viewport.width !== 320) return;
      await page.emulateMedia({ colorScheme: 'light' });
      await scaleText(page, LARGE_TEXT_SCALE);
      await captureScreen('large-text');
    });
  }
}
