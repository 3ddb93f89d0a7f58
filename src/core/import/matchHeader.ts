import { COLUMN_TERMS, EXCLUDING_WORDS, FILLER_WORDS, NAME_PART_TERMS, ROLE_TERMS } from './headerVocabulary';

type PersonRole = keyof typeof ROLE_TERMS;
export type HeaderKind = keyof typeof COLUMN_TERMS | `${PersonRole}.${keyof typeof NAME_PART_TERMS}`;

/** Text beyond this length is a form's instructions. */
const MAX_HEADER_LENGTH = 100;
const MAX_BILINGUAL_WORD_COUNT = 6;

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[#№]/g, ' no ')
    .split(/[^a-z0-9\u00df-\u1fff]+/)
    .filter(Boolean);
}

function indexTerms<Kind extends string>(termsByKind: Record<Kind, string>): Map<string, Kind> {
  const kinds = Object.keys(termsByKind) as Kind[];
  return new Map(
    kinds.flatMap((kind) => termsByKind[kind].split(',').map((term) => [splitWords(term).join(''), kind])),
  );
}

const COLUMN_KIND_BY_TERM = indexTerms(COLUMN_TERMS);
const ROLE_BY_TERM = indexTerms(ROLE_TERMS);
const NAME_PART_BY_TERM = indexTerms(NAME_PART_TERMS);
const FILLER_WORD_SET = new Set(splitWords(FILLER_WORDS));
const EXCLUDING_WORD_SET = new Set(splitWords(EXCLUDING_WORDS));

/** Matches a role, a name part, or both in either order: "helm", "lastname", "helmlastname", "nomskipper". */
function matchPersonTerm(term: string): HeaderKind | null {
  for (let splitIndex = 0; splitIndex < term.length; splitIndex += 1) {
    const [prefix, suffix] = [term.slice(0, splitIndex), term.slice(splitIndex)];
    const role = ROLE_BY_TERM.get(prefix) ?? ROLE_BY_TERM.get(suffix);
    const namePart = NAME_PART_BY_TERM.get(prefix) ?? NAME_PART_BY_TERM.get(suffix);
    if (prefix === '' ? role || namePart : role && namePart) return `${role ?? 'sailor'}.${namePart ?? 'full'}`;
  }
  return null;
}

function matchWords(words: readonly string[]): HeaderKind | null {
  const term = words.filter((word) => !FILLER_WORD_SET.has(word)).join('');
  return COLUMN_KIND_BY_TERM.get(term) ?? matchPersonTerm(term);
}

/** Matches one term in two languages with only a space between them: "Purjenumero Sail number". */
function matchBilingualWords(words: readonly string[]): HeaderKind | null {
  if (words.length > MAX_BILINGUAL_WORD_COUNT) return null;
  for (let splitIndex = 1; splitIndex < words.length; splitIndex += 1) {
    const kind = matchWords(words.slice(0, splitIndex));
    if (kind !== null && kind === matchWords(words.slice(splitIndex))) return kind;
  }
  return null;
}

/** Matches a term beside its translation or a hint: "Sejlnummer / Sail no", "Sail number (e.g. GBR 123)". */
function matchSegments(header: string): HeaderKind | null {
  const segments = header.split(/[/|\n()[\]?:]| [-–] /);
  if (segments.length === 1) return null;
  return segments.map((segment) => matchWords(splitWords(segment))).find((kind) => kind !== null) ?? null;
}

/** Returns what a column with the header `cell` holds, or null when the import has no use for it. */
export function matchHeader(cell: string): HeaderKind | null {
  const header = cell.trim().slice(0, MAX_HEADER_LENGTH);
  const words = splitWords(header);
  const kind = matchWords(words);
  if (kind !== null || words.some((word) => EXCLUDING_WORD_SET.has(word))) return kind;
  return matchSegments(header) ?? matchBilingualWords(words);
}
