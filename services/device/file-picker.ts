import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import type { FilePicker, PickedFile } from '../bindings';

/** A picker's own size is optional, so the size comes from the copy that it made. */
function toPickedFile(uri: string, fileName: string | null): PickedFile {
  return { uri, fileName, byteLength: new File(uri).size };
}

export const filePicker: FilePicker = {
  async pickImages(maxCount) {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return 'permission-denied';
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // Below 1 the picker encodes the image again, and Android turns transparent pixels black.
      quality: 1,
    });
    return (assets ?? []).map((asset) => toPickedFile(asset.uri, asset.fileName ?? null));
  },

  async pickPdfs() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true });
    return (assets ?? []).map((asset) => toPickedFile(asset.uri, asset.name));
  },
};
