import type { FileStorage } from '@/services/bindings';

import { isKeyRemovedBy } from './file-keys';

const URI_PREFIX = 'file:///memory/';

/** A file imported from outside this storage has its source URI as content, so a test can trace any copy of it. */
export class MemoryFileStorage implements FileStorage {
  readonly contentByKey = new Map<string, Buffer>();

  /** Returns the content of the file at `uri`. Throws when it is in this storage but does not exist. */
  readUri(uri: string): Buffer {
    if (!uri.startsWith(URI_PREFIX)) return Buffer.from(uri);
    const content = this.contentByKey.get(uri.slice(URI_PREFIX.length));
    if (!content) throw new Error(`No file exists at ${uri}.`);
    return content;
  }

  async importFile(sourceUri: string, key: string): Promise<void> {
    this.contentByKey.set(key, await Promise.resolve(this.readUri(sourceUri)));
  }

  writeBase64(key: string, base64: string): Promise<void> {
    this.contentByKey.set(key, Buffer.from(base64, 'base64'));
    return Promise.resolve();
  }

  async readBase64(key: string): Promise<string> {
    return Promise.resolve(this.readUri(URI_PREFIX + key).toString('base64'));
  }

  getUri(key: string): Promise<string | null> {
    return Promise.resolve(this.contentByKey.has(key) ? URI_PREFIX + key : null);
  }

  remove(key: string): Promise<void> {
    for (const storedKey of this.contentByKey.keys()) {
      if (isKeyRemovedBy(storedKey, key)) this.contentByKey.delete(storedKey);
    }
    return Promise.resolve();
  }
}
