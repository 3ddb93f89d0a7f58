import { getEntries } from '@/core/regatta/entries';
import { canStartRace } from '@/core/regatta/raceLifecycle';
import { getRace } from '@/core/regatta/races';
import * as adjustmentActions from '@/store/actions/adjustmentActions';
import * as finishActions from '@/store/actions/finishActions';
import * as raceActions from '@/store/actions/raceActions';
import * as setupActions from '@/store/actions/setupActions';
import { getRegatta, putRegatta } from '@/store/regattas';
import type { Runtime } from '@/store/runtime';
import { undoLastAction } from '@/store/undoHistory';
import type { Regatta } from '@/types';

/** Performs one action that the screens would offer, chosen by `getRandom`. A restore brings back `backup`. */
export function performRandomAction(runtime: Runtime, backup: Regatta, getRandom: () => number): void {
  const pickItem = <Item>(items: readonly Item[]): Item | undefined => items[Math.floor(getRandom() * items.length)];
  const eventId = backup.event.id;
  const { event, races } = getRegatta(runtime, eventId);
  const classId = pickItem(event.classes)?.id;
  if (!classId) return putRegatta(runtime, backup);

  const target = { runtime, eventId, classId, number: pickItem([1, 1, 2]) ?? 1 };
  const race = getRace(races, target);
  const isEditable = !race.isAbandoned;
  const competitorId = pickItem(getEntries(event, classId))?.competitorId;
  const competitor = pickItem(event.competitors);
  const finish = isEditable && pickItem(race.finishes);
  const unidentified = isEditable && race.finishes.find((candidate) => candidate.competitorId === null);
  const adjustment = pickItem(race.adjustments);
  const newEntry = {
    classId: pickItem(event.classes)?.id ?? classId,
    divisionId: null,
    name: 'New',
    sailId: String(getRandom()),
  };
  const finishBoat = competitorId && (() => finishActions.recordFinish(target, { competitorId }));

  const actions = [
    ...[finishBoat, finishBoat, finishBoat, finishBoat],
    () => finishActions.recordFinish(target, { competitorId: null }),
    finish && (() => finishActions.removeFinish(target, finish)),
    finish && (() => finishActions.moveFinish(target, finish, 1)),
    finish && (() => finishActions.toggleDeadHeat(target, finish)),
    competitorId && (() => finishActions.insertMissedFinish(target, competitorId, 0)),
    unidentified &&
      competitor &&
      (() =>
        finishActions.identifyFinish(target, unidentified, {
          ...target,
          classId: competitor.classId,
          competitorId: competitor.id,
        })),
    unidentified && (() => finishActions.identifyAsNewCompetitor(target, unidentified, newEntry)),
    competitorId && (() => adjustmentActions.recordLineCode(target, competitorId, 'BFD')),
    competitorId && (() => adjustmentActions.saveAdjustment(target, { competitorId, code: 'DSQ', reason: 'Protest' })),
    adjustment && (() => adjustmentActions.removeAdjustment(target, adjustment.id)),
    canStartRace(race) && (() => raceActions.startRace(target)),
    () => raceActions.recallStart(target),
    () => raceActions.closeRace(target, competitorId ? [competitorId] : []),
    isEditable ? () => raceActions.abandonRace(target) : () => raceActions.resailRace(target),
    () => raceActions.reinstateRace(target),
    () => undoLastAction(runtime, eventId),
    () => undoLastAction(runtime, eventId),
    () => undoLastAction(runtime, eventId),
    () => setupActions.addCompetitor(runtime, eventId, newEntry),
    competitor && (() => setupActions.updateCompetitor(runtime, eventId, competitor.id, newEntry)),
    competitor && getRandom() < 0.5 && (() => setupActions.deleteCompetitor(runtime, eventId, competitor.id)),
    getRandom() < 0.1 && (() => setupActions.deleteClass(runtime, eventId, classId)),
    getRandom() < 0.2 && (() => putRegatta(runtime, backup)),
  ];
  pickItem(actions.filter((action) => typeof action === 'function'))?.();
}
