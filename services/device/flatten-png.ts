import UPNG from '@pdf-lib/upng';

import { encodeBmp } from './encode-bmp';

const OPAQUE = 255;
const WHITE = 255;
const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;

/**
 * Composites `png` over white, and returns a BMP file, or `null` when `png` has no transparent pixel.
 * A BMP needs no compression, which would block the JavaScript thread several times as long as decoding does.
 */
export function flattenPng(png: ArrayBuffer): Uint8Array | null {
  const image = UPNG.decode(png);
  const [frame] = UPNG.toRGBA8(image);
  if (frame === undefined) throw new Error('png has no frame');

  const pixels = new Uint8ClampedArray(frame, 0, image.width * image.height * BYTES_PER_PIXEL);
  let hasTransparency = false;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const alpha = pixels[offset + ALPHA_OFFSET] ?? OPAQUE;
    if (alpha === OPAQUE) continue;
    hasTransparency = true;
    for (let index = offset; index < offset + ALPHA_OFFSET; index += 1) {
      pixels[index] = WHITE - ((WHITE - (pixels[index] ?? WHITE)) * alpha) / OPAQUE;
    }
  }
  return hasTransparency ? encodeBmp(pixels, image.width, image.height) : null;
}
