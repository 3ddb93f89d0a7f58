import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { createScoreboard } from './createScoreboard';
import { test } from './fixtures';

const SCOREBOARD = createScoreboard([
  { boatCount: 6, divisionNames: ['Masters'], hasRaceTables: true },
  { name: 'Optimist', boatCount: 4, raceCount: 12 },
  { name: 'DF65', raceCount: 0 },
]);

async function expectNoViolations(page: Page, urls: string[]) {
  for (const url of urls) {
    await page.goto(url);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const descriptions = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect(descriptions, url).toEqual([]);
  }
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 1280],
] as const) {
  test.describe(`${colorScheme}, ${width} px wide`, () => {
    test.use({ colorScheme, viewport: { width, height: 720 } });

    test('published results pass axe', async ({ page, publisher }) => {
      const { url, tvUrl } = await publisher.publish(SCOREBOARD);

      await expectNoViolations(page, [url, tvUrl]);
    });

    test('removed results pass axe', async ({ page, publisher }) => {
      const { url, tvUrl } = await publisher.publish(SCOREBOARD);
      await publisher.takeDown();

      await expectNoViolations(page, [url, tvUrl]);
    });

    test('code entry and unknown results pass axe', async ({ page, resultsServer: { url } }) => {
      await expectNoViolations(page, [url, `${url}/?code=222222`, `${url}/tv/222222`]);
    });
  });
}
