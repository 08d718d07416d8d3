import { expect, type Page } from '@playwright/test';

import { openPreview } from '../previewPage';
import { ADD_STATES } from './addStates';
import { DETAIL_STATES } from './detailStates';
import { LIST_STATES } from './listStates';
import { SETTINGS_STATES } from './settingsStates';
import type { State } from './state';

/** Longer than the slowest animation. */
const ANIMATION_WAIT_MS = 700;

export const ALL_STATES = [...LIST_STATES, ...ADD_STATES, ...DETAIL_STATES, ...SETTINGS_STATES];

export async function openState(page: Page, { params, reach, expectedText }: State) {
  await openPreview(page, params);
  await reach?.(page);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}
