import { parseEventFile, serializeEventFile } from '@/core/eventFile/eventFile';
import type { FileStore } from '@/services/appServices';
import type { Regatta } from '@/types';

const MAX_BACKUPS_PER_EVENT = 10;
const FILE_NAME_PATTERN = /^([\w-]+)\.(\d+)\.json$/;

interface BackupFile {
  fileName: string;
  eventId: string;
  savedAt: number;
}

export interface Backup {
  savedAt: number;
  regatta: Regatta;
}

/** Lists the backups of every event, the newest first. */
export async function listBackupFiles(files: FileStore): Promise<BackupFile[]> {
  const backupFiles = (await files.listFileNames()).flatMap((fileName) => {
    const match = FILE_NAME_PATTERN.exec(fileName);
    return match ? { fileName, eventId: match[1], savedAt: Number(match[2]) } : [];
  });
  return backupFiles.sort((first, second) => second.savedAt - first.savedAt);
}

async function listEventBackupFiles(files: FileStore, eventId: string): Promise<BackupFile[]> {
  return (await listBackupFiles(files)).filter((file) => file.eventId === eventId);
}

/** Reads an event's backups, the newest first. Unreadable files are left out. */
export async function readBackups(files: FileStore, eventId: string): Promise<Backup[]> {
  const backups: Backup[] = [];
  for (const { fileName, savedAt } of await listEventBackupFiles(files, eventId)) {
    const result = await files.readFile(fileName).then(parseEventFile, () => null);
    if (result && 'regatta' in result) backups.push({ savedAt, regatta: result.regatta });
  }
  return backups;
}

export async function writeBackup(files: FileStore, regatta: Regatta, now: number): Promise<void> {
  const existingFiles = await listEventBackupFiles(files, regatta.event.id);
  // The new file must sort first, also after the phone's clock was set back.
  const savedAt = Math.max(now, (existingFiles.at(0)?.savedAt ?? 0) + 1);
  await files.writeFile(`${regatta.event.id}.${savedAt}.json`, serializeEventFile(regatta));
  for (const { fileName } of existingFiles.slice(MAX_BACKUPS_PER_EVENT - 1)) await files.deleteFile(fileName);
}

export async function deleteBackups(files: FileStore, eventId: string): Promise<void> {
  for (const { fileName } of await listEventBackupFiles(files, eventId)) await files.deleteFile(fileName);
}
