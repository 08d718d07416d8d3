import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { ALL_STATES, openState } from './states/allStates';

const MIN_TARGET_SIZE = 48;
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-toggle-field-name',
];

function listSmallTargets(page: Page) {
  return page.evaluate((minSize) => {
    const selector =
      'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch]';
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter(
        (control) =>
          control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < minSize,
      )
      .map((control) => `small target: ${control.ariaLabel}`);
  }, MIN_TARGET_SIZE);
}

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const state of ALL_STATES) {
  test(`${state.name} has no accessibility violation`, async ({ page }) => {
    await openState(page, state);
    expect([...(await listSmallTargets(page)), ...(await listAxeViolations(page))]).toEqual([]);
  });
}
