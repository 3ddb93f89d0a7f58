import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from '../support/appPreview';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** Long enough for a text field's label and a list's first layout to settle. */
const SETTLE_TIME_MS = 350;

/** Declares the tests of `declareTests` once for each colour scheme and phone size. */
export function describeEachPhone(declareTests: (capture: (page: Page, name: string) => Promise<void>) => void): void {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const viewport of VIEWPORTS) {
      const variantName = `${colorScheme}-${viewport.width}`;
      test.describe(variantName, () => {
        test.use({ colorScheme, viewport });
        declareTests(async (page, name) => {
          await page.waitForTimeout(SETTLE_TIME_MS);
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
        });
      });
    }
  }
}
