import { expect } from '@playwright/test';

import { createScoreboard } from './createScoreboard';
import { test } from './fixtures';

test('the emailed scoreboard links to the results page', async ({ page, publisher, mailbox }) => {
  const { url } = await publisher.publish(createScoreboard());
  await publisher.sendEmail('office@club.example', createScoreboard());
  const findEmail = async () => (await mailbox.listEmails()).find((email) => email.text.includes(url));
  await expect.poll(findEmail).toBeDefined();
  await page.setContent((await findEmail())!.html);

  await page.getByRole('link', { name: 'See the latest results online' }).click();

  await expect(page).toHaveTitle('Spring Cup · Fleetline');
});
