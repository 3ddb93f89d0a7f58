import { splitSailId } from '@/core/regatta/sailIds';

import { cleanCell, hasDigit } from './cells';
import { createColumnNames } from './columnNames';
import { EMPTY_MAPPING, type EntryRow, type EntryTable } from './entryTable';
import { ROW_COUNT_LIMIT } from './importLimits';
import { isKnownClassName, isNationalityCode, isSailNumber } from './sailingTerms';

interface MessageEntry {
  sailId: string;
  /** The text around the sail ID, split at punctuation. */
  segments: string[];
}

const MAX_ENTRY_LENGTH = 300;
const MIN_NAME_WORD_COUNT = 2;
/** The padding between two text columns of a table copied from a PDF or an email. */
const COLUMN_GAP = /([^\d\s]) {3,}(?=[^\d\s])/g;
/** "[09:14, 02/05/2026] Sam: ", which a messenger puts before each copied message. */
const SENDER_PREFIX = /^\[[^\]]*\d:\d\d[^\]]*\] [^:]*: /;
const LIST_MARKER = /^(?:[-–•*·>] ?|\d{1,4}(?:\) ?|\.(?!\d) ?))/;
const PHONE_NUMBER = /(?:\+\d|\b0)(?:[ -]?\d){8,}/g;
const SEGMENT_SEPARATOR = /[,;|()#–—]|: | [-=/] |- | -/;
/** Words and endings of a greeting, a title or a closing remark, in which a number is a date, a time or a count. */
const PROSE =
  /:$|\b(?:hello|thanks|here|entries|entry|list|are|for|at|you|boats|race|regatta|cup|series|trophy|championships?)\b|^(?:hi|dear|total|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b/i;
const DATE_PREFIX = /^(?:20\d\d|\d\d?) /;

function splitSegments(line: string): string[] {
  return line
    .replace(PHONE_NUMBER, '')
    .replace(/(\d)[-/:.](?=[^\d\s]{2}|$)/g, '$1,') // "1987-Owen Pryce"
    .split(SEGMENT_SEPARATOR)
    .map((segment) => segment.trim())
    .filter(Boolean);
}

/** Splits "Ann Lee ILCA 6" into the name and the class. */
function splitTrailingClassName(segment: string): string[] {
  const words = segment.split(' ');
  for (let index = MIN_NAME_WORD_COUNT; index < words.length; index += 1) {
    const suffix = words.slice(index).join(' ');
    if (isKnownClassName(suffix)) return [words.slice(0, index).join(' '), suffix];
  }
  return [segment];
}

/** Returns the index of the word with the longest sail number, or -1. */
function findSailNumberIndex(words: readonly string[]): number {
  const digitCounts = words.map((word) => (isSailNumber(word) ? splitSailId(word).digits.length : 0));
  const maxDigitCount = Math.max(...digitCounts);
  return maxDigitCount === 0 ? -1 : digitCounts.indexOf(maxDigitCount);
}

/** Splits "GBR 1987 Owen Pryce" or "Owen Pryce 1987" around its sail ID. */
function splitAroundSailId(segment: string): MessageEntry | null {
  if (!hasDigit(segment) || isKnownClassName(segment)) return null;
  const words = segment.split(' ');
  const numberIndex = findSailNumberIndex(words);
  if (numberIndex === -1) return null;
  const previousWord = words[numberIndex - 1] ?? '';
  // After a first name, capitals can be a surname ("Ann LEE 1987"), so only a nationality code is a prefix there.
  const hasPrefix =
    numberIndex === 1
      ? /^[A-Z]{1,3}$/.test(previousWord) || (words.length > 2 && isNationalityCode(previousWord.toUpperCase()))
      : isNationalityCode(previousWord);
  const startIndex = hasPrefix ? numberIndex - 1 : numberIndex;
  return {
    sailId: words.slice(startIndex, numberIndex + 1).join(' '),
    segments: [words.slice(0, startIndex).join(' '), words.slice(numberIndex + 1).join(' ')].filter(Boolean),
  };
}

/** Returns null for a line that is not an entry. */
function parseEntry(line: string): MessageEntry | null {
  if (line.length > MAX_ENTRY_LENGTH) return null;
  const segments = splitSegments(line);
  let entry: MessageEntry | null = null;
  for (let index = 0; index < segments.length; index += 1) {
    const match = splitAroundSailId(segments[index]);
    if (match && match.sailId.length > (entry?.sailId.length ?? 0)) {
      entry = {
        sailId: match.sailId,
        segments: segments.slice(0, index).concat(match.segments, segments.slice(index + 1)),
      };
    }
  }
  if (!entry) return null;
  const startsWithSailId = line.startsWith(entry.sailId) && !DATE_PREFIX.test(line);
  return startsWithSailId || !PROSE.test(line) ? entry : null;
}

/** The cells are the sail ID, the name, the class and then any other segments. */
function createRow(rowNumber: number, line: string, entry: MessageEntry, headingClassName: string): EntryRow {
  const segments = entry.segments.flatMap(splitTrailingClassName);
  const className = segments.length > 1 ? segments.find(isKnownClassName) : undefined;
  const texts = segments.filter((segment) => segment !== className && !/^\d+$/.test(segment));
  // "Pryce, Owen" is one name.
  const isLastNameFirst =
    texts.length > 1 && !texts[0].includes(' ') && !hasDigit(texts[1]) && line.includes(`${texts[0]}, ${texts[1]}`);
  const nameSegmentCount = isLastNameFirst ? 2 : 1;
  const name = texts.slice(0, nameSegmentCount).join(', ');
  return {
    rowNumber,
    cells: [entry.sailId, name, className ?? headingClassName].concat(texts.slice(nameSegmentCount)),
    flag: /\d{3}/.test(name) ? 'more than one sail number' : undefined,
  };
}

/**
 * Reads free text with one entry on each line. Lines above the first entry are ignored, and a line that is only a
 * class name applies to the entries below it. Returns null when no line has a sail number.
 */
export function parseMessage(text: string): EntryTable | null {
  if (!hasDigit(text)) return null;
  const rows: EntryRow[] = [];
  const lines = text.split('\n');
  let headingClassName = '';
  for (let index = 0; index < lines.length && rows.length < ROW_COUNT_LIMIT; index += 1) {
    const line = cleanCell(lines[index].replace(COLUMN_GAP, '$1 | '))
      .replace(SENDER_PREFIX, '')
      .replace(LIST_MARKER, '');
    if (line === '') continue;
    const isHeading = line.endsWith(':') || line.endsWith('*');
    const heading = isHeading ? line.slice(0, -1) : line;
    if (isKnownClassName(heading)) {
      headingClassName = heading;
      continue;
    }
    const entry = parseEntry(line);
    // The line may name a class that is not in the vocabulary, so the previous heading ends here.
    if (!entry?.segments.length) headingClassName = '';
    if (entry) rows.push(createRow(index + 1, line, entry, headingClassName));
    else if (rows.length > 0) rows.push({ rowNumber: index + 1, cells: ['', line] });
  }
  if (rows.length === 0) return null;
  const className = rows.some((row) => row.cells[2]) ? 2 : null;
  return {
    columnNames: createColumnNames([], rows),
    rows,
    mapping: { ...EMPTY_MAPPING, sailId: 0, name: 1, className },
  };
}
