import { expect } from '@playwright/test';

import { createScoreboard } from './createScoreboard';
import { test } from './fixtures';

const PAGE_DURATION_MS = 12_000;

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
});

test('pages through every table by itself and starts again', async ({ page, publisher }) => {
  const scoreboard = createScoreboard([
    { boatCount: 12, divisionNames: ['Masters'], hasRaceTables: true },
    { name: 'Optimist', raceCount: 0 },
  ]);
  await page.goto((await publisher.publish(scoreboard)).tvUrl);

  for (const text of [
    'NED 2001',
    'ESP 2012',
    'Masters',
    'still racing',
    'First finish',
    'No races sailed',
    'Overall',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
    await page.clock.runFor(PAGE_DURATION_MS);
  }
});

test('turns pages with the left and right keys', async ({ page, publisher }) => {
  await page.goto((await publisher.publish(createScoreboard())).tvUrl);

  await page.keyboard.press('ArrowLeft');
  await expect(page.getByText('Page 3 of 3')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
});

test('changes class with the up and down keys', async ({ page, publisher }) => {
  await page.goto((await publisher.publish(createScoreboard([{}, { name: 'Optimist' }, { name: 'DF65' }]))).tvUrl);

  await page.keyboard.press('ArrowDown');
  await expect(page.locator('[aria-current]')).toHaveText('Optimist');
  await page.keyboard.press('ArrowUp');
  await expect(page.locator('[aria-current]')).toHaveText('ILCA 6');
});

test('pauses with the OK key', async ({ page, publisher }) => {
  await page.goto((await publisher.publish(createScoreboard())).tvUrl);

  await page.keyboard.press('Enter');
  await page.clock.runFor(PAGE_DURATION_MS);

  await expect(page.getByText('Paused · Page 1 of 3')).toBeVisible();
});

test('stays on its page when an update arrives', async ({ page, publisher }) => {
  await page.goto((await publisher.publish(createScoreboard([{ boatCount: 24 }]))).tvUrl);
  await page.keyboard.press('ArrowRight');

  await publisher.publish(createScoreboard([{ boatCount: 40 }]));

  await expect(page.getByText('Page 2 of 4')).toBeVisible();
});

test('pages a table that has none of the known classes', async ({ page, publisher }) => {
  const rows = '<tr><td>Blue Moon</td></tr>'.repeat(14);
  await page.goto((await publisher.publish(`<table><tr><th>Boat</th></tr>${rows}</table>`)).tvUrl);

  await page.keyboard.press('ArrowRight');

  await expect(page.locator('th')).toHaveText('Boat');
  await expect(page.getByText('Blue Moon')).toHaveCount(4);
});

test('shows the text of an upload that has no table', async ({ page, publisher }) => {
  await page.goto((await publisher.publish('<h1>Spring Cup</h1><p>Racing is postponed.</p>')).tvUrl);

  await expect(page.getByText('Racing is postponed.')).toBeVisible();
});

for (const height of [720, 1080, 2160]) {
  test(`shows ten rows and the latest of 40 races uncut at ${height}p`, async ({ page, publisher }) => {
    await page.setViewportSize({ width: (height * 16) / 9, height });
    const scoreboard = createScoreboard([{ boatCount: 200, raceCount: 40, leaderName: 'W'.repeat(80) }]);
    await page.goto((await publisher.publish(scoreboard)).tvUrl);
    await page.evaluate(() => document.fonts.ready);

    await page.keyboard.press('ArrowLeft');

    await expect(page.getByText(/Latest \d+ of 40 races/)).toBeVisible();
    await expect(page.locator('th.race').last()).toHaveText('R40');
    await expect(page.locator('td.net').nth(9)).toBeInViewport({ ratio: 0.99 });
    const cutTexts = await page
      .locator('td')
      .evaluateAll((cells) =>
        cells.filter((cell) => cell.scrollWidth > cell.clientWidth).map((cell) => cell.textContent),
      );
    expect(cutTexts).toEqual([]);
  });
}
