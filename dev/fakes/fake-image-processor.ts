import type { ImageProcessor, ProcessedImage } from '@/services/bindings';

/** Treats every file as a 4:3 photo larger than `maxLongEdge`, and returns its URI unchanged. */
export class FakeImageProcessor implements ImageProcessor {
  readonly conversions: { uri: string; maxLongEdge: number; quality: number }[] = [];
  /** Converting one of these URIs rejects. */
  readonly unreadableUris = new Set<string>();

  convertToJpeg(uri: string, options: { maxLongEdge: number; quality: number }): Promise<ProcessedImage> {
    if (this.unreadableUris.has(uri)) return Promise.reject(new Error(`${uri} is not a readable image.`));
    this.conversions.push({ uri, ...options });
    return Promise.resolve({
      uri,
      width: options.maxLongEdge,
      height: Math.round(options.maxLongEdge * 0.75),
    });
  }
}
