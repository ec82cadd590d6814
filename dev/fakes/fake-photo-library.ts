import type { PhotoLibrary } from '@/services/bindings';

import type { MemoryFileStorage } from './memory-file-storage';

export class FakePhotoLibrary implements PhotoLibrary {
  isPermissionDenied = false;
  /** The URI that each saved image was first imported from. For a remote image it ends with the storage path. */
  readonly savedSourceUris: string[] = [];

  constructor(private readonly fileStorage: MemoryFileStorage) {}

  saveImage(localUri: string): Promise<'saved' | 'permission-denied'> {
    if (this.isPermissionDenied) return Promise.resolve('permission-denied');
    this.savedSourceUris.push(this.fileStorage.readUri(localUri).toString());
    return Promise.resolve('saved');
  }
}
