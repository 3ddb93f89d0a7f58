import { expect } from '@playwright/test';

import { createScoreboard } from './createScoreboard';
import { test } from './fixtures';

const OPTIMIST = { name: 'Optimist', boatCount: 30, raceCount: 12, divisionNames: ['Junior', 'Senior'] };

test.use({ viewport: { width: 390, height: 844 } });

test('navigates by class and then by division', async ({ page, publisher }) => {
  await page.goto((await publisher.publish(createScoreboard([{}, OPTIMIST]))).url);

  await page.getByRole('link', { name: 'Optimist' }).click();
  await page.getByRole('link', { name: 'Junior' }).click();

  await expect(page.getByRole('heading', { name: 'Junior' })).toBeInViewport();
  await expect(page.locator('nav [aria-current]')).toHaveText(['Optimist', 'Junior']);
});

test('keeps the scroll position when an update lengthens an earlier table', async ({ page, publisher }) => {
  await page.goto((await publisher.publish(createScoreboard([{ boatCount: 10 }, OPTIMIST]))).url);
  const table = page.getByRole('group', { name: 'Junior' });
  await table.evaluate(async (element) => {
    await document.fonts.ready;
    window.scrollBy(0, element.getBoundingClientRect().top - 200);
    element.scrollLeft = 120;
  });

  await publisher.publish(createScoreboard([{ boatCount: 20 }, { ...OPTIMIST, leaderName: 'New Leader' }]));

  await expect(table).toContainText('New Leader');
  expect(Math.abs((await table.boundingBox())!.y - 200)).toBeLessThan(2);
  await expect(table).toHaveJSProperty('scrollLeft', 120);
});

test('keeps the competitor and net score in view with 40 races on a small phone', async ({ page, publisher }) => {
  await page.setViewportSize({ width: 320, height: 800 });

  await page.goto((await publisher.publish(createScoreboard([{ raceCount: 40, leaderName: 'W'.repeat(80) }]))).url);

  await expect(page.getByText('NED 2001')).toBeInViewport();
  await expect(page.locator('td.net').first()).toBeInViewport();
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
});

test('fits 40 races on landscape Letter paper', async ({ page, publisher }) => {
  const printableWidth = 965;
  await page.setViewportSize({ width: printableWidth, height: 725 });
  await page.emulateMedia({ media: 'print' });

  await page.goto((await publisher.publish(createScoreboard([{ boatCount: 200, raceCount: 40 }]))).url);

  await expect(page.locator('body')).toHaveCSS('page', 'landscape');
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', printableWidth);
});

test('opens TV mode without a script error or policy violation', async ({ page, publisher }) => {
  const problems: string[] = [];
  page.on('console', (message) => problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));
  const { url, tvUrl } = await publisher.publish(createScoreboard());
  await page.goto(url);

  await page.getByRole('link', { name: 'TV mode' }).click();

  await expect(page).toHaveURL(tvUrl);
  await expect(page.getByText('Page 1 of')).toBeAttached();
  expect(problems).toEqual([]);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('shows every row', async ({ page, publisher }) => {
    await page.goto((await publisher.publish(createScoreboard([{ boatCount: 24 }]))).url);

    await expect(page.getByRole('rowheader')).toHaveCount(24);
  });
});
