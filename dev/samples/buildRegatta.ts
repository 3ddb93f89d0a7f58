import { addAdjustments } from '@/core/regatta/adjustments';
import { type ClassInput, DEFAULT_CLASS_OPTIONS, putClass, putDivision } from '@/core/regatta/classes';
import { addCompetitors } from '@/core/regatta/competitors';
import { createRegatta } from '@/core/regatta/events';
import { getNextSequenceNumber } from '@/core/regatta/finishes';
import { abandonRace, closeRace } from '@/core/regatta/raceLifecycle';
import { createRace, putRace, updateRace } from '@/core/regatta/races';
import type { AdjustmentInput, ChangeContext, Finish, Regatta } from '@/types';

interface AdjustmentDescription extends Omit<AdjustmentInput, 'competitorId' | 'reason' | 'pointsTenths'> {
  sailId: string;
  points?: number;
  reason?: string;
}

export interface RaceDescription {
  /** Sail IDs in finishing order. An inner array is a dead heat, and '?' is an unidentified boat. */
  finishOrder: (string | string[])[];
  adjustments?: AdjustmentDescription[];
  /** A race with a finish is closed unless this is true. */
  isOpen?: boolean;
  abandoned?: boolean;
  /** With a start time, the first boat finishes after `durationSec` and the others follow at short intervals. */
  startAt?: number;
  durationSec?: number;
}

export interface CompetitorDescription {
  sailId: string;
  name?: string;
  divisionName?: string;
}

export interface ClassDescription extends Partial<ClassInput> {
  /** A string is a sail ID; that competitor is named "Helm <sail ID>". */
  competitors: (string | CompetitorDescription)[];
  /** An array is the finishing order of a closed race. */
  races?: (string[] | RaceDescription)[];
}

export interface RegattaDescription {
  id?: string;
  name?: string;
  timerEnabled?: boolean;
  updatedAt?: number;
  classes: ClassDescription[];
}

const DEFAULT_TIME = Date.UTC(2026, 4, 2, 9);
const FINISH_INTERVAL_MS = 13_000;

/** Returns a fixed UUID for each `eventNumber`. buildRegatta uses the first by default. */
export function getEventId(eventNumber = 1): string {
  return `00000000-0000-4000-8000-${String(eventNumber).padStart(12, '0')}`;
}

/** Returns the ID that buildRegatta gives the class at `classIndex`. */
export function getClassId(classIndex = 0): string {
  return `class${classIndex + 1}`;
}

/** Returns the ID that buildRegatta gives a competitor. */
export function getCompetitorId(sailId: string, classIndex = 0): string {
  return `c${classIndex + 1}-${sailId.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(36)}`)}`;
}

function addRace(
  regatta: Regatta,
  classIndex: number,
  number: number,
  description: RaceDescription,
  context: ChangeContext,
): Regatta {
  const { finishOrder, adjustments = [], startAt = null, durationSec = 2400 } = description;
  const raceRef = { classId: getClassId(classIndex), number };
  const firstSequenceNumber = getNextSequenceNumber(regatta.races);
  const finishes = finishOrder
    .flatMap((group) => [group].flat().map((sailId, index) => ({ sailId, isTiedWithPrevious: index > 0 })))
    .map(({ sailId, isTiedWithPrevious }, index): Finish => ({
      id: context.createId(),
      competitorId: sailId === '?' ? null : getCompetitorId(sailId, classIndex),
      finishedAt: startAt === null ? null : startAt + durationSec * 1000 + index * FINISH_INTERVAL_MS,
      sequenceNumber: firstSequenceNumber + index,
      isTiedWithPrevious,
    }));
  const adjustmentInputs = adjustments.map(({ sailId, points, reason = 'Protest decision', ...options }) => ({
    ...options,
    ...(typeof points === 'number' && { pointsTenths: Math.round(points * 10) }),
    competitorId: getCompetitorId(sailId, classIndex),
    reason,
  }));
  const state = finishes.length > 0 || startAt !== null ? 'running' : 'notStarted';
  const race = addAdjustments(
    { ...createRace(raceRef), state, startAt, finishes, updatedAt: context.now },
    adjustmentInputs,
    context,
  );

  const withRace = putRace(regatta, race);
  if (description.abandoned) return updateRace(withRace, raceRef, abandonRace);
  return description.isOpen ? withRace : closeRace(withRace, raceRef, [], context);
}

function addClass(
  regatta: Regatta,
  classIndex: number,
  description: ClassDescription,
  context: ChangeContext,
): Regatta {
  const { competitors: competitorDescriptions, races = [], ...options } = description;
  const classId = getClassId(classIndex);
  const descriptions = competitorDescriptions.map((item) => (typeof item === 'string' ? { sailId: item } : item));
  const divisions = [...new Set(descriptions.flatMap(({ divisionName }) => divisionName ?? []))].map((name, index) => ({
    id: `${classId}-division${index + 1}`,
    classId,
    name,
  }));
  const competitors = descriptions.map(({ sailId, name = `Helm ${sailId}`, divisionName }) => ({
    id: getCompetitorId(sailId, classIndex),
    classId,
    divisionId: divisions.find((division) => division.name === divisionName)?.id ?? null,
    sailId,
    name,
    createdAt: context.now,
    formerEntries: [],
  }));
  const maxRaces = Math.max(DEFAULT_CLASS_OPTIONS.maxRaces, races.length);

  let result = putClass(regatta, { id: classId, name: 'ILCA 6', ...DEFAULT_CLASS_OPTIONS, maxRaces, ...options });
  result = addCompetitors(divisions.reduce(putDivision, result), competitors);
  races.forEach((race, index) => {
    result = addRace(result, classIndex, index + 1, Array.isArray(race) ? { finishOrder: race } : race, context);
  });
  return result;
}

/** Builds a regatta from a compact description, for tests, benchmarks and sample events. */
export function buildRegatta(description: RegattaDescription): Regatta {
  const { id = getEventId(), name = 'Spring Cup', timerEnabled = true, updatedAt = DEFAULT_TIME } = description;
  let idCount = 0;
  const context = { now: updatedAt, createId: () => `record${(idCount += 1)}` };
  const emptyRegatta = createRegatta(id, { name, timerEnabled, uploadFileName: 'results.html' }, updatedAt);
  return description.classes.reduce((regatta, item, index) => addClass(regatta, index, item, context), emptyRegatta);
}
