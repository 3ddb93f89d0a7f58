import { normalizeSailId } from '@/core/regatta/sailIds';
import type { Division, RegattaEvent } from '@/types';

export interface IndexedClass {
  id: string;
  name: string;
  divisionsByKey: Map<string, Division>;
  /** Normalized. Includes those of competitors who moved to another class and left results here. */
  sailIds: Set<string>;
}

/** Returns the form in which class and division names are compared. */
export function getNameKey(name: string): string {
  return name.toLowerCase();
}

export function createIndexedClass(id: string, name: string): IndexedClass {
  return { id, name, divisionsByKey: new Map(), sailIds: new Set() };
}

/** Indexes the event's classes by name key, in one pass over its competitors. */
export function indexClasses(event: RegattaEvent): Map<string, IndexedClass> {
  const classesById = new Map(event.classes.map(({ id, name }) => [id, createIndexedClass(id, name)]));
  for (const division of event.divisions) {
    classesById.get(division.classId)?.divisionsByKey.set(getNameKey(division.name), division);
  }
  for (const { classId, sailId } of event.competitors.flatMap((competitor) => [
    competitor,
    ...competitor.formerEntries,
  ])) {
    classesById.get(classId)?.sailIds.add(normalizeSailId(sailId));
  }
  return new Map([...classesById.values()].map((indexedClass) => [getNameKey(indexedClass.name), indexedClass]));
}

/** Returns the value under the key of `name`, which is created and stored when absent. */
export function getOrCreateByName<Value>(
  valuesByKey: Map<string, Value>,
  name: string,
  createValue: () => Value,
): Value {
  const key = getNameKey(name);
  const value = valuesByKey.get(key) ?? createValue();
  valuesByKey.set(key, value);
  return value;
}
