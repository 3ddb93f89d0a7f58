import { DEFAULT_CLASS_OPTIONS } from '@/core/regatta/classes';
import { addCompetitors, createCompetitor } from '@/core/regatta/competitors';
import { updateEvent } from '@/core/regatta/events';
import { normalizeSailId } from '@/core/regatta/sailIds';
import type { ChangeContext, Competitor, Division, Regatta } from '@/types';

import { createIndexedClass, getOrCreateByName, indexClasses, type IndexedClass } from './classIndex';
import type { ImportPreview, PreviewRow } from './importPreview';

/**
 * Adds the ready rows of `preview` with their new classes and divisions. Throws, and so adds nothing, when a ready row
 * has no class, when its sail ID was entered after `preview` was built, or when the event would be too large.
 */
export function applyImport(regatta: Regatta, preview: ImportPreview, context: ChangeContext): Regatta {
  const classesByKey = indexClasses(regatta.event);
  const classes = [...regatta.event.classes];
  const divisions = [...regatta.event.divisions];

  const resolveClass = (name: string): IndexedClass =>
    getOrCreateByName(classesByKey, name, () => {
      const id = context.createId();
      classes.push({ id, name, ...DEFAULT_CLASS_OPTIONS });
      return createIndexedClass(id, name);
    });

  const resolveDivision = (boatClass: IndexedClass, name: string): Division =>
    getOrCreateByName(boatClass.divisionsByKey, name, () => {
      const division = { id: context.createId(), classId: boatClass.id, name };
      divisions.push(division);
      return division;
    });

  const convertRow = ({ rowNumber, sailId, name, className, divisionName }: PreviewRow): Competitor => {
    if (className === null)
      throw new Error(`row ${rowNumber} has no className; pass a fallbackClassName to the preview`);
    const boatClass = resolveClass(className);
    if (boatClass.sailIds.has(normalizeSailId(sailId))) {
      throw new Error(`stale preview: sailId ${sailId} of row ${rowNumber} already exists in class ${boatClass.id}`);
    }
    const divisionId = divisionName === null ? null : resolveDivision(boatClass, divisionName).id;
    return createCompetitor({ sailId, name, classId: boatClass.id, divisionId }, context);
  };

  const competitors = preview.rows.filter((row) => row.flag === null).map(convertRow);
  return competitors.length === 0 ? regatta : addCompetitors(updateEvent(regatta, { classes, divisions }), competitors);
}
