import { randomUUID } from 'node:crypto';

import { getEntries } from '@/core/regatta/entries';
import { listFinishers } from '@/core/regatta/finisherList';
import { getRace } from '@/core/regatta/races';
import { formatRacePoints } from '@/core/scoring/points';
import { scoreSeries } from '@/core/scoring/scoreSeries';
import type { ChangeContext, RaceRef, Regatta, Standings } from '@/types';

import { buildRegatta, type ClassDescription, getClassId } from '../samples/buildRegatta';

export function createContext(now = 0): ChangeContext {
  return { now, createId: randomUUID };
}

export function getRaceRef(number = 1, classIndex = 0): RaceRef {
  return { classId: getClassId(classIndex), number };
}

export function buildClasses(...classes: ClassDescription[]): Regatta {
  return buildRegatta({ classes });
}

export function scoreClass(description: ClassDescription): Standings {
  return scoreSeries(buildClasses(description), getClassId());
}

/** Returns each competitor's race scores as a table shows them: { A: '1 (4)DSQ' }. */
export function getScoresBySailId(regatta: Regatta, classIndex = 0): Record<string, string> {
  const { rows } = scoreSeries(regatta, regatta.event.classes[classIndex].id);
  return Object.fromEntries(
    rows.map(({ entry, raceScores, discarded }) => [
      entry.sailId,
      raceScores
        .map((score, index) => formatRacePoints(score.pointsTenths, discarded[index]) + score.codes.join('+'))
        .join(' '),
    ]),
  );
}

/** Returns a race's recorded order as ['1 A', '2 B']. */
export function getFinishOrder({ event, races }: Regatta, raceRef = getRaceRef()): string[] {
  return listFinishers(getRace(races, raceRef), getEntries(event, raceRef.classId)).map(
    ({ place, sailId }) => `${place} ${sailId}`,
  );
}
