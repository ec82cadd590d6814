import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { GAMMA, type Vector } from './vector';

/** Builds an sRGB image from a function that returns the linear RGB colour of each pixel. */
export function createImage(
  width: number,
  height: number,
  getColor: (column: number, row: number) => Vector,
): Sharp {
  const pixels = new Uint8ClampedArray(width * height * 3);
  const encodeChannel = (value: number): number => 255 * Math.max(0, value) ** (1 / GAMMA);
  for (let index = 0; index < width * height; index++) {
    const color = getColor(index % width, Math.floor(index / width));
    pixels[index * 3] = encodeChannel(color.x);
    pixels[index * 3 + 1] = encodeChannel(color.y);
    pixels[index * 3 + 2] = encodeChannel(color.z);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

const ENCODERS = {
  jpg: (image: Sharp): Sharp => image.jpeg({ quality: 80, mozjpeg: true }),
  webp: (image: Sharp): Sharp => image.webp({ quality: 78, effort: 6 }),
};

/** Writes `{basePath}.{extension}`. */
export async function writeImageFile(
  image: Sharp,
  basePath: string,
  extension: keyof typeof ENCODERS,
  longEdge: number,
): Promise<void> {
  await mkdir(path.dirname(basePath), { recursive: true });
  const resizedImage = image.clone().resize(longEdge, longEdge, { fit: 'inside' });
  await ENCODERS[extension](resizedImage).toFile(`${basePath}.${extension}`);
}
