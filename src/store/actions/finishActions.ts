import { addCompetitors, type CompetitorInput, createCompetitor } from '@/core/regatta/competitors';
import * as finishes from '@/core/regatta/finishes';
import * as finishOrder from '@/core/regatta/finishOrder';
import { getRace } from '@/core/regatta/races';
import * as unidentified from '@/core/regatta/unidentifiedFinishes';
import type { Finish, ScoreRef } from '@/types';
import { getById } from '@/utils/collections';
import { formatOrdinal } from '@/utils/text';

import { getRegatta } from '../regattas';
import { applyRaceAction, applyRegisterAction, describeBoat, type RaceTarget } from './raceTarget';

export function recordFinish(target: RaceTarget, finisher: finishes.Finisher): void {
  const place = getRace(getRegatta(target.runtime, target.eventId).races, target).finishes.length + 1;
  const description = `${formatOrdinal(place)} place for ${describeBoat(target, finisher.competitorId)}`;
  const isRecorded = applyRegisterAction(target, description, (regatta, context) =>
    finishes.recordFinish(regatta, target, finisher, context),
  );
  if (isRecorded) target.runtime.services.device.vibrate('finish');
}

export function removeFinish(target: RaceTarget, finish: Finish): void {
  const description = `removing the place of ${describeBoat(target, finish.competitorId)}`;
  const isRemoved = applyRaceAction(target, description, (race) => finishOrder.removeFinish(race, finish.id));
  if (isRemoved) target.runtime.services.device.vibrate('correction');
}

export function insertMissedFinish(target: RaceTarget, competitorId: string, index: number): void {
  applyRaceAction(target, `inserting ${describeBoat(target, competitorId)}`, (race, context) =>
    finishes.insertMissedFinish(race, competitorId, index, context),
  );
}

export function moveFinish(target: RaceTarget, finish: Finish, index: number): void {
  const description = `moving ${describeBoat(target, finish.competitorId)}`;
  applyRaceAction(target, description, (race) => finishOrder.moveFinish(race, finish.id, index));
}

export function toggleDeadHeat(target: RaceTarget, finish: Finish): void {
  const isTied = !finish.isTiedWithPrevious;
  const description = `${isTied ? 'marking' : 'clearing'} the dead heat of ${describeBoat(target, finish.competitorId)}`;
  applyRaceAction(target, description, (race) => finishOrder.setDeadHeat(race, finish.id, isTied));
}

export function identifyFinish(target: RaceTarget, finish: Finish, identity: ScoreRef): void {
  const sailId = describeBoat({ ...target, classId: identity.classId }, identity.competitorId);
  applyRegisterAction(target, `identifying ${sailId}`, (regatta) =>
    unidentified.identifyFinish(regatta, target, finish.id, identity),
  );
}

export function identifyAsNewCompetitor(target: RaceTarget, finish: Finish, input: CompetitorInput): void {
  applyRegisterAction(target, `entering ${input.sailId}`, (regatta, context) => {
    const { event, races } = regatta;
    const competitor = createCompetitor(input, context);
    const withCompetitor = addCompetitors(regatta, [competitor]);
    const race = unidentified
      .listRacesAtCrossing(races, getRace(races, target), finish.id, getById(event.classes, input.classId))
      .at(0);
    if (!race) return withCompetitor;
    return unidentified.identifyFinish(withCompetitor, target, finish.id, {
      classId: race.classId,
      number: race.number,
      competitorId: competitor.id,
    });
  });
}
