import { expect } from '@playwright/test';

import { buildRegatta } from '../../dev/samples/buildRegatta';
import { generateClass } from '../../dev/samples/generateClass';
import { test } from '../support/appPreview';

/** 844 points, less the status bar (47) and the home indicator (34) that a browser does not have. */
const SAFE_AREA_HEIGHT = 763;

test.describe('the grid', () => {
  const boatClass = generateClass({ boatCount: 60, raceCount: 0, seed: 4 });
  const tileNames = boatClass.competitors.map(({ sailId }) => new RegExp(`^${sailId},`));

  test.beforeEach(async ({ officer, page }) => {
    await page.setViewportSize({ width: 390, height: SAFE_AREA_HEIGHT });
    await officer.launchApp([buildRegatta({ classes: [boatClass] })], { registerView: 'grid' });
    await officer.tapControls(/^Spring Cup/, 'Register');
  });

  test('fits 48 four-digit numbers on the screen', async ({ officer }) => {
    await expect(officer.getControl(tileNames[47])).toBeInViewport({ ratio: 1 });
  });

  test('keeps its tiles still through the start and the finishes', async ({ officer }) => {
    const expectedBox = await officer.getControl(tileNames[20]).boundingBox();

    await officer.tapControls('Start', tileNames[3], tileNames[20], 'Not on the list');

    expect(await officer.getControl(tileNames[20]).boundingBox()).toEqual(expectedBox);
  });
});

test.describe('a series of 200 boats and 40 races', () => {
  test.beforeEach(async ({ officer }) => {
    await officer.launchApp([buildRegatta({ classes: [generateClass({ boatCount: 200, raceCount: 40, seed: 4 })] })]);
    await officer.tapControls(/^Spring Cup/, 'Results');
    await expect(officer.getControl(/^8th, /)).toBeVisible();
  });

  test('mounts only the rows near the screen', async ({ page }) => {
    expect(await page.getByTestId('series row').count()).toBeLessThan(35);
  });

  test('scrolls the races with their header, between the fixed columns', async ({ officer, page }) => {
    const sailId = (await officer.getControl(/^1st, /).getAttribute('aria-label')).split(', ')[1];
    const getCentreX = async (locator) => locator.boundingBox().then(({ x, width }) => Math.round(x + width / 2));
    const getFixedPositions = () =>
      Promise.all([officer.getControl(/^1st, /), page.getByLabel(`${sailId}, net`)].map(getCentreX));
    const expectedPositions = await getFixedPositions();

    await officer.dragControl(new RegExp(`^${sailId}, race 3:`), -200);

    await expect(page.getByText('R1', { exact: true })).not.toBeInViewport();
    await expect(async () => {
      expect(await getCentreX(page.getByText('R8', { exact: true }))).toBe(
        await getCentreX(page.getByLabel(`${sailId}, race 8:`)),
      );
    }).toPass({ timeout: 15_000 });
    expect(await getFixedPositions()).toEqual(expectedPositions);
  });
});
