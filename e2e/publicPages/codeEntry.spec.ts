import { expect } from '@playwright/test';

import { createScoreboard } from './createScoreboard';
import { test } from './fixtures';

for (const [buttonName, urlKey] of [
  ['Show results', 'url'],
  ['Open TV mode', 'tvUrl'],
] as const) {
  test(`"${buttonName}" opens the event with the typed code`, async ({ page, publisher, resultsServer }) => {
    const receipt = await publisher.publish(createScoreboard());
    await page.goto(resultsServer.url);

    await page.getByLabel('Results code').fill(receipt.tvUrl.slice(-6).toLowerCase());
    await page.getByRole('button', { name: buttonName }).click();

    await expect(page).toHaveURL(receipt[urlKey]);
  });
}

test('keeps an unknown code in the field, with an error beside it', async ({ page, resultsServer }) => {
  await page.goto(resultsServer.url);

  await page.getByLabel('Results code').fill('222222');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Results code')).toHaveAccessibleDescription(/No results have this code/);
  await expect(page.getByLabel('Results code')).toHaveValue('222222');
});
