import type { ReadResult } from '@/core/import/entryTable';
import { findFileSizeProblem } from '@/core/import/importLimits';
import { readEntryFile } from '@/core/import/readEntries';
import type { DocumentServices } from '@/services/appServices';

export interface ImportSource {
  name: string;
  result: ReadResult;
  /** A file's content, kept so that it can be read again in another encoding. */
  bytes?: Uint8Array;
  /** Set once the officer has chosen one. */
  encoding?: string;
}

export function rereadSource(source: ImportSource, encoding: string): ImportSource {
  return source.bytes ? { ...source, encoding, result: readEntryFile(source.bytes, encoding) } : source;
}

/** Resolves to null when the officer cancels, and rejects when access to the file is denied. */
export async function pickEntryFile(documents: DocumentServices): Promise<ImportSource | null> {
  const file = await documents.pickFile();
  if (!file) return null;
  const problem = findFileSizeProblem(file.byteCount);
  if (problem) return { name: file.name, result: { problem } };
  const bytes = await file.readBytes();
  return { name: file.name, bytes, result: readEntryFile(bytes) };
}
