import { encodeBmp } from './encode-bmp';

const RED_ABOVE_BLUE = [255, 0, 0, 255, 0, 0, 255, 255];

test('the header states the size of the file and of the image', () => {
  const file = Buffer.from(encodeBmp(RED_ABOVE_BLUE, 1, 2));

  expect({
    signature: file.toString('ascii', 0, 2),
    byteLength: file.readUInt32LE(2),
    width: file.readInt32LE(18),
    height: file.readInt32LE(22),
  }).toEqual({ signature: 'BM', byteLength: 62, width: 1, height: 2 });
});

test('rows are stored bottom first, as BGR padded to four bytes', () => {
  expect([...encodeBmp(RED_ABOVE_BLUE, 1, 2).subarray(54)]).toEqual([255, 0, 0, 0, 0, 0, 255, 0]);
});
