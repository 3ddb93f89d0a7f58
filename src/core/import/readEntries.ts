import type { RegattaEvent } from '@/types';

import { decodeText } from './decodeText';
import { EMPTY_MAPPING, type ImportProblem, type ReadResult } from './entryTable';
import { findFileSizeProblem, findTableSizeProblem } from './importLimits';
import { normalizeLineEndings } from './parseCsv';
import { parseSailwaveJson, parseSailwaveSeries } from './parseSailwave';
import { parseTable } from './parseTable';
import { findFormatProblem, SIGNATURE_LENGTH } from './unsupportedFormats';

const BINARY_SAMPLE_LENGTH = 2000;
const MAX_CONTROL_CHARACTER_RATIO = 0.03;

function findBinaryProblem(text: string): ImportProblem | null {
  const sample = text.slice(0, BINARY_SAMPLE_LENGTH);
  const controlCharacterCount = sample.match(/[\u0000-\u0008\u000e-\u001f]/g)?.length ?? 0;
  if (controlCharacterCount <= sample.length * MAX_CONTROL_CHARACTER_RATIO) return null;
  return {
    kind: 'unreadable',
    message: 'This file is damaged or is not text. Choose a CSV or Sailwave file, or paste the entries.',
  };
}

/** Removes the backticks that chat apps put around preformatted text. */
function stripCodeFence(text: string): string {
  return text.startsWith('```') ? text.replace(/```(?:[a-z]+$)?/gm, '') : text;
}

/** Reads text that was pasted from a spreadsheet or a message, or decoded from a file. */
export function readEntryText(source: string): ReadResult {
  const sourceProblem =
    findFileSizeProblem(source.length) ??
    findFormatProblem(source.slice(0, SIGNATURE_LENGTH)) ??
    findBinaryProblem(source);
  if (sourceProblem) return { problem: sourceProblem };

  const text = normalizeLineEndings(stripCodeFence(source.replace(/^\ufeff/, '')));
  const result = parseSailwaveJson(text) ?? parseSailwaveSeries(text) ?? { table: parseTable(text) };
  if ('problem' in result) return result;
  if (result.table.rows.length === 0) {
    const cause = text.trim() === '' ? 'This list is empty.' : 'This list has no rows of competitors.';
    return { problem: { kind: 'empty', message: `${cause} It needs a sail ID and a name for each competitor.` } };
  }
  const sizeProblem = findTableSizeProblem(result.table);
  return sizeProblem ? { problem: sizeProblem } : result;
}

/** Reads a CSV, text, Sailwave .blw or Sailwave JSON file. The format is recognized by content. */
export function readEntryFile(bytes: Uint8Array, encoding = 'utf-8'): ReadResult {
  const problem =
    findFileSizeProblem(bytes.length) ?? findFormatProblem(String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH)));
  if (problem) return { problem };
  const decoded = decodeText(bytes, encoding);
  return 'problem' in decoded ? decoded : readEntryText(decoded.text);
}

/** Reads the competitors of another event, each in her current class. */
export function readEventCompetitors(event: RegattaEvent): ReadResult {
  if (event.competitors.length === 0) {
    return { problem: { kind: 'empty', message: `${event.name} has no competitors. Choose another event.` } };
  }
  const namesById = new Map<string | null, string>(
    [...event.classes, ...event.divisions].map(({ id, name }) => [id, name]),
  );
  const rows = event.competitors.map(({ sailId, name, classId, divisionId }, index) => ({
    rowNumber: index + 1,
    cells: [sailId, name, namesById.get(classId) ?? '', namesById.get(divisionId) ?? ''],
  }));
  const mapping = { ...EMPTY_MAPPING, sailId: 0, name: 1, className: 2, divisionName: 3 };
  return { table: { columnNames: ['Sail ID', 'Name', 'Class', 'Division'], rows, mapping } };
}
