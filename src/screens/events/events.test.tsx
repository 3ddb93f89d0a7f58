import { screen } from '@testing-library/react-native';

import { serializeEventFile } from '@/core/eventFile/eventFile';

import { buildRegatta, getEventId } from '../../../dev/samples/buildRegatta';
import {
  advanceTime,
  fillFields,
  launchApp,
  launchWithEvents,
  openEventTab,
  pressControls,
  readFinishedList,
  readSeriesTable,
  restartApp,
  setOnline,
  swipeRows,
} from '../../../dev/testing/appDriver';
import { createFakeServices } from '../../../dev/testing/fakeServices';

const RACED_CLASS = { competitors: [...'AB'], races: [[...'BA']] };
const SPRING_CUP = buildRegatta({ classes: [RACED_CLASS], updatedAt: new Date(2026, 3, 28, 9, 30).getTime() });

describe('an event card', () => {
  it('shows the leader after the closed races', async () => {
    await launchWithEvents(
      buildRegatta({ classes: [{ competitors: [...'AB'], races: [[...'BA'], { finishOrder: ['A'], isOpen: true }] }] }),
    );

    expect(screen.getByText('ILCA 6 · Helm B')).toBeOnTheScreen();
  });

  it('opens its running race with one tap', async () => {
    await launchWithEvents(
      buildRegatta({
        classes: [
          RACED_CLASS,
          { name: 'Optimist', competitors: [...'XY'], races: [{ finishOrder: ['X'], isOpen: true }] },
        ],
      }),
    );

    await pressControls('Optimist · Race 1 running');

    expect(await readFinishedList()).toEqual(['1st X']);
  });
});

