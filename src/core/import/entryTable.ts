/** The fields that a column can fill, in display order. The mapping step always shows the primary ones. */
export const ENTRY_FIELDS = [
  { field: 'sailId', label: 'Sail ID', isPrimary: true },
  { field: 'name', label: 'Name', isPrimary: true },
  { field: 'className', label: 'Class', isPrimary: true },
  { field: 'divisionName', label: 'Division', isPrimary: true },
  { field: 'nationality', label: 'Nationality', isPrimary: false },
  { field: 'lastName', label: 'Last name', isPrimary: false },
  { field: 'boatName', label: 'Boat name', isPrimary: false },
  { field: 'excluded', label: 'Excluded', isPrimary: false },
] as const;

type EntryField = (typeof ENTRY_FIELDS)[number]['field'];

/** For each field, the index of its column, or null when it is not used. */
export type ColumnMapping = Record<EntryField, number | null>;

export const EMPTY_MAPPING: ColumnMapping = {
  sailId: null,
  name: null,
  className: null,
  divisionName: null,
  nationality: null,
  lastName: null,
  boatName: null,
  excluded: null,
};

export interface EntryRow {
  /** One-based, as a spreadsheet shows it. In a source without rows, the competitor's ordinal number. */
  rowNumber: number;
  /** Untrimmed. A row can have fewer cells than the table has columns. */
  cells: string[];
  /** Why the row cannot be imported under any mapping. */
  flag?: string;
}

/** The common form of every import source. */
export interface EntryTable {
  /** Non-empty and unique. */
  columnNames: string[];
  rows: EntryRow[];
  mapping: ColumnMapping;
}

export interface ImportProblem {
  kind: 'empty' | 'unreadable' | 'wrongEncoding' | 'unsupportedFormat' | 'tooLarge';
  /** The cause and what to do, for display. */
  message: string;
}

export type ReadResult = { table: EntryTable } | { problem: ImportProblem };
