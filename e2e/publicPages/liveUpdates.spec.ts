import { expect } from '@playwright/test';

import { createScoreboard } from './createScoreboard';
import { test } from './fixtures';

const UPDATED_SCOREBOARD = createScoreboard([{ boatCount: 8, leaderName: '&lt;b&gt;=1+1&lt;/b&gt;' }]);
const UPDATED_NAME = '<b>=1+1</b>';

for (const [pageName, urlKey] of [
  ['results page', 'url'],
  ['TV display', 'tvUrl'],
] as const) {
  test.describe(pageName, () => {
    let pageUrl: string;

    test.beforeEach(async ({ publisher }) => {
      pageUrl = (await publisher.publish(createScoreboard([{ boatCount: 8 }])))[urlKey];
    });

    test('shows an update that arrives over WebSocket', async ({ page, publisher }) => {
      await page.route('**/live/*', (route) => route.abort());
      await page.goto(pageUrl);

      await publisher.publish(UPDATED_SCOREBOARD);

      await expect(page.getByText(UPDATED_NAME)).toBeVisible();
    });

    test('polls where WebSocket is blocked', async ({ page, publisher }) => {
      await page.routeWebSocket(/socket/, (socket) => socket.close());
      await page.goto(pageUrl);

      await publisher.publish(UPDATED_SCOREBOARD);

      await expect(page.getByText(UPDATED_NAME)).toBeVisible();
      await expect(page.getByRole('status')).toHaveText(/^Live · Updated .*\d\d:\d\d$/);
    });

    test('catches up after its socket goes silent', async ({ page, publisher }) => {
      await page.clock.install();
      await page.routeWebSocket(/socket/, () => {});
      await page.goto(pageUrl);
      await publisher.publish(UPDATED_SCOREBOARD);

      await page.clock.fastForward(35_000);

      await expect(page.getByText(UPDATED_NAME)).toBeVisible();
    });

    test('keeps the results during an outage, says so, and catches up', async ({ page, publisher, resultsServer }) => {
      await page.goto(pageUrl);

      await resultsServer.runWhileStopped(async () => {
        await expect(page.getByRole('status')).toContainText('Disconnected');
        await expect(page.getByText('NED 2001')).toBeVisible();
      });
      await publisher.publish(UPDATED_SCOREBOARD);

      await expect(page.getByText(UPDATED_NAME)).toBeVisible();
      await expect(page.getByRole('status')).toContainText('Live');
    });

    test('clears the results when they are taken down', async ({ page, publisher }) => {
      await page.goto(pageUrl);

      await publisher.takeDown();

      await expect(page.getByRole('heading')).toHaveText(['Results taken down']);
      await expect(page.getByText('NED 2001')).toHaveCount(0);
    });

    test('shows results that are published again', async ({ page, publisher }) => {
      await publisher.takeDown();
      await page.goto(pageUrl);

      await publisher.publish(UPDATED_SCOREBOARD);

      await expect(page.getByText(UPDATED_NAME)).toBeVisible();
      await expect(page.getByText('Results taken down')).toBeHidden();
    });
  });
}
