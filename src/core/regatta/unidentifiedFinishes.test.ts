import { recordFinish } from './finishes';
import { closeRace } from './raceLifecycle';
import { getRace } from './races';
import { identifyFinish, listRacesAtCrossing } from './unidentifiedFinishes';
import { buildRegatta, getCompetitorId } from '../../../dev/samples/buildRegatta';
import { createContext, getFinishOrder, getRaceRef } from '../../../dev/testing/coreSupport';

const crossInOwnClass = (sailId) => (regatta) =>
  recordFinish(regatta, getRaceRef(), { competitorId: sailId && getCompetitorId(sailId) }, createContext());
const crossUnidentified = crossInOwnClass(null);
const crossInOtherClass =
  (sailId, number = 1) =>
  (regatta) =>
    recordFinish(regatta, getRaceRef(number, 1), { competitorId: getCompetitorId(sailId, 1) }, createContext());
const closeOtherClass = (number) => (regatta) => closeRace(regatta, getRaceRef(number, 1), [], createContext());

/** Applies `steps` with the timer off, so that only the order of recording is known. */
function applySteps(steps) {
  const initial = buildRegatta({
    timerEnabled: false,
    classes: [{ competitors: [...'AB'] }, { name: 'Optimist', competitors: [...'XYZ'] }],
  });
  const regatta = steps.reduce((current, applyStep) => applyStep(current), initial);
  const sourceRace = getRace(regatta.races, getRaceRef());
  return { regatta, sourceRace, finishId: sourceRace.finishes.find(({ competitorId }) => competitorId === null).id };
}

describe('assigning a finish to another class', () => {
  const { regatta, sourceRace, finishId } = applySteps([
    crossInOtherClass('X'),
    crossInOwnClass('A'),
    crossUnidentified,
    crossInOtherClass('Z'),
    crossInOwnClass('B'),
  ]);
  const assigned = identifyFinish(regatta, sourceRace, finishId, {
    ...getRaceRef(1, 1),
    competitorId: getCompetitorId('Y', 1),
  });

  it('places her by the crossing order', () => {
    expect(getFinishOrder(assigned, getRaceRef(1, 1))).toEqual(['1 X', '2 Y', '3 Z']);
  });

  it('closes the gap that she leaves', () => {
    expect(getFinishOrder(assigned)).toEqual(['1 A', '2 B']);
  });
});

it.each([
  ['before any boat of that class', [crossUnidentified, crossInOtherClass('X')], [1]],
  ['in a race that was closed afterwards', [crossInOtherClass('X'), crossUnidentified, closeOtherClass(1)], [1, 2]],
  ['before a later race was sailed', [crossInOtherClass('X'), crossUnidentified, crossInOtherClass('X', 2)], [1, 2]],
  ['in race 2, with race 1 left open', [crossInOtherClass('X'), crossInOtherClass('X', 2), crossUnidentified], [2, 3]],
  ['after race 1 was closed', [crossInOtherClass('X'), closeOtherClass(1), crossUnidentified], [2, 1]],
])('lists the possible races of a boat that crossed %s', (_, steps, expectedNumbers) => {
  const { regatta, sourceRace, finishId } = applySteps(steps);

  const races = listRacesAtCrossing(regatta.races, sourceRace, finishId, regatta.event.classes[1]);

  expect(races.map((race) => race.number)).toEqual(expectedNumbers);
});
