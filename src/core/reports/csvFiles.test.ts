import { renderResultsFile, renderStatusFile } from './csvFiles';
import { buildClasses } from '../../../dev/testing/coreSupport';

const splitLines = (csv) => csv.trim().split('\r\n');

it('writes a row for each competitor in each closed race', () => {
  const races = [
    { finishOrder: [...'AB'], adjustments: [{ sailId: 'A', code: 'OCS' }] },
    { finishOrder: ['A'], isOpen: true },
  ];
  const regatta = buildClasses({
    competitors: ['A', { sailId: 'B', name: 'Tern, "Little"', divisionName: 'Youth' }],
    races,
  });

  expect(splitLines(renderResultsFile(regatta))).toEqual([
    'RaceNo,Fleet,Division,SailNo,HelmName,Place,Code,Points',
    '1,ILCA 6,Youth,B,"Tern, ""Little""",1,,1',
    '1,ILCA 6,,A,Helm A,,OCS,3',
  ]);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['x;=1+1', `"x;'=1+1"`],
  ['<b>=1+1</b>', '<b>=1+1</b>'],
])('keeps the name %j from becoming a formula', (name, expected) => {
  const regatta = buildClasses({ competitors: [{ sailId: 'A', name }], races: [['A']] });

  expect(splitLines(renderResultsFile(regatta))[1]).toBe(`1,ILCA 6,,A,${expected},1,,1`);
});

it('writes the state of every planned race, with the class as text', () => {
  const regatta = buildClasses({
    name: '=1+1',
    competitors: ['A'],
    maxRaces: 3,
    races: [['A'], { finishOrder: ['A'], abandoned: true }],
  });

  expect(splitLines(renderStatusFile(regatta))).toEqual([
    'Class,Race,State,Start,FirstFinish,Duration,DurationSec',
    "'=1+1,1,Finished,,,,",
    "'=1+1,2,Abandoned,,,,",
    "'=1+1,3,Not started,,,,",
  ]);
});
