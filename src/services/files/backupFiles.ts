import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../appServices';

function openBackupDirectory(): Directory {
  const directory = new Directory(Paths.document, 'backups');
  directory.create({ idempotent: true });
  return directory;
}

export const backupFiles: FileStore = {
  listFileNames: async () =>
    openBackupDirectory()
      .list()
      .map((file) => file.name),
  readFile: async (fileName) => new File(openBackupDirectory(), fileName).bytes(),
  writeFile: async (fileName, text) => new File(openBackupDirectory(), fileName).write(text),
  deleteFile: async (fileName) => new File(openBackupDirectory(), fileName).delete(),
};
