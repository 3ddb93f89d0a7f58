import { createClassSchema, createStartTimeSchema, eventNameSchema, uploadFileNameSchema } from './validation';
import { buildClasses } from '../../../dev/testing/coreSupport';

const getMessages = (schema, input) => schema.safeParse(input).error?.issues.map((issue) => issue.message);

describe('the class form', () => {
  const VALID_CLASS = {
    name: 'ILCA 6',
    deductions: '2',
    maxRaces: '10',
    discardThresholds: [],
    nonFinisherPointsRule: 'seriesEntries',
    tieBreakRule: 'appendixA',
  };

  it.each([
    [{ maxRaces: '41' }, 'Enter a whole number from 1 to 40.'],
    [{ maxRaces: '2' }, 'Race 3 is in use, so enter at least 3.'],
    [{ deductions: '1.5' }, 'Enter a whole number from 0 to 12.'],
    [{ name: ' optimist ' }, 'There is already a class with this name.'],
    [{ discardThresholds: ['5', '5'] }, 'Enter more than 5.'],
  ])('rejects %j', (changes, expected) => {
    expect(getMessages(createClassSchema(['Optimist'], 3), { ...VALID_CLASS, ...changes })).toEqual([expected]);
  });
});

it('rejects an event name of 81 characters', () => {
  expect(getMessages(eventNameSchema, 'x'.repeat(81))).toEqual(['Use at most 80 characters.']);
});

it('appends .html to an upload file name', () => {
  expect(uploadFileNameSchema.parse('spring cup')).toBe('spring cup.html');
});

it.each(['../results.html', 'a"b.html', '.html'])('rejects the upload file name %j', (fileName) => {
  expect(uploadFileNameSchema.safeParse(fileName).success).toBe(false);
});

describe('the start time', () => {
  const [race] = buildClasses({
    competitors: ['A'],
    races: [{ finishOrder: ['A'], startAt: new Date(2026, 4, 3, 0, 5).getTime(), durationSec: 1500 }],
  }).races;
  const schema = createStartTimeSchema(race, Infinity);

  it.each(['0:10', '00.10.00', '0010'])('reads %j', (text) => {
    expect(schema.parse(text)).toBe(new Date(2026, 4, 3, 0, 10).getTime());
  });

  it('falls on the previous day across midnight', () => {
    expect(schema.parse('23:55')).toBe(new Date(2026, 4, 2, 23, 55).getTime());
  });

  it('cannot follow the first finish', () => {
    expect(getMessages(schema, '00:31')).toEqual(['Enter a time before the first finish, 00:30:00.']);
  });
});
