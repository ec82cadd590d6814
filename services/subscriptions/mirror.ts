import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, attemptAsync, Mutex, sum } from 'es-toolkit';
import * as z from 'zod';

/** Android allows about 2 MB an entry and 6 MB in all. The mirror leaves half of that to drafts and the login. */
export const MIRROR_LIMITS = { entryBytes: 1_500_000, totalBytes: 3_000_000 };

const KEY_PREFIX = 'mirror:';
/** Key and size of each entry, least recently written first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export interface MirrorEntry<Data> {
  data: Data;
  savedAt: number;
}

async function readJson<Value>(storageKey: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const [, text] = await attemptAsync(() => AsyncStorage.getItem(storageKey));
  const [, value] = attempt(() => schema.parse(JSON.parse(text ?? '')));
  return value;
}

async function removeKeysWithPrefix(prefix: string): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(storageKeys.filter((storageKey) => storageKey.startsWith(prefix)));
}

/**
 * One account's copy of server data in AsyncStorage, for reading offline.
 * It is only a cache: a corrupt entry reads as missing, and a failed write drops the entry.
 */
export class Mirror {
  private readonly prefix: string;
  private readonly indexKey: string;
  private readonly isPinned: (key: string) => boolean;
  private readonly mutex = new Mutex();
  /** The latest value for each key that is waiting to be stored; `null` removes the key. */
  private readonly pendingWrites = new Map<string, MirrorEntry<unknown> | null>();
  private bytesByKey: Map<string, number> | null = null;
  private isClosed = false;

  /** An entry for which `isPinned` is true is never evicted. */
  constructor(userId: string, isPinned: (key: string) => boolean) {
    this.prefix = `${KEY_PREFIX}${userId}:`;
    this.indexKey = `${this.prefix}#index`;
    this.isPinned = isPinned;
  }

  async read<Data>(key: string, schema: z.ZodType<Data>): Promise<MirrorEntry<Data> | null> {
    if (this.pendingWrites.has(key)) await this.flush();
    return readJson(this.prefix + key, z.object({ data: schema, savedAt: z.number() }));
  }

  write(key: string, entry: MirrorEntry<unknown> | null): void {
    if (this.isClosed) return;
    this.pendingWrites.set(key, entry);
    void this.flush();
  }

  /** Resolves when every earlier write is stored. */
  flush(): Promise<void> {
    return this.runExclusively(async () => {
      for (const [key, entry] of this.pendingWrites) {
        this.pendingWrites.delete(key);
        const [error] = await attemptAsync(() => this.storeEntry(key, entry));
        if (error !== null) await attemptAsync(() => this.storeEntry(key, null));
      }
    });
  }

  /** Frees all space that the mirror holds. */
  clear(): Promise<void> {
    this.pendingWrites.clear();
    return this.runExclusively(async () => {
      this.bytesByKey = null;
      await removeKeysWithPrefix(KEY_PREFIX);
    });
  }

  /** Clears the mirror and ignores later writes, for sign-out. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.clear();
  }

  private async runExclusively(task: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    try {
      await task();
    } finally {
      this.mutex.release();
    }
  }

  private async loadIndex(): Promise<Map<string, number>> {
    const index = await readJson(this.indexKey, indexSchema);
    // Entries that no index counts could never be evicted.
    if (index === null) await removeKeysWithPrefix(KEY_PREFIX);
    return new Map(index);
  }

  private async storeEntry(key: string, entry: MirrorEntry<unknown> | null): Promise<void> {
    const bytesByKey = (this.bytesByKey ??= await this.loadIndex());
    const text = JSON.stringify(entry);
    const byteLength = new TextEncoder().encode(key + text).length;
    bytesByKey.delete(key);

    const evictedKeys = this.selectEvictedKeys(bytesByKey, byteLength);
    const isStored = entry !== null && evictedKeys !== null;
    const removedKeys = isStored ? evictedKeys : [key];
    for (const removedKey of removedKeys) bytesByKey.delete(removedKey);
    if (removedKeys.length > 0)
      await AsyncStorage.multiRemove(removedKeys.map((removedKey) => this.prefix + removedKey));

    if (isStored) bytesByKey.set(key, byteLength);
    const entryPairs: [string, string][] = isStored ? [[this.prefix + key, text]] : [];
    await AsyncStorage.multiSet([...entryPairs, [this.indexKey, JSON.stringify([...bytesByKey])]]);
  }

  /** The oldest keys whose removal makes room for `byteLength`, or `null` when it cannot fit. */
  private selectEvictedKeys(bytesByKey: Map<string, number>, byteLength: number): string[] | null {
    if (byteLength > MIRROR_LIMITS.entryBytes) return null;
    let excessBytes = sum([...bytesByKey.values()]) + byteLength - MIRROR_LIMITS.totalBytes;
    const evictedKeys: string[] = [];
    for (const [key, entryBytes] of bytesByKey) {
      if (excessBytes <= 0) break;
      if (this.isPinned(key)) continue;
      evictedKeys.push(key);
      excessBytes -= entryBytes;
    }
    return excessBytes <= 0 ? evictedKeys : null;
  }
}
