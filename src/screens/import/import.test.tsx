import { screen } from '@testing-library/react-native';

import { buildRegatta, getEventId } from '../../../dev/samples/buildRegatta';
import { fillFields, launchWithEvents, openEventTab, pressControls } from '../../../dev/testing/appDriver';

const ENTRY_LIST = 'SailNo;Helm;Crew;Fleet;Division\nDEN 1;Søfugl;Terne;Snipe;Youth';

async function previewFile(content) {
  const { documents } = await openEventTab('Setup');
  documents.offerFile('entries.csv', content);
  await pressControls('Import', 'Choose a file');
}

it('creates a new class and division on confirmation', async () => {
  await previewFile(ENTRY_LIST);
  expect(screen.getByText('New class: Snipe')).toBeOnTheScreen();

  await pressControls('Add 1 competitor and 1 class');

  expect(screen.getByText('Youth · 1')).toBeOnTheScreen();
});

it('creates nothing without confirmation', async () => {
  await previewFile(ENTRY_LIST);

  await pressControls('Back');

  expect(screen.getByText('Classes 0')).toBeOnTheScreen();
});

it('adds nobody the second time', async () => {
  await previewFile(ENTRY_LIST);

  await pressControls('Add 1 competitor and 1 class', 'Import', 'Choose a file');

  expect(screen.getByLabelText('Nobody to add')).toBeDisabled();
});

it('follows a changed column mapping', async () => {
  await previewFile(ENTRY_LIST);

  await pressControls('Name: Helm', 'Crew');

  expect(screen.getByTestId('import row')).toHaveTextContent(/DEN 1Terne/);
});

it.each([
  ['Western European (Windows)', Buffer.from(ENTRY_LIST, 'latin1')],
  ['Unicode Text (UTF-16)', Buffer.from(`\ufeff${ENTRY_LIST}`, 'utf16le')],
])('reads a file as %s on request', async (encodingLabel, bytes) => {
  await previewFile(bytes);

  await pressControls(encodingLabel);

  expect(screen.getByText('Søfugl')).toBeOnTheScreen();
});

it('finds no competitors in an empty file', async () => {
  await previewFile('');

  expect(screen.getByText('No competitors found')).toBeOnTheScreen();
});

it('mounts only the visible rows of a long list', async () => {
  await previewFile(['Sail,Name', ...Array.from({ length: 5000 }, (_, index) => `${index + 1},Tern`)].join('\n'));

  expect(screen.getAllByTestId('import row').length).toBeLessThan(40);
});

it.each([
  ['explains how to grant access', 100, /Allow Fleetline to access files/],
  ['refuses more than 10 MB without reading it', 11 * 1024 * 1024, 'This list is too large'],
])('%s', async (_, byteCount, expectedText) => {
  const { documents } = await openEventTab('Setup');
  documents.pickedFile = {
    name: 'entries.csv',
    byteCount,
    readBytes: () => Promise.reject(new Error('permission denied')),
  };

  await pressControls('Import', 'Choose a file');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('imports pasted text into a class that the officer names', async () => {
  await openEventTab('Setup');
  await pressControls('Import', 'Paste a list');
  await fillFields({ 'Entry list': 'GBR 1987 Sandpiper\nIRL 2056 Shearwater' });

  await pressControls('Preview', 'Class for 2 rows without one: Choose', 'New class…');
  await fillFields({ 'Class name': 'Solo' });
  await pressControls('Save', 'Add 2 competitors and 1 class', 'Competitors 2');

  expect(screen.getByText('Solo · 2')).toBeOnTheScreen();
});

it('imports the competitors of another event', async () => {
  await launchWithEvents(
    buildRegatta({ classes: [] }),
    buildRegatta({ id: getEventId(2), name: 'Winter Series', classes: [{ competitors: ['1', '2'] }] }),
  );

  await pressControls('Spring Cup', 'Import', 'From another event', 'Winter Series', 'Add 2 competitors and 1 class');

  expect(screen.getByText('Competitors 2')).toBeOnTheScreen();
});
