import type { KeyValueStorage } from './appServices';

/** On iOS, AsyncStorage keeps a value up to this length in one shared manifest file, and a longer one in its own file. */
const MAX_INLINE_LENGTH = 1024;
const MANIFEST_CHECK_KEY = 'manifestCheck';

/** Wraps AsyncStorage, for JSON values, so that a write which reports success is also durable on iOS. */
export function createDurableStorage(asyncStorage: KeyValueStorage): KeyValueStorage {
  let isManifestSaved = true;

  async function setItem(key: string, json: string): Promise<void> {
    const wasManifestSaved = isManifestSaved;
    isManifestSaved = false;
    // Moving a value between the manifest and a file is not atomic, so every value is long enough for a file.
    await asyncStorage.setItem(key, json.padEnd(MAX_INLINE_LENGTH + 1));
    // A retried write skips a manifest that failed to save. Writing a short value saves it.
    if (!wasManifestSaved) await asyncStorage.setItem(MANIFEST_CHECK_KEY, '1');
    isManifestSaved = true;
  }

  return {
    getAllKeys: () => asyncStorage.getAllKeys(),
    getItem: (key) => asyncStorage.getItem(key),
    multiGet: (keys) => asyncStorage.multiGet(keys),
    multiRemove: (keys) => asyncStorage.multiRemove(keys),
    setItem,
  };
}
