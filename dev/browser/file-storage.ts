import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '@/services/bindings';

import { isKeyRemovedBy } from '../fakes/file-keys';
import { fetchBlob } from './fetch-blob';

const store = createStore('gyeol', 'files');
const objectUrlByKey = new Map<string, string>();

async function writeBlob(key: string, blob: Blob): Promise<void> {
  await set(key, blob, store);
  objectUrlByKey.delete(key);
}

export const fileStorage: FileStorage = {
  async importFile(sourceUri, key) {
    await writeBlob(key, await fetchBlob(sourceUri));
  },

  async writeBase64(key, base64) {
    await writeBlob(key, await fetchBlob(`data:application/octet-stream;base64,${base64}`));
  },

  async readBase64(key) {
    const blob = await get<Blob>(key, store);
    if (!blob) throw new Error(`No file has the key "${key}".`);
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async getUri(key) {
    const blob = await get<Blob>(key, store);
    if (!blob) return null;
    const url = objectUrlByKey.get(key) ?? URL.createObjectURL(blob);
    objectUrlByKey.set(key, url);
    return url;
  },

  async remove(key) {
    const storedKeys = await keys<string>(store);
    await delMany(
      storedKeys.filter((storedKey) => isKeyRemovedBy(storedKey, key)),
      store,
    );
  },
};

/** An object URL has no file name, so a download takes it from the file's key. */
export function findFileName(uri: string): string | undefined {
  const [key] = [...objectUrlByKey].find(([, url]) => url === uri) ?? [];
  return key?.split('/').at(-1);
}
