import { expect } from '@playwright/test';

import { buildRegatta } from '../../dev/samples/buildRegatta';
import { test } from '../support/appPreview';

const COMPETITORS = [
  { sailId: 'GBR 1', name: '<b>=1+1</b>' },
  { sailId: 'GBR 2', name: '=1+1' },
  { sailId: 'GBR 3', name: 'Søfugl' },
];

test('takes a race recorded offline to the TV and the mailbox', async ({
  officer,
  page,
  context,
  browser,
  resultsServer,
  mailbox,
}) => {
  const regatta = buildRegatta({ id: crypto.randomUUID(), classes: [{ competitors: COMPETITORS }] });
  const television = await browser.newPage({ viewport: { width: 1920, height: 1080 }, isMobile: false });
  const readTelevision = async () =>
    (await television.locator('tbody tr:visible').allInnerTexts()).map((text) => text.replace(/\s+/g, ' ').trim());

  await test.step('record and upload without a connection', async () => {
    await officer.launchApp([regatta], { resultsSiteUrl: resultsServer.url });
    await context.setOffline(true);
    await officer.tapControls(/^Spring Cup/, 'Register', 'Start');
    for (const name of [/^GBR 3,/, /^GBR 1,/, /^GBR 2,/]) await officer.dragControl(name, -120);
    await officer.tapControls('Close race', 'Close race 1', 'Share', 'Upload to the results site');
    await expect(officer.getControl('Upload to the results site')).toContainText('Pending');
  });

  await test.step('find the results on the TV after reconnecting', async () => {
    await context.setOffline(false);
    await television.goto(
      `http://${await page
        .getByText(/\/tv\//)
        .last()
        .innerText()}`,
    );
    await expect
      .poll(readTelevision)
      .toEqual(['1 GBR 3 Søfugl 1 1 1', '2 GBR 1 <b>=1+1</b> 2 2 2', '3 GBR 2 =1+1 3 3 3']);
  });

  await test.step('see a disqualification there without a reload', async () => {
    await officer.tapControls('Back', 'Results', 'GBR 3, race 1: 1', 'DSQ');
    await officer.fillFields({ Reason: 'Protest 1' });
    await officer.tapControls('Save');
    await expect
      .poll(readTelevision)
      .toEqual(['1 GBR 1 <b>=1+1</b> 1 1 1', '2 GBR 2 =1+1 2 2 2', '3 GBR 3 Søfugl 4 DSQ 4 4']);
  });

  await test.step('receive the email', async () => {
    await officer.tapControls('Share', 'Email scoreboard');
    await officer.fillFields({ To: 'office@club.example' });
    await officer.tapControls('Send');
    await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
    const emails = await mailbox.listEmails();
    expect(emails).toMatchObject([
      { subject: 'Spring Cup results', html: expect.stringContaining('&lt;b&gt;=1+1&lt;/b&gt;') },
    ]);
  });

  await test.step('take the results down', async () => {
    await officer.tapControls('Take the results down', 'Take down');
    await expect(television.getByText('Søfugl')).toHaveCount(0);
  });
  await television.close();
});
