import type { Page } from '@playwright/test';

/** A screen state, and how to reach it in the preview. */
export interface State {
  name: string;
  /** Query parameters of the preview, such as `scenario` and `locale`. */
  params?: Record<string, string>;
  reach?(page: Page): Promise<unknown>;
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp;
}
