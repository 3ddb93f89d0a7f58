import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { ImportProblem } from './entryTable';

/** The encodings to offer when a file is not UTF-8. */
export const TEXT_ENCODINGS = [
  { encoding: 'windows-1252', label: 'Western European (Windows)' },
  { encoding: 'utf-16le', label: 'Unicode Text (UTF-16)' },
  { encoding: 'windows-1250', label: 'Central European (Windows)' },
  { encoding: 'macintosh', label: 'Western European (Mac)' },
  { encoding: 'windows-1257', label: 'Baltic (Windows)' },
  { encoding: 'windows-1251', label: 'Cyrillic (Windows)' },
  { encoding: 'windows-1253', label: 'Greek (Windows)' },
  { encoding: 'windows-1254', label: 'Turkish (Windows)' },
  { encoding: 'utf-16be', label: 'Unicode (UTF-16 big-endian)' },
];

/** UTF-16 read with an 8-bit encoding is valid, but has a NUL beside each ASCII character. */
const INTERLEAVED_NULS = /(?:\u0000[\t\n\r -~]){3}/;
/** Other text read as UTF-16 can be valid too, but has no ASCII character left. */
const ONLY_NON_ASCII = /^[^\u0000-\u007f]+$/;
const SAMPLE_LENGTH = 1000;

function createEncodingProblem(encoding: string): ImportProblem {
  const label = TEXT_ENCODINGS.find((option) => option.encoding === encoding)?.label ?? encoding.toUpperCase();
  return {
    kind: 'wrongEncoding',
    message: `This file was not saved as ${label}, so names could come out wrong. Choose the encoding it was saved with, then check the names in the preview.`,
  };
}

/** Throws a RangeError when `encoding` is not a WHATWG encoding label. */
export function decodeText(bytes: Uint8Array, encoding: string): { text: string } | { problem: ImportProblem } {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let text: string;
  try {
    text = decoder.decode(bytes);
  } catch {
    return { problem: createEncodingProblem(encoding) };
  }
  const sample = text.slice(0, SAMPLE_LENGTH);
  const isMisread = INTERLEAVED_NULS.test(sample) || ONLY_NON_ASCII.test(sample);
  return isMisread ? { problem: createEncodingProblem(encoding) } : { text };
}
