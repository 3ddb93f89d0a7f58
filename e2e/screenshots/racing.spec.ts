import { describeEachPhone } from './capture';
import { createExtremeEvent } from '../../dev/samples/extremeEvent';
import { createWeekendRegatta } from '../../dev/samples/sampleEvents';
import { test } from '../support/appPreview';

const getFirstBoatName = async (page) =>
  page
    .getByRole('button', { name: /^[A-Z]{3} \d+,/ })
    .first()
    .getAttribute('aria-label');

describeEachPhone((capture) => {
  test('recording finishes', async ({ officer, page }) => {
    await officer.launchApp([createWeekendRegatta(Date.now())]);
    await officer.tapControls('ILCA 6 · Race 4 running');
    await officer.dragControl(await getFirstBoatName(page), -130, () => capture(page, 'register-swipe'));
    await officer.tapControls('Undo');
    await capture(page, 'register-undo');
    await officer.longPressControl(await getFirstBoatName(page));
    await capture(page, 'register-boat-menu');
    await officer.tapControls('Insert at an earlier place');
    await capture(page, 'register-insert');
    await officer.tapControls(/^Take 2nd/, 'Keypad');
    await capture(page, 'register-keypad-empty');
    await officer.tapControls('4', '0');
    await capture(page, 'register-keypad');
    await officer.tapControls('Not on the list', 'Close the keypad', 'Close race');
    await capture(page, 'register-close');
    await officer.tapControls('Identify');
    await capture(page, 'register-unidentified');
    await officer.tapControls('Assign to a competitor');
    await capture(page, 'register-assign');
    await officer.tapControls('Close', 'Close race', 'Close race 4');
    await capture(page, 'register-closed');
    await officer.tapControls('Class: ILCA 6', 'Optimist', 'Switch to grid view');
    await officer.longPressControl(await getFirstBoatName(page));
    await officer.tapControls('OCS');
    await capture(page, 'register-grid');
  });

  test('starting and abandoning', async ({ officer, page }) => {
    await officer.launchApp([createWeekendRegatta(Date.now())]);
    await officer.tapControls('ILCA 6 · Race 4 running', 'Race options');
    await capture(page, 'register-race-menu');
    await officer.tapControls('Correct the start time');
    await capture(page, 'register-start-time');
    await officer.tapControls('Close', 'Race options', 'Abandon race');
    await capture(page, 'register-abandoned');
    await officer.tapControls('Resail');
    await capture(page, 'register-before-start');
    await officer.tapControls('Race options', 'View abandoned attempt 1');
    await capture(page, 'register-attempt');
    await officer.tapControls('Close', 'Countdown');
    await capture(page, 'register-sequences');
    await officer.tapControls('5-4-1-0');
    await page.clock.setFixedTime(Date.now() + 78_000);
    await page.getByText('Preparatory flag up', { exact: true }).waitFor();
    await capture(page, 'register-countdown');
    await officer.tapControls('Postpone', 'Start');
    await capture(page, 'register-started');
    await officer.tapControls('Race options', 'General recall', 'Switch to grid view');
    await capture(page, 'register-grid-before-start');
  });

  test('results', async ({ officer, page }) => {
    await officer.launchApp([createWeekendRegatta(Date.now())]);
    await officer.tapControls(/^Spring Cup/, 'Results');
    await capture(page, 'results-running');
    await officer.tapControls('Race: Series');
    await capture(page, 'results-race-picker');
    await officer.tapControls('Race 2');
    await capture(page, 'results-race');
    await officer.tapControls('Race: Race 2', 'Race 5');
    await capture(page, 'results-not-started');
    await officer.tapControls('Class: ILCA 6', 'iQFOiL');
    await page
      .getByRole('button', { name: /race 1:/ })
      .first()
      .tap();
    await officer.tapControls('Save');
    await capture(page, 'results-adjust-error');
    await officer.tapControls('More…');
    await capture(page, 'results-adjust-codes');
    await officer.tapControls('SCP');
    await officer.fillFields({ Reason: 'Protest 2: no room at the leeward mark' });
    await capture(page, 'results-adjust-penalty');
    await officer.tapControls('RDG', 'Average of all races');
    await capture(page, 'results-adjust-redress');
    await officer.tapControls('DSQ');
    await capture(page, 'results-adjust');
    await officer.tapControls('Save');
    await capture(page, 'results');
    await officer.tapControls(/^2nd, /);
    await capture(page, 'results-competitor');
    await officer.tapControls('Back', 'Adjustment history');
    await capture(page, 'results-history');
  });

  test('long names and 40 races', async ({ officer, page, viewport }) => {
    await officer.launchApp([createExtremeEvent()], { registerView: 'grid' });
    await capture(page, 'extreme-events');
    await officer.tapControls(/^International/);
    await capture(page, 'extreme-register');
    await officer.tapControls('Show the others');
    await capture(page, 'extreme-grid');
    await officer.tapControls('Setup');
    await capture(page, 'extreme-setup');
    await officer.tapControls('Results');
    await capture(page, 'extreme-results');
    await officer.tapControls(/^3rd, /);
    await capture(page, 'extreme-competitor');
    await officer.tapControls('Back');
    await page.setViewportSize({ width: viewport.height, height: viewport.width });
    await officer.dragControl(
      await page
        .getByRole('button', { name: /race 5:/ })
        .first()
        .getAttribute('aria-label'),
      -200,
    );
    await capture(page, 'landscape-results');
  });
});
