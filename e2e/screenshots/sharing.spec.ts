import path from 'node:path';

import { expect } from '@playwright/test';

import { renderScoreboardHtml } from '@/core/reports/renderScoreboardHtml';

import { describeEachPhone, OUTPUT_DIRECTORY } from './capture';
import { createExtremeEvent } from '../../dev/samples/extremeEvent';
import { createWeekendRegatta } from '../../dev/samples/sampleEvents';
import { test } from '../support/appPreview';

const CLUB_NAME = 'Estuary Sailing Club';

function createUnpublishedRegatta() {
  const { event, races } = createWeekendRegatta(Date.now());
  return { event: { ...event, id: crypto.randomUUID() }, races };
}

describeEachPhone((capture) => {
  test('sharing', async ({ officer, page, context, resultsServer }) => {
    await officer.launchApp([createUnpublishedRegatta()], { resultsSiteUrl: resultsServer.url, clubName: CLUB_NAME });
    await officer.tapControls('Settings', 'Test the connection');
    await capture(page, 'settings-defaults');
    await officer.tapControls('Back', /^Spring Cup/, 'Share');
    await capture(page, 'share-open-races');
    await officer.tapControls('Close race', 'Close race 4', 'Close race', 'Close race 4', 'Upload to the results site');
    await officer.getControl('Copy link').waitFor();
    await officer.tapControls('Email scoreboard');
    await officer.fillFields({ To: 'office@club' });
    await officer.tapControls('Send');
    await capture(page, 'share-email');
    await officer.fillFields({ To: 'jury@other.example' });
    await officer.tapControls('Send', 'Print or PDF');
    await capture(page, 'share-print');
    await officer.tapControls('Close');
    await context.setOffline(true);
    await officer.tapControls('Upload to the results site');
    await page.getByText('TV and spectators').scrollIntoViewIfNeeded();
    await capture(page, 'share');
    await page.getByText(/Adjustment reasons stay/).scrollIntoViewIfNeeded();
    await capture(page, 'share-recent');
    await officer.tapControls('Back');
    await capture(page, 'share-pending-badge');
    await officer.tapControls('Share, Pending');
    // Each reconnection retries at once, which uses up the refused email's attempts.
    await expect(async () => {
      await context.setOffline(true);
      await context.setOffline(false);
      await expect(page.getByText(/^Failed: /)).toBeVisible({ timeout: 300 });
    }).toPass();
    await page.getByText(/^Failed: /).scrollIntoViewIfNeeded();
    await capture(page, 'share-failed');
    await officer.restartApp();
    await context.setOffline(true);
    await officer.tapControls('Options for Spring Cup', 'Delete', 'Also take the results down');
    await capture(page, 'events-delete-published');
    await officer.tapControls('Delete');
    await capture(page, 'events-take-down');
  });
});

test('the public pages', async ({ officer, page, browser, resultsServer }) => {
  await officer.launchApp([createUnpublishedRegatta()], { resultsSiteUrl: resultsServer.url, clubName: CLUB_NAME });
  await officer.tapControls(/^Spring Cup/, 'Share', 'Upload to the results site');
  const code = (
    await page
      .getByText(/\/tv\//)
      .last()
      .innerText()
  )
    .split('/')
    .at(-1);
  const pages = [
    ['results-phone', `/r/${code}/results.html`, 390, 844],
    ['results-computer', `/r/${code}/results.html`, 1280, 900],
    ['tv', `/tv/${code}`, 1920, 1080],
    ['home', '/', 390, 844],
    ['unknown', '/r/AAAAAA/results.html', 390, 844],
  ];
  for (const colorScheme of ['light', 'dark']) {
    for (const [name, urlPath, width, height] of pages) {
      const viewer = await browser.newPage({
        colorScheme,
        viewport: { width, height },
        isMobile: false,
        deviceScaleFactor: 1,
      });
      await viewer.goto(resultsServer.url + urlPath, { waitUntil: 'networkidle' });
      await viewer.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'public', `${name}-${colorScheme}.png`) });
      await viewer.close();
    }
  }
});

test('the printed scoreboard', async ({ page }) => {
  const options = { clubName: CLUB_NAME, isFinal: true, now: Date.now(), medium: 'paper' };
  for (const [name, regatta] of Object.entries({
    weekend: createWeekendRegatta(Date.now()),
    extreme: createExtremeEvent(),
  })) {
    await page.setContent(renderScoreboardHtml(regatta, options));
    for (const format of ['A4', 'Letter'])
      await page.pdf({ format, path: path.join(OUTPUT_DIRECTORY, 'print', `${name}-${format}.pdf`) });
  }
});
