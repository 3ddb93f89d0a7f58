import * as fc from 'fast-check';

import { regattaEventSchema } from '@/types/event';
import { createRange } from '@/utils/collections';

import { applyImport } from './applyImport';
import { TEXT_ENCODINGS } from './decodeText';
import type { ReadResult } from './entryTable';
import { buildImportPreview } from './importPreview';
import { readEntryFile, readEntryText, readEventCompetitors } from './readEntries';
import { buildRegatta } from '../../../dev/samples/buildRegatta';

const ENTRY_LIST = 'Sail,Name\r\n12,Søren Holm\r\n';

const formatEntryList = (rowCount: number) =>
  ['Sail,Name', ...createRange(rowCount).map((number) => `${number},Ann Lee`)].join('\n');

describe('readEntryFile', () => {
  it.each([
    ['utf-8', Buffer.from(`\ufeff${ENTRY_LIST}`)],
    ['windows-1252', Buffer.from(ENTRY_LIST, 'latin1')],
    ['utf-16le', Buffer.from(`\ufeff${ENTRY_LIST}`, 'utf16le')],
  ])('decodes %s', (encoding, bytes) => {
    expect(readEntryFile(bytes, encoding)).toHaveProperty('table.rows', [
      { rowNumber: 2, cells: ['12', 'Søren Holm'] },
    ]);
  });

  it.each([
    ['Windows-1252', 'utf-8', Buffer.from(ENTRY_LIST, 'latin1')],
    ['UTF-16', 'utf-8', Buffer.from(`\ufeff${ENTRY_LIST}`, 'utf16le')],
    ['UTF-16 without a BOM', 'utf-8', Buffer.from('Sail,Name\n12,Ann Lee', 'utf16le')],
    ['UTF-16', 'windows-1252', Buffer.from(`\ufeff${ENTRY_LIST}`, 'utf16le')],
    ['Windows-1252', 'utf-16le', Buffer.from(ENTRY_LIST, 'latin1')],
  ])('refuses to decode %s as %s', (_, encoding, bytes) => {
    expect(readEntryFile(bytes, encoding)).toHaveProperty('problem.kind', 'wrongEncoding');
  });

  it.each([
    ['workbook', 'PK\x03\x04\xff'],
    ['workbook', '\xd0\xcf\x11\xe0'],
    ['PDF', '%PDF-1.7'],
    ['XML', '<?xml version="1.0"?>'],
    ['web page', '\n<html>'],
    ['picture', '\x89PNG'],
  ])('names the format of an unsupported file: %s', (formatName, content) => {
    expect(readEntryFile(Buffer.from(content, 'latin1'))).toEqual({
      problem: { kind: 'unsupportedFormat', message: expect.stringContaining(formatName) },
    });
  });

  it.each(['', ' \n', ',,\n,,', 'Sail,Name\n'])('reports %j as empty', (content) => {
    expect(readEntryFile(Buffer.from(content))).toHaveProperty('problem.kind', 'empty');
  });

  it('reports binary data as unreadable', () => {
    expect(readEntryFile(new Uint8Array(100))).toHaveProperty('problem.kind', 'unreadable');
  });

  it('refuses a file over 10 MB', () => {
    expect(readEntryFile(new Uint8Array(10 * 1024 * 1024 + 1))).toHaveProperty('problem.kind', 'tooLarge');
  });
});

describe('readEntryText', () => {
  it('reads typed lines with commas as a message', () => {
    expect(readEntryText('Hi Sam, two more\n1. Owen Pryce, 1987\n2. Ann Lee, 12')).toHaveProperty('table.rows', [
      { rowNumber: 2, cells: ['1987', 'Owen Pryce', ''] },
      { rowNumber: 3, cells: ['12', 'Ann Lee', ''] },
    ]);
  });

  it('ignores a code fence', () => {
    expect(readEntryText('```csv\nSail,Name\n12,Ann Lee\n```')).toHaveProperty('table.rows.length', 1);
  });

  it('accepts 5,000 competitors and a footer', () => {
    expect(readEntryText(`${formatEntryList(5000)}\nPrinted today`)).toHaveProperty('table.rows.length', 5001);
  });

  it('refuses 5,001 competitors', () => {
    expect(readEntryText(formatEntryList(5001))).toHaveProperty('problem.kind', 'tooLarge');
  });

  it('refuses a list that it would have to truncate', () => {
    expect(readEntryText(`Sail,Name\n${'12,\n'.repeat(11_000)}13,Bo Ek`)).toHaveProperty('problem.kind', 'tooLarge');
  });
});

describe('readEventCompetitors', () => {
  it('lists each competitor with her class and division', () => {
    const { event } = buildRegatta({
      classes: [{ competitors: [{ sailId: '07', name: 'Ann Lee', divisionName: 'Youth' }] }],
    });

    expect(readEventCompetitors(event)).toMatchObject({
      table: {
        rows: [{ cells: ['07', 'Ann Lee', 'ILCA 6', 'Youth'] }],
        mapping: { sailId: 0, name: 1, className: 2, divisionName: 3 },
      },
    });
  });

  it('reports an event without competitors as empty', () => {
    expect(readEventCompetitors(buildRegatta({ classes: [] }).event)).toHaveProperty('problem.kind', 'empty');
  });
});

describe('arbitrary input', () => {
  const parameters = { seed: 20260502, numRuns: 2000 };

  function expectMessageOrValidImport(result: ReadResult) {
    if ('problem' in result) {
      expect(result.problem.message).not.toBe('');
      return;
    }
    const regatta = buildRegatta({ classes: [] });
    const preview = buildImportPreview(result.table, result.table.mapping, regatta.event, 'Open');
    let idCount = 0;
    const { event } = applyImport(regatta, preview, { now: 0, createId: () => `id${(idCount += 1)}` });
    expect(regattaEventSchema.parse(event).competitors).toHaveLength(preview.readyCount);
  }

  it('gives a message or a valid import for any bytes in any encoding', () => {
    const encoding = fc.constantFrom('utf-8', ...TEXT_ENCODINGS.map((option) => option.encoding));

    fc.assert(
      fc.property(fc.uint8Array({ size: 'medium' }), encoding, (bytes, label) =>
        expectMessageOrValidImport(readEntryFile(bytes, label)),
      ),
      parameters,
    );
  });

  it('gives a message or a valid import for any sequence of entry list fragments', () => {
    const prefix = fc.constantFrom('', 'Sail,Name,Fleet,Division\n', 'sep=;\n', 'serversion,2,,\n', '{"competitors":');
    const fragment = fc.constantFrom(
      ...',;\t\n\r" -}',
      'GBR',
      '12',
      '\n7,Ann Lee,',
      'Name',
      'compsailno',
      'x'.repeat(45),
    );

    fc.assert(
      fc.property(prefix, fc.string({ unit: fragment, size: 'medium' }), (start, rest) =>
        expectMessageOrValidImport(readEntryText(start + rest)),
      ),
      parameters,
    );
  });
});
