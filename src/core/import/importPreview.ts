import { normalizeSailId } from '@/core/regatta/sailIds';
import type { RegattaEvent } from '@/types';

import { cleanCell } from './cells';
import { getNameKey, getOrCreateByName, indexClasses, type IndexedClass } from './classIndex';
import type { ColumnMapping, EntryTable, ImportProblem } from './entryTable';
import { findEventSizeProblem } from './importLimits';
import { findSourceFlag, findValueFlag, readRowValues, type RowValues } from './rowValues';

export interface PreviewRow extends RowValues {
  rowNumber: number;
  /** Why the row is left out, worded to follow "Row 8: ". Null when the row is ready. */
  flag: string | null;
}

interface NewDivision {
  /** Null while its rows have no class. */
  className: string | null;
  name: string;
}

export interface ImportPreview {
  /** In source order. A class or division is spelled as in the event, or else as in its first ready row. */
  rows: PreviewRow[];
  readyCount: number;
  flaggedCount: number;
  newClassNames: string[];
  newDivisions: NewDivision[];
  /** The number of ready rows without a class of their own, whether or not a fallback class is given. */
  classlessCount: number;
  /** Set when the ready rows do not fit in the event. */
  problem: ImportProblem | null;
}

/** The ready rows of one class, or those without a class. */
interface RowGroup {
  className: string | null;
  rowNumbersBySailId: Map<string, number>;
  newDivisionsByKey: Map<string, NewDivision>;
}

function findDuplicateFlag(normalizedSailId: string, existingClass?: IndexedClass, group?: RowGroup): string | null {
  if (existingClass?.sailIds.has(normalizedSailId)) return `already entered in ${existingClass.name}`;
  const firstRowNumber = group?.rowNumbersBySailId.get(normalizedSailId);
  return firstRowNumber === undefined ? null : `same sail ID as row ${firstRowNumber}`;
}

/** Returns the established spelling of the division `name`, and adds it to `group` when it is new. */
function registerDivision(name: string, group: RowGroup, existingClass?: IndexedClass): string {
  const division =
    existingClass?.divisionsByKey.get(getNameKey(name)) ??
    getOrCreateByName(group.newDivisionsByKey, name, () => ({ className: group.className, name }));
  return division.name;
}

/** Works out what importing `table` into `event` would do. Rows without a class get `fallbackClassName`. */
export function buildImportPreview(
  table: EntryTable,
  mapping: ColumnMapping,
  event: RegattaEvent,
  fallbackClassName: string | null,
): ImportPreview {
  const existingClassesByKey = indexClasses(event);
  const groupsByKey = new Map<string, RowGroup>();
  const defaultClassName = cleanCell(fallbackClassName ?? '') || null;
  const rows: PreviewRow[] = [];
  let readyCount = 0;
  let classlessCount = 0;

  for (const tableRow of table.rows) {
    const { rowNumber } = tableRow;
    const { sailId, name, className: ownClassName, divisionName } = readRowValues(tableRow, mapping);
    const classKey = getNameKey(ownClassName ?? defaultClassName ?? '');
    const existingClass = existingClassesByKey.get(classKey);
    const existingGroup = groupsByKey.get(classKey);
    const className = existingClass?.name ?? existingGroup?.className ?? ownClassName ?? defaultClassName;
    const normalizedSailId = normalizeSailId(sailId);

    const row: PreviewRow = { rowNumber, sailId, name, className, divisionName, flag: null };
    row.flag =
      findSourceFlag(tableRow, mapping) ??
      findValueFlag(row) ??
      findDuplicateFlag(normalizedSailId, existingClass, existingGroup);
    rows.push(row);
    if (row.flag !== null) continue;

    const group = existingGroup ?? { className, rowNumbersBySailId: new Map(), newDivisionsByKey: new Map() };
    groupsByKey.set(classKey, group);
    group.rowNumbersBySailId.set(normalizedSailId, rowNumber);
    if (divisionName !== null) row.divisionName = registerDivision(divisionName, group, existingClass);
    readyCount += 1;
    if (ownClassName === null) classlessCount += 1;
  }

  return {
    rows,
    readyCount,
    flaggedCount: rows.length - readyCount,
    newClassNames: [...groupsByKey].flatMap(([key, { className }]) =>
      existingClassesByKey.has(key) ? [] : (className ?? []),
    ),
    newDivisions: [...groupsByKey.values()].flatMap((group) => [...group.newDivisionsByKey.values()]),
    classlessCount,
    problem: findEventSizeProblem(event.competitors.length + readyCount),
  };
}
