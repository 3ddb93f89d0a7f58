import type { ImportProblem } from './entryTable';

export const SIGNATURE_LENGTH = 64;

const UNSUPPORTED_FORMATS = [
  {
    // ZIP (.xlsx, .ods, .numbers, .docx) and OLE (.xls, .doc) containers.
    signature: /^(?:PK\x03\x04|\xd0\xcf\x11\xe0)/,
    message:
      'This is a workbook or a document, not a CSV file. Open it and save it as CSV, or copy its rows and paste them here.',
  },
  {
    signature: /^%PDF-/,
    message: 'This is a PDF. Copy the entries from it and paste them here, or ask for the list as a CSV file.',
  },
  {
    signature: /^\{\\rtf/,
    message: 'This is a formatted document. Copy the entries from it and paste them here, or save it as plain text.',
  },
  {
    signature: /^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|\x00{3}[\s\S]ftyp)/,
    message: 'This is a picture. Copy the text from it and paste it here, or ask for the list as a CSV file.',
  },
  {
    signature: /^(?:\xef\xbb\xbf)?\s*<(?:[?!]|[A-Za-z][\w:-]*[\s>])/,
    message: 'This is an XML file or a web page. Export the list as CSV, or open it, copy the table and paste it here.',
  },
];

/** `prefix` is the start of a text, or of a file with one character for each byte. */
export function findFormatProblem(prefix: string): ImportProblem | null {
  const format = UNSUPPORTED_FORMATS.find(({ signature }) => signature.test(prefix));
  return format ? { kind: 'unsupportedFormat', message: format.message } : null;
}
