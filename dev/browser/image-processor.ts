import type { ImageProcessor } from '@/services/bindings';

import { fetchBlob } from './fetch-blob';

export const imageProcessor: ImageProcessor = {
  async convertToJpeg(uri, { maxLongEdge, quality }) {
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context.');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },
};
