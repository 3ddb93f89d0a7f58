import { MAX_NAME_LENGTH, MAX_SAIL_ID_LENGTH } from '@/types/limits';

import { getCellText, hasDigit } from './cells';
import type { ColumnMapping, EntryRow } from './entryTable';

export interface RowValues {
  sailId: string;
  name: string;
  className: string | null;
  divisionName: string | null;
}

/** `="007"` and `'007` keep leading zeros in a spreadsheet, and `1987.0` is a number exported as a decimal. */
const FORMATTED_SAIL_NUMBER = /^(?:="(.*)"|'(\d+)|(\d+)[.,]00?)$/;
/** The replacement character, or a UTF-8 sequence that was decoded as Windows-1252 ("SÃ¸ren"). */
const GARBLED_TEXT = /\ufffd|Ã[\u00a1-\u00bf\u0152-\u0192\u02c6\u02dc\u2013-\u2030]/;

function readSailId(row: EntryRow, mapping: ColumnMapping): string {
  const sailNumber = getCellText(row, mapping.sailId).replace(FORMATTED_SAIL_NUMBER, '$1$2$3').trim();
  const nationality = getCellText(row, mapping.nationality);
  const needsPrefix = /^\d/.test(sailNumber) && /^[A-Za-z]{1,3}$/.test(nationality);
  return needsPrefix ? `${nationality.toUpperCase()} ${sailNumber}` : sailNumber;
}

function readPersonName(row: EntryRow, mapping: ColumnMapping): string {
  const name = getCellText(row, mapping.name);
  const lastName = mapping.lastName === mapping.name ? '' : getCellText(row, mapping.lastName);
  // Either column can turn out to hold the full name.
  if (lastName === '' || name.endsWith(` ${lastName}`) || name.startsWith(`${lastName},`)) return name;
  if (name === '' || lastName.startsWith(`${name} `) || lastName.endsWith(`, ${name}`)) return lastName;
  return `${name} ${lastName}`;
}

export function readRowValues(row: EntryRow, mapping: ColumnMapping): RowValues {
  return {
    sailId: readSailId(row, mapping),
    name: readPersonName(row, mapping) || getCellText(row, mapping.boatName),
    className: getCellText(row, mapping.className) || null,
    divisionName: getCellText(row, mapping.divisionName) || null,
  };
}

/** Returns why the source rules out `row`, or null. */
export function findSourceFlag(row: EntryRow, mapping: ColumnMapping): string | null {
  return row.flag ?? (/^(?:1|x|y|yes|true)$/i.test(getCellText(row, mapping.excluded)) ? 'marked as excluded' : null);
}

/** Returns why the values cannot be stored as a competitor, or null. */
export function findValueFlag({ sailId, name, className, divisionName }: RowValues): string | null {
  if (sailId === '') return name === '' ? 'no sail ID or name' : 'no sail ID';
  if (name === '') return 'no name';
  if (sailId.length > MAX_SAIL_ID_LENGTH) return `sail ID is longer than ${MAX_SAIL_ID_LENGTH} characters`;
  if (name.length > MAX_NAME_LENGTH) return `name is longer than ${MAX_NAME_LENGTH} characters`;
  if (className && className.length > MAX_NAME_LENGTH) return `class is longer than ${MAX_NAME_LENGTH} characters`;
  if (divisionName && divisionName.length > MAX_NAME_LENGTH)
    return `division is longer than ${MAX_NAME_LENGTH} characters`;
  if (GARBLED_TEXT.test(name)) return 'name has unreadable characters';
  // A footer such as "Total,14", or a row with the two cells swapped.
  if (!hasDigit(sailId) && /^\d+$/.test(name)) return 'a number in place of the name';
  return null;
}
