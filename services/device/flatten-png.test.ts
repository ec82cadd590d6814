import UPNG from '@pdf-lib/upng';

import { flattenPng } from './flatten-png';

const SIZE = 16;
const BMP_PIXELS_OFFSET = 54;

/** A square PNG of one colour. */
function buildPng(rgba: number[]) {
  const pixels = Uint8Array.from({ length: SIZE * SIZE * 4 }, (_value, index) => rgba[index % 4] ?? 0);
  return UPNG.encode([pixels.buffer], SIZE, SIZE, 0);
}

function getFirstPixelRgb(bmp: Uint8Array | null) {
  return [...(bmp ?? []).slice(BMP_PIXELS_OFFSET, BMP_PIXELS_OFFSET + 3)].reverse();
}

test('a transparent black pixel becomes white', () => {
  expect(getFirstPixelRgb(flattenPng(buildPng([0, 0, 0, 0])))).toEqual([255, 255, 255]);
});

test('a half-transparent pixel is blended with white', () => {
  expect(getFirstPixelRgb(flattenPng(buildPng([0, 0, 255, 128])))).toEqual([127, 127, 255]);
});

test('an opaque image is not encoded again', () => {
  expect(flattenPng(buildPng([0, 0, 0, 255]))).toBeNull();
});
