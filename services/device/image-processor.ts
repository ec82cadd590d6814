import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

import type { ImageProcessor, ProcessedImage } from '../bindings';
import { flattenPng } from './flatten-png';

const OPAQUE_FORMAT_EXTENSION = /\.(?:jpe?g|hei[cf])$/i;

/** Both platforms apply the EXIF orientation as they decode, only scale down, and encode the pixels alone. */
async function encodeImage(uri: string, maxLongEdge: number, options: SaveOptions): Promise<ProcessedImage> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
  try {
    const image = await context.renderAsync();
    return await image.saveAsync(options).finally(() => image.release());
  } finally {
    context.release();
  }
}

export const imageProcessor: ImageProcessor = {
  async convertToJpeg(uri, { maxLongEdge, quality }) {
    const jpegOptions = { format: SaveFormat.JPEG, compress: quality };
    if (OPAQUE_FORMAT_EXTENSION.test(uri)) return encodeImage(uri, maxLongEdge, jpegOptions);

    // Android's JPEG encoder turns transparent pixels black, and the manipulator sets a background only on the web.
    const pngFile = new File((await encodeImage(uri, maxLongEdge, { format: SaveFormat.PNG })).uri);
    const bmpFile = new File(`${pngFile.uri}.bmp`);
    try {
      const bmp = flattenPng(await pngFile.arrayBuffer());
      if (bmp !== null) await bmpFile.write(bmp);
      return await encodeImage((bmp === null ? pngFile : bmpFile).uri, maxLongEdge, jpegOptions);
    } finally {
      pngFile.delete();
      if (bmpFile.exists) bmpFile.delete();
    }
  },
};
