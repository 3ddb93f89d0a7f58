import { getEntries } from '@/core/regatta/entries';
import { updateRace } from '@/core/regatta/races';
import type { ChangeContext, Race, RaceRef } from '@/types';

import { getRegatta, type RegattaTransition } from '../regattas';
import type { Runtime } from '../runtime';
import { applyUndoableChange } from '../undoHistory';

/** The race that an action applies to. */
export interface RaceTarget extends RaceRef {
  runtime: Runtime;
  eventId: string;
}

export function applyRegisterAction(target: RaceTarget, description: string, transition: RegattaTransition): boolean {
  const { runtime, eventId, classId, number } = target;
  return applyUndoableChange(runtime, eventId, { classId, number }, description, transition);
}

/** As applyRegisterAction, for a transition that needs only the race. */
export function applyRaceAction(
  target: RaceTarget,
  description: string,
  transition: (race: Race, context: ChangeContext) => Race,
): boolean {
  return applyRegisterAction(target, description, (regatta, context) =>
    updateRace(regatta, target, (race) => transition(race, context)),
  );
}

/** Returns a boat's name for an undo description. */
export function describeBoat({ runtime, eventId, classId }: RaceTarget, competitorId: string | null): string {
  const entries = getEntries(getRegatta(runtime, eventId).event, classId);
  return entries.find((entry) => entry.competitorId === competitorId)?.sailId ?? 'an unidentified boat';
}
