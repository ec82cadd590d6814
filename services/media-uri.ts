import { Image } from 'expo-image';

import type { MediaStore } from './bindings';

/** A brand image may be an HTTPS URL in place of a storage path. */
export async function getRemoteUri(mediaStore: MediaStore, path: string): Promise<string> {
  return path.startsWith('https://') ? path : mediaStore.getUrl(path);
}

/** Prefers the image cache, whose key is `path`: an image that was shown once needs no signed URL and no network. */
export async function getImageUri(mediaStore: MediaStore, path: string): Promise<string> {
  const cachePath = await Image.getCachePathAsync(path);
  return cachePath ? `file://${cachePath}` : getRemoteUri(mediaStore, path);
}
