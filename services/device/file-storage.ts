import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../bindings';

function getFile(key: string): File {
  return new File(Paths.document, key);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const fileStorage: FileStorage = {
  async importFile(sourceUri, key) {
    // An interrupted transfer must not leave a truncated file at `key`.
    const partialFile = getFile(`${key}.partial`);
    createParentDirectory(partialFile);
    if (/^https?:/.test(sourceUri))
      await File.downloadFileAsync(sourceUri, partialFile, { idempotent: true });
    else await new File(sourceUri).copy(partialFile, { overwrite: true });
    await partialFile.move(getFile(key), { overwrite: true });
  },

  async writeBase64(key, base64) {
    const file = getFile(key);
    createParentDirectory(file);
    await file.write(base64, { encoding: 'base64' });
  },

  readBase64: (key) => getFile(key).base64(),

  getUri(key) {
    const file = getFile(key);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  remove: (key) =>
    new Promise((resolve) => {
      const entry = key.endsWith('/') ? new Directory(Paths.document, key) : getFile(key);
      if (entry.exists) entry.delete();
      resolve();
    }),
};
