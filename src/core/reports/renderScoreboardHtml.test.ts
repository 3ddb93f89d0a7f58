import { renderScoreboardHtml } from './renderScoreboardHtml';
import { buildRegatta } from '../../../dev/samples/buildRegatta';
import { buildClasses } from '../../../dev/testing/coreSupport';

const OPTIONS = {
  clubName: 'Estuary SC',
  isFinal: false,
  now: new Date(2026, 4, 2, 13, 34).getTime(),
  medium: 'screen',
};
const RUNNING_RACE = { finishOrder: ['B'], isOpen: true };

function renderVisibleText(classDescription, options = {}) {
  const html = renderScoreboardHtml(buildClasses({ competitors: [...'AB'], ...classDescription }), {
    ...OPTIONS,
    ...options,
  });
  return html
    .split('<body>')[1]
    .replace(/( ?<[^>]+> ?)+/g, ' ')
    .trim();
}

it('heads the page with the event, club, status and zoned time', () => {
  expect(renderVisibleText({})).toMatch(
    /^Spring Cup Estuary SC Provisional Results as of 2 May 2026, 13:34 \(UTC[+-]\d\d:\d\d\)/,
  );
});

it('shows discards, codes, total and net', () => {
  expect(renderVisibleText({ deductions: 1, races: [[...'AB'], ['A']] })).toContain('2 B Helm B 2 (3) DNF 5 2');
});

it('has a table for each division', () => {
  const competitors = ['A', { sailId: 'B', divisionName: 'Youth' }];

  expect(renderVisibleText({ competitors, races: [[...'AB']] })).toContain(
    'Youth Rank Sail ID Name R1 Total Net 1 B Helm B 2 2 2',
  );
});

it('explains a tie once', () => {
  expect(
    renderVisibleText({ races: [[...'AB'], [...'BA']] }).match(/Tie on 3 points, broken by rule A8\.2/g),
  ).toHaveLength(1);
});

it('ends with a key to the codes that it uses', () => {
  expect(renderVisibleText({ races: [['A']] })).toMatch(/Scoring codes DNF Did not finish$/);
});

it('lists the times of each race', () => {
  const race = { finishOrder: ['A'], startAt: new Date(2026, 4, 2, 11).getTime(), durationSec: 3725 };

  expect(renderVisibleText({ races: [race] })).toContain('R1 Finished 2 May, 11:00:00 12:02:05 1:02:05');
});

it('states the rules that are not the default', () => {
  expect(renderVisibleText({ deductions: 2, discardThresholds: [4, 8], tieBreakRule: 'appendixB' })).toContain(
    '1 score is discarded from 4 races and 2 from 8; ties are broken on discarded scores first (rule B8).',
  );
});

it('keeps adjustment reasons out', () => {
  const race = { finishOrder: ['A'], adjustments: [{ sailId: 'A', code: 'DSQ', reason: 'Misconduct' }] };

  expect(renderVisibleText({ races: [race] })).not.toContain('Misconduct');
});

it('lists the finishers of a running race', () => {
  expect(renderVisibleText({ races: [RUNNING_RACE] })).toContain(
    'Race 1: still racing Place Sail ID Name 1 B Helm B Races',
  );
});

it('shows no DNF for a boat that is still racing', () => {
  expect(renderVisibleText({ races: [[...'AB'], RUNNING_RACE] })).not.toContain('DNF');
});

it.each([
  ['Final', [...'AB']],
  ['Provisional', RUNNING_RACE],
])('says %s when marked final with the race %j', (expected, race) => {
  expect(renderVisibleText({ races: [race] }, { isFinal: true })).toContain(`SC ${expected} Results`);
});

it('escapes every text that a user enters', () => {
  const text = '<b>=1+1</b>';
  const competitors = [{ sailId: text, name: text, divisionName: text }, 'B'];
  const regatta = buildRegatta({
    name: text,
    classes: [{ name: text, competitors, races: [[text, 'B'], ['B', text], { finishOrder: [text], isOpen: true }] }],
  });

  expect(renderScoreboardHtml(regatta, { ...OPTIONS, clubName: text })).not.toContain('<b>');
});

it('splits 40 races into four tables on paper', () => {
  const text = renderVisibleText({ races: Array(40).fill(['A']) }, { medium: 'paper' });

  expect(text.match(/R\d+(?= Total)/g)).toEqual(['R10', 'R20', 'R30', 'R40']);
});
