import { expect } from '@playwright/test';

import { test } from '../support/appPreview';

const createSailNumbers = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const getTileName = (sailNumber) => new RegExp(`^GBR ${sailNumber},`);

const ENTRY_LIST = [
  'Nat,SailNo,Boat,Fleet',
  ...createSailNumbers(6001, 6060).map((sailNumber) => `GBR,${sailNumber},Tern,Optimist`),
  ...createSailNumbers(2071, 2074).map((sailNumber) => `IRL,${sailNumber},Skua,Topper`),
].join('\n');

/*
 * Race 1: 6001 is OCS, 6012 is missed and inserted, 6020 and 6021 are a dead heat, 6059 does not finish, 6060 is DNC.
 * Race 2, resailed: 6002 keeps her BFD, 6058 wins, and the others follow in sail order without 6060.
 */
// prettier-ignore
const EXPECTED_OPTIMISTS = [
  '1 GBR 6003 2 3 5 5', '2 GBR 6004 3 4 7 7', '3 GBR 6005 4 5 9 9',
  '4 GBR 6006 5 6 11 11', '5 GBR 6007 6 7 13 13', '6 GBR 6008 7 8 15 15',
  '7 GBR 6009 8 9 17 17', '8 GBR 6010 9 10 19 19', '9 GBR 6011 10 11 21 21',
  '10 GBR 6012 11 12 23 23', '11 GBR 6013 12 13 25 25', '12 GBR 6014 13 14 27 27',
  '13 GBR 6015 14 15 29 29', '14 GBR 6016 15 16 31 31', '15 GBR 6017 16 17 33 33',
  '16 GBR 6018 17 18 35 35', '17 GBR 6019 18 19 37 37', '18 GBR 6020 19.5 20 39.5 39.5',
  '19 GBR 6021 19.5 21 40.5 40.5', '20 GBR 6022 21 22 43 43', '21 GBR 6023 22 23 45 45',
  '22 GBR 6024 23 24 47 47', '23 GBR 6025 24 25 49 49', '24 GBR 6026 25 26 51 51',
  '25 GBR 6027 26 27 53 53', '26 GBR 6028 27 28 55 55', '27 GBR 6029 28 29 57 57',
  '28 GBR 6058 57 1 58 58', '29 GBR 6030 29 30 59 59', '30 GBR 6031 30 31 61 61',
  '31 GBR 6002 1 61 BFD 62 62', '32 GBR 6001 61 OCS 2 63 63', '33 GBR 6032 31 32 63 63',
  '34 GBR 6033 32 33 65 65', '35 GBR 6034 33 34 67 67', '36 GBR 6035 34 35 69 69',
  '37 GBR 6036 35 36 71 71', '38 GBR 6037 36 37 73 73', '39 GBR 6038 37 38 75 75',
  '40 GBR 6039 38 39 77 77', '41 GBR 6040 39 40 79 79', '42 GBR 6041 40 41 81 81',
  '43 GBR 6042 41 42 83 83', '44 GBR 6043 42 43 85 85', '45 GBR 6044 43 44 87 87',
  '46 GBR 6045 44 45 89 89', '47 GBR 6046 45 46 91 91', '48 GBR 6047 46 47 93 93',
  '49 GBR 6048 47 48 95 95', '50 GBR 6049 48 49 97 97', '51 GBR 6050 49 50 99 99',
  '52 GBR 6051 50 51 101 101', '53 GBR 6052 51 52 103 103', '54 GBR 6053 52 53 105 105',
  '55 GBR 6054 53 54 107 107', '56 GBR 6055 54 55 109 109', '57 GBR 6056 55 56 111 111',
  '58 GBR 6057 56 57 113 113', '59 GBR 6059 61 DNF 58 119 119', '60 GBR 6060 61 DNC 61 DNC 122 122',
];

test('scores a day of 60 Optimists and a second class on one line', async ({ officer }) => {
  test.slow();

  await test.step('import the entries', async () => {
    await officer.launchApp();
    await officer.tapControls('Create event');
    await officer.fillFields({ 'Event name': 'Junior Open' });
    await officer.tapControls('Create', /^Junior Open/, 'Import');
    await officer.chooseFile('Choose a file', 'entries.csv', Buffer.from(ENTRY_LIST));
    await officer.tapControls('Add 64 competitors and 2 classes', 'Register', 'Switch to grid view');
  });

  await test.step('start both classes, the Optimists after a general recall', async () => {
    await officer.tapControls('Start');
    await officer.longPressControl(getTileName(6005));
    await officer.tapControls('OCS', 'Race options', 'General recall', 'Start');
    await officer.longPressControl(getTileName(6001));
    await officer.tapControls('OCS', 'Class: Optimist', 'Topper', 'Start', 'Class: Topper', 'Optimist');
  });

  await test.step('finish both classes together, with an unknown sail and a restart', async () => {
    await officer.tapOverlapping(...createSailNumbers(6001, 6008).map(getTileName));
    await officer.tapControls(
      'Keypad',
      '7',
      '3',
      /^IRL 2073/,
      '0',
      '9',
      /^GBR 6009/,
      '7',
      'Not on the list',
      '7',
      '1',
      /^IRL 2071/,
    );
    await officer.restartApp();
    await officer.tapControls('Optimist · Race 1 running');
    await officer.tapControls(...[6010, 6011, ...createSailNumbers(6013, 6058)].map(getTileName));
  });

  await test.step('correct and close race 1', async () => {
    await officer.tapControls('Close race', 'Identify', 'Assign to a competitor', /^IRL 2072/);
    await officer.tapControls('Race options', 'Insert a missed boat', getTileName(6012), 'Take 12th from GBR 6013');
    await officer.longPressControl(getTileName(6021));
    await officer.tapControls('Dead heat with GBR 6020', 'Close race', 'GBR 6060: DNF', 'Close race 1');
  });

  await test.step('abandon and resail race 2', async () => {
    await officer.tapControls('Go to race 2', 'Start', getTileName(6030));
    await officer.longPressControl(getTileName(6002));
    await officer.tapControls('BFD', 'Race options', 'Abandon race', 'Resail', 'Start');
    await officer.tapControls(...[6058, 6001, ...createSailNumbers(6003, 6057), 6059].map(getTileName));
    await officer.tapControls('Close race', 'All DNC', 'Close race 2');
  });

  await officer.tapControls('Results');
  expect(await officer.readSeriesTable(60)).toEqual(EXPECTED_OPTIMISTS);
  await officer.tapControls('Class: Optimist', 'Topper');
  expect(await officer.readSeriesTable(4)).toEqual([
    '1 IRL 2073 1 1 1',
    '2 IRL 2072 2 2 2',
    '3 IRL 2071 3 3 3',
    '4 IRL 2074 5 DNF 5 5',
  ]);
});
