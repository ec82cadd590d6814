import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../bindings';

export const photoLibrary: PhotoLibrary = {
  async saveImage(localUri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'permission-denied';
    await Asset.create(localUri);
    return 'saved';
  },
};
