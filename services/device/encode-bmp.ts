const SIGNATURE = 0x4d42;
const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
const PIXELS_OFFSET = FILE_HEADER_BYTES + INFO_HEADER_BYTES;
const PLANE_COUNT = 1;
const RGBA_BYTES = 4;
const BGR_BYTES = 3;
const ROW_ALIGNMENT = 4;
const IS_LITTLE_ENDIAN = true;

/** Encodes RGBA `pixels` as an uncompressed 24-bit BMP file, dropping the alpha channel. */
export function encodeBmp(pixels: ArrayLike<number>, width: number, height: number): Uint8Array {
  const rowBytes = Math.ceil((width * BGR_BYTES) / ROW_ALIGNMENT) * ROW_ALIGNMENT;
  const file = new Uint8Array(PIXELS_OFFSET + rowBytes * height);

  const header = new DataView(file.buffer);
  header.setUint16(0, SIGNATURE, IS_LITTLE_ENDIAN);
  header.setUint32(2, file.length, IS_LITTLE_ENDIAN);
  header.setUint32(10, PIXELS_OFFSET, IS_LITTLE_ENDIAN);
  header.setUint32(14, INFO_HEADER_BYTES, IS_LITTLE_ENDIAN);
  header.setInt32(18, width, IS_LITTLE_ENDIAN);
  header.setInt32(22, height, IS_LITTLE_ENDIAN);
  header.setUint16(26, PLANE_COUNT, IS_LITTLE_ENDIAN);
  header.setUint16(28, BGR_BYTES * 8, IS_LITTLE_ENDIAN);

  let source = 0;
  // BMP stores the bottom row first.
  for (let row = height - 1; row >= 0; row -= 1) {
    const rowStart = PIXELS_OFFSET + row * rowBytes;
    for (let target = rowStart; target < rowStart + width * BGR_BYTES; target += BGR_BYTES) {
      file[target] = pixels[source + 2] ?? 0;
      file[target + 1] = pixels[source + 1] ?? 0;
      file[target + 2] = pixels[source] ?? 0;
      source += RGBA_BYTES;
    }
  }
  return file;
}
