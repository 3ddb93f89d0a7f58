import type { ChangeContext, Competitor, Race, Regatta } from '@/types';
import { MAX_NAME_LENGTH } from '@/types/limits';

import { createRace } from '../regatta/races';

type MapId = (id: string) => string;
type ClassEntry = Competitor['formerEntries'][number];

const COPY_SUFFIX = ' (copy)';

function mapEntryIds({ classId, divisionId, sailId }: ClassEntry, mapId: MapId): ClassEntry {
  return { classId: mapId(classId), divisionId: divisionId && mapId(divisionId), sailId };
}

function mapRaceIds(race: Race, mapId: MapId): Race {
  const { id, classId } = createRace({ classId: mapId(race.classId), number: race.number }, race.attempt);
  return {
    ...race,
    id,
    classId,
    finishes: race.finishes.map((finish) => ({
      ...finish,
      id: mapId(finish.id),
      competitorId: finish.competitorId && mapId(finish.competitorId),
    })),
    adjustments: race.adjustments.map((adjustment) => ({
      ...adjustment,
      id: mapId(adjustment.id),
      competitorId: mapId(adjustment.competitorId),
    })),
    closure: race.closure && { ...race.closure, entrantIds: race.closure.entrantIds.map(mapId) },
  };
}

/** Returns an independent copy: every ID is new, the name is marked, and the publish token is left out. */
export function copyRegatta({ event, races }: Regatta, newEventId: string, context: ChangeContext): Regatta {
  const newIdsByOldId = new Map<string, string>();
  const mapId: MapId = (oldId) => {
    const newId = newIdsByOldId.get(oldId) ?? context.createId();
    newIdsByOldId.set(oldId, newId);
    return newId;
  };
  return {
    event: {
      ...event,
      id: newEventId,
      name: event.name.length + COPY_SUFFIX.length <= MAX_NAME_LENGTH ? event.name + COPY_SUFFIX : event.name,
      createdAt: context.now,
      updatedAt: context.now,
      publishToken: null,
      classes: event.classes.map((boatClass) => ({ ...boatClass, id: mapId(boatClass.id) })),
      divisions: event.divisions.map(({ id, classId, name }) => ({ id: mapId(id), classId: mapId(classId), name })),
      competitors: event.competitors.map((competitor) => ({
        ...competitor,
        ...mapEntryIds(competitor, mapId),
        id: mapId(competitor.id),
        formerEntries: competitor.formerEntries.map((entry) => mapEntryIds(entry, mapId)),
      })),
    },
    races: races.map((race) => mapRaceIds(race, mapId)),
  };
}

/** Returns the classes and competitors alone, as before the first race. */
export function omitRaces({ event }: Regatta): Regatta {
  const competitors = event.competitors.map((competitor) => ({ ...competitor, formerEntries: [] }));
  return { event: { ...event, competitors }, races: [] };
}