describe('the event menu', () => {
  it('renames the event', async () => {
    await launchWithEvents(SPRING_CUP);

    await pressControls('Options for Spring Cup', 'Rename');
    await fillFields({ 'Event name': 'Summer Cup' });
    await pressControls('Save');

    expect(screen.getByText('Summer Cup')).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await launchWithEvents(SPRING_CUP);
    await pressControls('Options for Spring Cup', 'Rename');
    await fillFields({ 'Event name': 'Summer' });

    await pressControls('Close', 'Keep editing');

    expect(screen.getByDisplayValue('Summer')).toBeOnTheScreen();
  });

  it('deletes the event after a confirmation that names what is lost', async () => {
    await launchWithEvents(SPRING_CUP);

    await pressControls('Options for Spring Cup', 'Delete');
    expect(screen.getByText(/Its 2 competitors, 1 race and backups are deleted/)).toBeOnTheScreen();
    await pressControls('Delete');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  it('queues the take-down of a published event that is deleted offline', async () => {
    const { device } = await openEventTab('Results', RACED_CLASS);
    await pressControls('Share', 'Upload to the results site', 'Back', 'Back');
    await setOnline(device, false);

    await pressControls('Options for Spring Cup', 'Delete', 'Also take the results down', 'Delete');

    expect(screen.getByText('Spring Cup is still on the results site')).toBeOnTheScreen();
  });

  it.each([
    ['Export a copy', null],
    ['Hand over', expect.any(String)],
  ])('shares the event file through %s', async (itemName, publishToken) => {
    const { documents } = await launchWithEvents(SPRING_CUP);

    await pressControls('Options for Spring Cup', itemName);

    expect(JSON.parse(documents.sharedFiles[0].text).event).toMatchObject({ name: 'Spring Cup', publishToken });
  });

  it('duplicates the competitors without the races', async () => {
    await launchWithEvents(SPRING_CUP);

    await pressControls('Options for Spring Cup', 'Duplicate');
    await fillFields({ 'Event name': 'Next week' });
    await pressControls('Duplicate', 'Next week', 'Results');

    expect(screen.getByText('0 races sailed · 0 deductions · 2 entries')).toBeOnTheScreen();
  });
});

describe('opening an event file', () => {
  async function openFile(text) {
    const { documents } = await launchWithEvents(SPRING_CUP);
    documents.offerFile('event.json', text);
    await pressControls('Open file');
  }
  const laterFile = serializeEventFile(
    buildRegatta({ classes: [{ ...RACED_CLASS, races: [[...'AB']] }], updatedAt: new Date(2026, 3, 29, 18).getTime() }),
  );

  it('shows both last changes when the event is already here', async () => {
    await openFile(laterFile);

    expect(screen.getByText('On this phone: changed 28 Apr, 09:30')).toBeOnTheScreen();
    expect(screen.getByText('In the file: changed 29 Apr, 18:00')).toBeOnTheScreen();
  });

  it.each([
    ['Replace', ['ILCA 6 · Helm A']],
    ['Keep both', ['ILCA 6 · Helm A', 'ILCA 6 · Helm B']],
  ])('applies %s', async (choice, expectedLeaders) => {
    await openFile(laterFile);

    await pressControls(choice);

    expect(
      screen
        .getAllByText(/^ILCA 6 · /)
        .map((text) => text.props.children)
        .sort(),
    ).toEqual(expectedLeaders);
  });

  it('explains a truncated file', async () => {
    await openFile(laterFile.slice(0, 200));

    expect(screen.getByText(/not a Fleetline event file, or it is incomplete/)).toBeOnTheScreen();
  });
});

describe('storage', () => {
  it('keeps the finishes and the clock across a restart in mid-race', async () => {
    const services = await openEventTab('Register', { competitors: [...'ABC'] });
    await pressControls('Start');
    await swipeRows('left', 'B', 'A');
    await advanceTime(5_000);

    await restartApp(services);

    await pressControls('ILCA 6 · Race 1 running');
    expect(await readFinishedList()).toEqual(['1st B', '2nd A']);
    expect(screen.getByRole('timer')).toHaveTextContent('0:05');
  });

  it('restores a closed race from its backup after storage is cleared', async () => {
    const services = await openEventTab('Register', { competitors: [...'AB'] });
    await swipeRows('left', 'B', 'A');
    await pressControls('Close race', 'Close race 1');
    services.storage.valuesByKey.clear();
    await restartApp(services);

    await pressControls('Restore a backup', /^Saved today/, 'Restore');

    await pressControls('Spring Cup', 'Results');
    expect(readSeriesTable()).toEqual(['1 B 1 1 1', '2 A 2 2 2']);
  });

  it('reports a damaged event beside the readable ones', async () => {
    const services = await createFakeServices([SPRING_CUP]);
    services.storage.valuesByKey.set(`event/${getEventId(2)}`, '{');

    await launchApp(services);

    expect(screen.getByText(/This event could not be read/)).toBeOnTheScreen();
    expect(screen.getByText('Spring Cup')).toBeOnTheScreen();
  });

  it('opens an event without its damaged race on request', async () => {
    const services = await createFakeServices([
      buildRegatta({ classes: [{ ...RACED_CLASS, races: [[...'BA'], [...'AB']] }] }),
    ]);
    services.storage.valuesByKey.set(`race/${getEventId()}/samples/class1-2-1`, '{');
    await launchApp(services);

    await pressControls('Open the rest', 'Open', 'Spring Cup', 'Results');

    expect(readSeriesTable()).toEqual(['1 B 1 1 1', '2 A 2 2 2']);
  });

  it('shows a failed write until a retry succeeds', async () => {
    const { storage } = await openEventTab('Register', { competitors: [...'AB'] });
    storage.failingKeyPattern = /./;
    await swipeRows('left', 'A');

    await pressControls('Retry');
    expect(screen.getByText('Your latest changes are not saved')).toBeOnTheScreen();

    storage.failingKeyPattern = null;
    await pressControls('Retry');
    expect(screen.queryByText('Your latest changes are not saved')).toBeNull();
  });

  it('loads again after storage could not be read', async () => {
    const services = await createFakeServices([SPRING_CUP]);
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
    await launchApp(services);

    await pressControls('Try again');

    expect(screen.getByText('Spring Cup')).toBeOnTheScreen();
  });
});
