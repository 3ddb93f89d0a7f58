import { expect } from '@playwright/test';

import { createRange } from '@/utils/collections';

import { buildRegatta } from '../../dev/samples/buildRegatta';
import { test } from '../support/appPreview';

const SAIL_IDS = createRange(14).map((number) => String(number).padStart(2, '0'));

/** Rank, sail ID, total and net. */
const EXPECTED_ROWS = [
  ['1', '12', '148', '103'],
  ['2', '10', '156', '104'],
  ['3', '03', '156', '107'],
  ['4', '05', '162', '116'],
  ['5', '09', '174', '120'],
  ['6', '13', '172', '123'],
  ['7', '11', '180', '124'],
  ['8', '04', '181', '127'],
  ['9', '02', '190', '132'],
  ['10', '06', '186', '136'],
  ['11', '14', '196', '143'],
  ['12', '08', '207', '150'],
  ['13', '01', '206', '151'],
  ['14', '07', '210', '156'],
];

/** The fleet in sail order, rotated by the square of `raceNumber`. In every sixth race the last boat does not finish. */
function getFinishOrder(raceNumber) {
  const offset = raceNumber ** 2 % SAIL_IDS.length;
  const order = [...SAIL_IDS.slice(offset), ...SAIL_IDS.slice(0, offset)];
  return raceNumber % 6 === 0 ? order.slice(0, -1) : order;
}

test('scores 14 radio boats over 24 races', async ({ officer, page }) => {
  test.slow();
  await page.clock.install();
  await officer.launchApp([
    buildRegatta({ classes: [{ name: 'DF65', competitors: SAIL_IDS, deductions: 4, maxRaces: 24 }] }),
  ]);
  await officer.tapControls(/^Spring Cup/, 'Register', 'Switch to grid view');

  for (const raceNumber of createRange(24)) {
    if (raceNumber > 1) await officer.tapControls(`Go to race ${raceNumber}`);
    await officer.tapControls('Countdown', '2-1-0');
    await page.clock.fastForward('02:00');
    await expect(page.getByText('Racing · 14')).toBeVisible();
    await officer.tapControls(...getFinishOrder(raceNumber).map((sailId) => `${sailId}, Helm ${sailId}`));
    await officer.tapControls('Close race', `Close race ${raceNumber}`);
  }

  await officer.tapControls('Results');
  const rows = (await officer.readSeriesTable(14)).map((row) => row.split(' '));
  expect(rows.map((cells) => [...cells.slice(0, 2), ...cells.slice(-2)])).toEqual(EXPECTED_ROWS);
});
