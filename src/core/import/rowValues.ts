import { MAX_NAME_LENGTH, MAX_SAIL_ID_LENGTH } from '@/types/limits';

import { getCellText, hasDigit } from './cells';
import type { ColumnMapping, EntryRow } from './entryTable';
import { isNationalityCode } from './sailingTerms';

export interface RowValues {
  sailId: string;
  name: string;
  className: string | null;
  divisionName: string | null;
}

/** What spreadsheets and databases write for a missing value: "#N/A", "#REF!", "NULL", "-". */
const MISSING_VALUE = /^(?:#[A-Z][A-Z/0]+[!?]?|#+|[Nn]\/[Aa]|NaN|NULL|null|[-–—]+)$/;
/** `="007"` and `'007` keep leading zeros in a spreadsheet, and `1987.0` is a number exported as a decimal. */
const DECORATED_NUMBER = /^(?:="(.*)"|['#](\d+)|(\d+)[.,]00?)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(?:[,.'’ ]\d{3}){1,2}$/;
/** A spreadsheet's rounded display of a number, such as "2.14E+05", from which digits may be missing. */
const EXPONENT_NOTATION = /\de[+-]\d+$/i;
/** The replacement character, or a UTF-8 sequence that was decoded as Windows-1252 ("SÃ¸ren"). */
const GARBLED_TEXT = /\ufffd|Ã[\u00a1-\u00bf\u0152-\u0192\u02c6\u02dc\u2013-\u2030]/;

function readValue(row: EntryRow, columnIndex: number | null): string {
  const text = getCellText(row, columnIndex);
  return MISSING_VALUE.test(text) ? '' : text;
}

/** Reads "irl", "IRL." and "Ireland (IRL)" as "IRL". A country's name alone gives no code. */
function parseNationalityCode(text: string): string | undefined {
  return /^([A-Za-z]{1,3})\.?$/.exec(text)?.[1].toUpperCase() ?? text.split(/[ ()]/).find(isNationalityCode);
}

function readSailId(row: EntryRow, mapping: ColumnMapping): string {
  const text = readValue(row, mapping.sailId).replace(DECORATED_NUMBER, '$1$2$3').trim();
  if (!/^\d/.test(text)) return text;
  const sailNumber = GROUPED_NUMBER.test(text) ? text.replace(/\D/g, '') : text;
  const nationalityCode = parseNationalityCode(readValue(row, mapping.nationality));
  return nationalityCode ? `${nationalityCode} ${sailNumber}` : sailNumber;
}

function readPersonName(row: EntryRow, mapping: ColumnMapping): string {
  const name = readValue(row, mapping.name);
  const lastName = mapping.lastName === mapping.name ? '' : readValue(row, mapping.lastName);
  // Either column can turn out to hold the full name.
  if (lastName === '' || name.endsWith(` ${lastName}`) || name.startsWith(`${lastName},`)) return name;
  if (name === '' || lastName.startsWith(`${name} `) || lastName.endsWith(`, ${name}`)) return lastName;
  return `${name} ${lastName}`;
}

export function readRowValues(row: EntryRow, mapping: ColumnMapping): RowValues {
  return {
    sailId: readSailId(row, mapping),
    name: readPersonName(row, mapping) || readValue(row, mapping.boatName),
    className: readValue(row, mapping.className) || null,
    divisionName: readValue(row, mapping.divisionName) || null,
  };
}

/** Returns why the source rules out `row`, or null. */
export function findSourceFlag(row: EntryRow, mapping: ColumnMapping): string | null {
  return row.flag ?? (/^(?:1|x|y|yes|true)$/i.test(readValue(row, mapping.excluded)) ? 'marked as excluded' : null);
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
  if (EXPONENT_NOTATION.test(sailId)) return 'the spreadsheet shortened the sail ID';
  if (GARBLED_TEXT.test(name)) return 'name has unreadable characters';
  // A footer such as "Total,14", or a row with the two cells swapped.
  if (!hasDigit(sailId) && /^\d+$/.test(name)) return 'a number in place of the name';
  return null;
}
