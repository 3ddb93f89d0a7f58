import { MAX_COMPETITORS_PER_EVENT } from '@/types/limits';

import { hasText } from './cells';
import type { EntryTable, ImportProblem } from './entryTable';

const MAX_FILE_MEGABYTES = 10;

/** Parsing stops at this many rows. It leaves room for titles, footers and flagged rows in a full event's list. */
export const ROW_COUNT_LIMIT = 2 * MAX_COMPETITORS_PER_EVENT;
/** Later columns are neither examined nor offered for mapping. */
export const MAX_COLUMN_COUNT = 256;
/** The number of leading rows from which the delimiter, the header and the column types are detected. */
export const SAMPLE_ROW_COUNT = 50;

function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function findFileSizeProblem(byteCount: number): ImportProblem | null {
  if (byteCount <= MAX_FILE_MEGABYTES * 1024 * 1024) return null;
  return {
    kind: 'tooLarge',
    message: `This list is larger than ${MAX_FILE_MEGABYTES} MB. Save only the competitors as a CSV file and import that.`,
  };
}

export function findTableSizeProblem({ rows, mapping }: EntryTable): ImportProblem | null {
  if (rows.length <= MAX_COMPETITORS_PER_EVENT) return null;
  const requiredIndexes = [mapping.sailId, mapping.name].filter((index) => index !== null);
  const competitorRows = rows.filter((row) => !row.flag && requiredIndexes.every((index) => hasText(row.cells[index])));
  if (rows.length < ROW_COUNT_LIMIT && competitorRows.length <= MAX_COMPETITORS_PER_EVENT) return null;
  return {
    kind: 'tooLarge',
    message: `This list has more than ${formatNumber(MAX_COMPETITORS_PER_EVENT)} competitors, the most that one event can hold. Split it between events.`,
  };
}

export function findEventSizeProblem(competitorCount: number): ImportProblem | null {
  if (competitorCount <= MAX_COMPETITORS_PER_EVENT) return null;
  return {
    kind: 'tooLarge',
    message: `This import would bring the event to ${formatNumber(competitorCount)} competitors, and it can hold ${formatNumber(MAX_COMPETITORS_PER_EVENT)}. Shorten the list or import it into a new event.`,
  };
}
