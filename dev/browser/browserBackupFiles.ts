import type { FileStore } from '@/services/appServices';

const openCache = (): Promise<Cache> => caches.open('backups');

/** Keeps the files in the Cache API, since localStorage holds only about 5 MB. */
export const browserBackupFiles: FileStore = {
  async listFileNames() {
    const requests = await (await openCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async readFile(fileName) {
    const response = await (await openCache()).match(`/${fileName}`);
    if (!response) throw new Error(`no backup has fileName ${fileName}`);
    return new Uint8Array(await response.arrayBuffer());
  },

  async writeFile(fileName, text) {
    await (await openCache()).put(`/${fileName}`, new Response(text));
  },

  async deleteFile(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },
};
