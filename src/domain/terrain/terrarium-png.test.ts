import { crc32, deflateSync } from 'node:zlib';

import { encode } from 'fast-png';

import { NO_DATA } from './elevation';
import { decodeTerrariumPng, InvalidTileError } from './terrarium-png';

function encodeUniformPng(color: number[], sizePx = 256): Uint8Array {
  const data = new Uint8Array(sizePx ** 2 * color.length).map(
    (_, index) => color[index % color.length],
  );
  return encode({ width: sizePx, height: sizePx, channels: color.length, data });
}

function encodeChunk(type: string, content: ArrayLike<number>): Buffer {
  const chunk = Buffer.alloc(content.length + 12);
  chunk.writeUInt32BE(content.length);
  chunk.write(type, 4);
  chunk.set(content, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), content.length + 8);
  return chunk;
}

/** fast-png cannot write a palette. Every data byte of the image is `indexByte`. */
function encodePalettePng(image: { palette: number[][]; depth: number; indexByte: number }) {
  const row = [0, ...Array<number>(32 * image.depth).fill(image.indexByte)];
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodeChunk('IHDR', [0, 0, 1, 0, 0, 0, 1, 0, image.depth, 3, 0, 0, 0]),
    encodeChunk('PLTE', image.palette.flat()),
    encodeChunk('IDAT', deflateSync(Buffer.from(Array<number[]>(256).fill(row).flat()))),
    encodeChunk('IEND', []),
  ]);
}

test.each([
  ['sea level', [128, 0, 0], 0],
  ['a summit at 2,523.27 m', [137, 219, 68], 2_523],
  ['a fraction above one half', [128, 10, 200], 11],
  ['the Dead Sea', [126, 97, 0], -415],
  ['an opaque RGBA pixel', [129, 4, 0, 255], 260],
  ['a transparent pixel', [129, 4, 0, 0], NO_DATA],
  ['a black pixel', [0, 0, 0], NO_DATA],
  ['a pixel at 21,845 m', [213, 85, 0], NO_DATA],
])('%s is decoded', (_, color, expectedElevationM) => {
  const elevationsM = decodeTerrariumPng(encodeUniformPng(color));

  expect(new Set(elevationsM)).toEqual(new Set([expectedElevationM]));
});

test.each([
  { depth: 8, indexByte: 1, expectedElevationsM: [256, 256, 256] },
  { depth: 4, indexByte: 0x01, expectedElevationsM: [5, 256, 5] },
  { depth: 1, indexByte: 0b1100_0000, expectedElevationsM: [256, 256, 5] },
])('a palette of depth $depth is decoded', ({ depth, indexByte, expectedElevationsM }) => {
  const palette = [
    [128, 5, 0],
    [129, 0, 0],
  ];

  const elevationsM = decodeTerrariumPng(encodePalettePng({ palette, depth, indexByte }));

  expect([...elevationsM.slice(0, 3)]).toEqual(expectedElevationsM);
});

test.each([
  ['an HTML page', Buffer.from('<html>Sign in</html>'), /signature/],
  ['a truncated file', encodeUniformPng([128, 0, 0]).slice(0, 200), /length 200/],
  ['another size', encodeUniformPng([128, 0, 0], 16), /expected 256x256, received 16x16/],
  ['a grayscale image', encodeUniformPng([128]), /received 1 channels of 8 bits/],
])('%s is rejected with the cause', (_, pngBytes, expectedMessage) => {
  expect(() => decodeTerrariumPng(pngBytes)).toThrow(expectedMessage);
});

test('a wrong checksum is an InvalidTileError', () => {
  const pngBytes = encodeUniformPng([128, 0, 0]);
  pngBytes[pngBytes.length - 1] ^= 1;

  expect(() => decodeTerrariumPng(pngBytes)).toThrow(InvalidTileError);
});
