import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillFields,
  launchWithEvents,
  openEventTab,
  pressControls,
  readFinishedList,
  readSeriesTable,
  setOnline,
  swipeRows,
} from '../../dev/testing/appDriver';

const FIVE_BOATS = ['A', 'B', 'C', 'D', 'E'];

it('1. lists a new event with 0 classes', async () => {
  await launchWithEvents();

  await pressControls('Create event');
  await fillFields({ 'Event name': 'Spring Cup' });
  await pressControls('Create');

  expect(screen.getByText('Spring Cup')).toBeOnTheScreen();
  expect(screen.getByText('0 classes · Changed today, 14:00')).toBeOnTheScreen();
});

it('2. gives three swiped boats places 1 to 3 and the other two DNF', async () => {
  await openEventTab('Register', { competitors: FIVE_BOATS });

  await swipeRows('left', 'C', 'A', 'E');
  await pressControls('Results');

  expect(readSeriesTable()).toEqual(['1 C 1 1 1', '2 A 2 2 2', '3 E 3 3 3', '4 B 6 DNF 6 6', '4 D 6 DNF 6 6']);
});

it('3. closes the gap when place 2 is swiped right', async () => {
  await openEventTab('Register', { competitors: FIVE_BOATS });
  await swipeRows('left', 'A', 'B', 'C');

  await swipeRows('right', 'B');

  expect(await readFinishedList()).toEqual(['1st A', '2nd C']);
});

it('4. shows a duration of 60 seconds and writes it to the status file', async () => {
  const { documents } = await openEventTab('Register', { competitors: FIVE_BOATS });
  await pressControls('Start');
  await advanceTime(60_000);

  await swipeRows('left', 'A');

  await pressControls('Results', 'Race: Series', 'Race 1');
  expect(screen.getByLabelText('Duration: 1:00')).toBeOnTheScreen();
  await pressControls('Share', 'Result status file');
  expect(documents.sharedFiles[0].text).toMatch(
    /ILCA 6,1,Running,2026-05-02T14:00:00\S*,2026-05-02T14:01:00\S*,0:01:00,60\r\n/,
  );
});

it('5. lists a race without a finish as not started and does not score it', async () => {
  await openEventTab('Results', {
    competitors: ['A', 'B'],
    maxRaces: 2,
    races: [['A', 'B'], { finishOrder: [], startAt: Date.now() }],
  });

  expect(screen.getByText('Race 2 not started')).toBeOnTheScreen();
  expect(readSeriesTable()).toEqual(['1 A 1 1 1', '2 B 2 2 2']);
});

it('6. brackets the discarded 5 of 1, 5, 2, 3 for a net score of 6', async () => {
  await openEventTab('Results', {
    competitors: FIVE_BOATS,
    deductions: 1,
    races: [[...'ABCDE'], [...'BCDEA'], [...'CADEB'], [...'DEABC']],
  });

  expect(readSeriesTable()[0]).toBe('1 A 1 (5) 2 3 11 6');
});

it('7. breaks a tie on the best score by rule A8.1', async () => {
  await openEventTab('Results', { competitors: ['A', 'B', 'C', 'D'], races: [[...'BACD'], [...'DABC']] });

  expect(readSeriesTable().slice(0, 2)).toEqual(['1 B 1 3 4 4', '2 A 2 2 4 4']);
  expect(screen.getByText('Tie on 4 points, broken by rule A8.1')).toBeOnTheScreen();
});

it('8. breaks a tie that A8.1 leaves on the last race by rule A8.2', async () => {
  await openEventTab('Results', {
    competitors: ['A', 'B'],
    races: [
      ['A', 'B'],
      ['B', 'A'],
    ],
  });

  expect(readSeriesTable()).toEqual(['1 B 2 1 3 3', '2 A 1 2 3 3']);
  expect(screen.getByText('Tie on 3 points, broken by rule A8.2')).toBeOnTheScreen();
});

it('9. imports 9 of 10 rows and flags the duplicate sail ID', async () => {
  const { documents } = await openEventTab('Setup', { competitors: [] });
  const rows = [1, 2, 3, 4, 5, 6, 2, 7, 8, 9].map((number, index) => `GBR ${number},Boat ${'ABCDEFGHIJ'[index]}`);
  documents.offerFile('entries.csv', ['Sail ID,Name', ...rows].join('\n'));

  await pressControls('Import', 'Choose a file');

  expect(screen.getByText('1 flagged')).toBeOnTheScreen();
  expect(screen.getByText('Row 8: same sail ID as row 3')).toBeOnTheScreen();
  await pressControls('Add 9 competitors');
  expect(screen.getByText('Competitors 9')).toBeOnTheScreen();
});

it('10. shows an offline upload as Pending and sends it when the connection returns', async () => {
  const { device, publishApi } = await openEventTab('Results', { competitors: ['A'], races: [['A']] });
  await setOnline(device, false);

  await pressControls('Share', 'Upload to the results site');

  expect(screen.getAllByText('Pending')).toHaveLength(2);
  expect(publishApi.uploads).toHaveLength(0);
  await setOnline(device, true);
  expect(publishApi.uploads).toHaveLength(1);
  expect(screen.queryByText('Pending')).toBeNull();
});

it('11. rejects 13 deductions', async () => {
  await openEventTab('Setup');
  await pressControls('Add class');
  await fillFields({ 'Class name': 'ILCA 6', Deductions: '13' });

  await pressControls('Save');

  expect(screen.getByText('Enter a whole number from 0 to 12.')).toBeOnTheScreen();
});

it('12. lists a competitor in the division that she is moved to', async () => {
  const competitors = [
    { sailId: '1', divisionName: 'A' },
    { sailId: '2', divisionName: 'B' },
  ];
  await openEventTab('Setup', {
    competitors,
    races: [
      ['1', '2'],
      ['1', '2'],
    ],
  });

  await pressControls('Competitors 2', '1, Helm 1', 'B', 'Save', 'Move');

  await pressControls('Results', 'Division: Overall', 'B');
  expect(readSeriesTable()).toEqual(['1 1 1 1 2 2', '2 2 2 2 4 4']);
});
