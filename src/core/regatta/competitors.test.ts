import { deleteClass, deleteDivision } from './classes';
import { addCompetitors, createCompetitor, deleteCompetitor, updateCompetitor } from './competitors';
import { recordFinish } from './finishes';
import { closeRace } from './raceLifecycle';
import { getClassId, getCompetitorId } from '../../../dev/samples/buildRegatta';
import { buildClasses, createContext, getRaceRef, getScoresBySailId } from '../../../dev/testing/coreSupport';

const getInput = (sailId, classIndex) => ({ sailId, name: sailId, classId: getClassId(classIndex), divisionId: null });
const moveBoat = (regatta, sailId, classIndex) =>
  updateCompetitor(regatta, getCompetitorId(sailId), getInput(sailId, classIndex));
const finishBoat = (regatta, number, sailId) =>
  recordFinish(regatta, getRaceRef(number), { competitorId: getCompetitorId(sailId) }, createContext());
const sailRace = (regatta, number, sailId) =>
  closeRace(finishBoat(regatta, number, sailId), getRaceRef(number), [], createContext());

describe('a late entry', () => {
  const lateEntry = { ...createCompetitor(getInput('L', 0), createContext()), id: getCompetitorId('L') };
  const regatta = addCompetitors(
    buildClasses({ competitors: [...'AB'], races: [['A'], { finishOrder: ['A'], isOpen: true }] }),
    [lateEntry],
  );

  it('scores DNC in closed races only', () => {
    expect(getScoresBySailId(regatta).L).toBe('4DNC 4DNF');
  });

  it('raises earlier DNF scores', () => {
    expect(getScoresBySailId(regatta).B).toBe('4DNF 4DNF');
  });

  it('has her DNC replaced by a finish entered later', () => {
    expect(getScoresBySailId(finishBoat(regatta, 1, 'L')).L).toBe('2 4DNF');
  });
});

describe('a class move', () => {
  const regatta = buildClasses(
    { competitors: [...'ABC'], races: [[...'AB']] },
    { name: 'ILCA 4', competitors: ['X'], races: [['X']] },
  );

  it('keeps her row in the old class, with DNC in later races', () => {
    expect(getScoresBySailId(sailRace(moveBoat(regatta, 'A', 1), 2, 'B'))).toEqual({
      A: '1 4DNC',
      B: '2 1',
      C: '4DNF 4DNF',
    });
  });

  it('makes her a late entry in the new class', () => {
    expect(getScoresBySailId(moveBoat(regatta, 'A', 1), 1)).toEqual({ X: '1', A: '3DNC' });
  });

  it('leaves no row for a competitor without results', () => {
    expect(getScoresBySailId(moveBoat(regatta, 'C', 1))).toEqual({ A: '1', B: '2' });
  });

  it('resumes her row when she moves back', () => {
    const afterReturn = moveBoat(sailRace(moveBoat(regatta, 'A', 1), 2, 'B'), 'A', 0);

    expect(getScoresBySailId(sailRace(afterReturn, 3, 'B')).A).toBe('1 4DNC 4DNF');
  });

  it('changes no score in the old class when the new class is deleted', () => {
    expect(getScoresBySailId(deleteClass(moveBoat(regatta, 'A', 1), getClassId(1)))).toEqual({
      A: '1',
      B: '2',
      C: '4DNF',
    });
  });
});

it('moves the boats behind a deleted competitor up', () => {
  const regatta = buildClasses({ competitors: [...'ABC'], races: [[...'ABC']] });

  expect(getScoresBySailId(deleteCompetitor(regatta, getCompetitorId('A')))).toEqual({ B: '1', C: '2' });
});

it('keeps the competitors of a deleted division in the class', () => {
  const regatta = buildClasses({ competitors: [{ sailId: 'A', divisionName: 'Youth' }] });

  expect(deleteDivision(regatta, regatta.event.divisions[0].id).event.competitors).toMatchObject([
    { sailId: 'A', divisionId: null },
  ]);
});
