import { serializeEventFile } from '@/core/eventFile/eventFile';

import { describeEachPhone } from './capture';
import { createSampleEvents } from '../../dev/samples/sampleEvents';
import { test } from '../support/appPreview';

const ENTRY_LIST = [
  'SailNo;HelmName;Fleet',
  'NED 2141;Blauwe Reiger;ILCA 6',
  'FRA 2117;Hirondelle Légère;ILCA 6',
  'DEN 2093;Søfugl;ILCA 6',
  'NED 2141;Zeearend;ILCA 6',
  'ESP 2038;Cormorán;ILCA 4',
  'GER 2172;Möwe;ILCA 4',
  'IRL 2056;Shearwater;ILCA 4',
].join('\n');

describeEachPhone((capture) => {
  test('a first event', async ({ officer, page }) => {
    await officer.launchApp();
    await capture(page, 'events-empty');
    await officer.tapControls('Create event', 'Create');
    await capture(page, 'events-name-error');
    await officer.fillFields({ 'Event name': 'Spring Cup' });
    await officer.tapControls('Create', /^Spring Cup/);
    await capture(page, 'setup-empty');
    await officer.tapControls('Register');
    await capture(page, 'register-no-class');
    await officer.tapControls('Go to Setup', 'Add class');
    await officer.fillFields({ 'Class name': 'ILCA 6', Deductions: '13' });
    await officer.tapControls('Save');
    await capture(page, 'setup-class-error');
    await officer.fillFields({ Deductions: '2' });
    await officer.tapControls(
      'Sailing instructions',
      'Set when each deduction applies',
      'Boats that came + 1',
      'Windsurfing',
    );
    await capture(page, 'setup-sailing-instructions');
    await officer.tapControls('Save', 'Competitors 0');
    await capture(page, 'setup-no-competitors');
    await officer.tapControls('Register');
    await capture(page, 'register-no-competitors');
    await officer.tapControls('Results');
    await capture(page, 'results-empty');
    await officer.tapControls('Adjustment history');
    await capture(page, 'results-history-empty');
    await officer.tapControls('Back', 'Share');
    await capture(page, 'share-no-site');
  });

  test('the events list', async ({ officer, page }) => {
    const events = createSampleEvents(Date.now());
    await officer.launchApp(events);
    await capture(page, 'events');
    await officer.tapControls('Options for Spring Cup');
    await capture(page, 'events-menu');
    await officer.tapControls('Delete');
    await capture(page, 'events-delete');
    await officer.tapControls('Cancel', 'Options for Spring Cup', 'Restore a backup');
    await capture(page, 'events-backups-empty');
    await officer.tapControls('Back');
    await officer.chooseFile('Open file', 'entries.csv', Buffer.from(ENTRY_LIST));
    await capture(page, 'events-file-error');
    await officer.chooseFile('Choose a file', 'event.json', Buffer.from(serializeEventFile(events[0])));
    await capture(page, 'events-file-conflict');
    await officer.tapControls('Replace', 'Options for Spring Cup', 'Restore a backup');
    await capture(page, 'events-backups');
  });

  test('storage failures', async ({ officer, page }) => {
    await officer.launchApp(createSampleEvents(Date.now()));
    await page.evaluate(() =>
      localStorage.setItem(
        Object.keys(localStorage)
          .sort()
          .findLast((key) => key.startsWith('race/'))!,
        '{',
      ),
    );
    await officer.restartApp();
    await capture(page, 'events-damaged');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('quota exceeded');
      };
    });
    await officer.tapControls('ILCA 6 · Race 4 running', 'Not on the list');
    await capture(page, 'register-save-failure');
    await page.addInitScript(() => {
      Storage.prototype.key = () => {
        throw new Error('storage unavailable');
      };
    });
    await page.reload();
    await officer.getControl('Try again').waitFor();
    await capture(page, 'events-load-failure');
  });

  test('loading', async ({ officer, page }) => {
    await officer.launchApp();
    await page.addInitScript(() => {
      CacheStorage.prototype.open = () => new Promise(() => {});
    });
    await page.reload();
    await page.getByText('Opening your events…').waitFor();
    await capture(page, 'events-loading');
  });

  test('classes, competitors and settings', async ({ officer, page }) => {
    await officer.launchApp(createSampleEvents(Date.now()));
    await officer.tapControls(/^Spring Cup/, 'Setup');
    await capture(page, 'setup-classes');
    await officer.tapControls('Competitors 96');
    await capture(page, 'setup-competitors');
    await officer.tapControls('Add competitor', 'Save');
    await capture(page, 'setup-competitor-form');
    await officer.tapControls('Close');
    await page
      .getByRole('button', { name: /^[A-Z]{3} \d+,/ })
      .first()
      .tap();
    await capture(page, 'setup-competitor-edit');
    await officer.tapControls('Optimist', 'Save');
    await capture(page, 'setup-move-warning');
    await officer.tapControls('Move');
    await page.getByRole('searchbox').or(page.getByRole('search')).fill('zzz');
    await capture(page, 'setup-no-match');
    await officer.tapControls('Settings');
    await capture(page, 'settings');
  });

  test('import', async ({ officer, page }) => {
    await officer.launchApp(createSampleEvents(Date.now()));
    await officer.tapControls(/^Spring Cup/, 'Setup', 'Import');
    await capture(page, 'import-sources');
    await officer.chooseFile('Choose a file', 'entries.csv', Buffer.from(''));
    await capture(page, 'import-empty');
    await officer.tapControls('Try another list');
    await officer.chooseFile('Choose a file', 'entries.csv', Buffer.from(ENTRY_LIST, 'latin1'));
    await capture(page, 'import-encoding');
    await officer.tapControls('Western European (Windows)');
    await capture(page, 'import-preview');
    await officer.tapControls('Change', 'Paste a list');
    await officer.fillFields({ 'Entry list': 'GBR 1987 Sandpiper\nIRL 2056 Shearwater' });
    await capture(page, 'import-paste');
    await officer.tapControls('Preview');
    await capture(page, 'import-no-class');
  });
});
