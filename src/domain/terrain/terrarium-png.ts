import { decode, type DecodedPng } from 'fast-png';

import { MAX_LAND_ELEVATION_M, MIN_SEA_FLOOR_ELEVATION_M, NO_DATA } from './elevation';
import { TILE_SIZE_PX } from './tile-coordinates';

const PIXEL_COUNT = TILE_SIZE_PX ** 2;
const TERRARIUM_OFFSET_M = 32_768;
const BITS_PER_BYTE = 8;
const RGB_CHANNEL_COUNT = 3;
const RGBA_CHANNEL_COUNT = 4;
const OPAQUE_ALPHA = 255;

export class InvalidTileError extends Error {
  override name = 'InvalidTileError';
}

function decodePng(pngBytes: Uint8Array): DecodedPng {
  try {
    return decode(pngBytes, { checkCrc: true });
  } catch (cause) {
    throw new InvalidTileError(`Invalid pngBytes of length ${pngBytes.length}: ${String(cause)}`, {
      cause,
    });
  }
}

/** Returns RGBA bytes. Below a depth of 8, each byte of `data` holds several palette indices. */
function expandPalette({ data, depth }: DecodedPng, palette: number[][]): Uint8Array {
  const rgbaBytes = new Uint8Array(PIXEL_COUNT * RGBA_CHANNEL_COUNT).fill(OPAQUE_ALPHA);
  for (let pixelIndex = 0; pixelIndex < PIXEL_COUNT; pixelIndex++) {
    const bitOffset = pixelIndex * depth;
    const byte = data[Math.floor(bitOffset / BITS_PER_BYTE)] ?? 0;
    const shift = BITS_PER_BYTE - depth - (bitOffset % BITS_PER_BYTE);
    const paletteIndex = (byte >> shift) & ((1 << depth) - 1);
    rgbaBytes.set(palette[paletteIndex] ?? [0, 0, 0, 0], pixelIndex * RGBA_CHANNEL_COUNT);
  }
  return rgbaBytes;
}

function readColorChannels(png: DecodedPng): Pick<DecodedPng, 'data' | 'channels'> {
  if (png.width !== TILE_SIZE_PX || png.height !== TILE_SIZE_PX) {
    throw new InvalidTileError(
      `Invalid tile size: expected ${TILE_SIZE_PX}x${TILE_SIZE_PX}, ` +
        `received ${png.width}x${png.height}`,
    );
  }
  if (png.channels === 1 && png.palette) {
    return { data: expandPalette(png, png.palette), channels: RGBA_CHANNEL_COUNT };
  }
  if (png.channels < RGB_CHANNEL_COUNT || png.depth !== BITS_PER_BYTE) {
    throw new InvalidTileError(
      'Invalid tile color format: expected a palette, or 8-bit RGB or RGBA, ' +
        `received ${png.channels} channels of ${png.depth} bits`,
    );
  }
  return png;
}

/** Returns whole meters, north row first. A transparent or out-of-range pixel is NO_DATA. */
export function decodeTerrariumPng(pngBytes: Uint8Array): Int16Array {
  const { data, channels } = readColorChannels(decodePng(pngBytes));
  const hasAlpha = channels === RGBA_CHANNEL_COUNT;
  const elevationsM = new Int16Array(PIXEL_COUNT);
  for (let pixelIndex = 0; pixelIndex < PIXEL_COUNT; pixelIndex++) {
    const offset = pixelIndex * channels;
    const red = data[offset] ?? 0;
    const green = data[offset + 1] ?? 0;
    const blue = data[offset + 2] ?? 0;
    // blue counts 1/256 m, so its top bit rounds to the nearest meter.
    const elevationM = red * 256 + green + (blue >> 7) - TERRARIUM_OFFSET_M;
    const isTransparent = hasAlpha && data[offset + 3] === 0;
    const isInRange = elevationM >= MIN_SEA_FLOOR_ELEVATION_M && elevationM <= MAX_LAND_ELEVATION_M;
    elevationsM[pixelIndex] = isInRange && !isTransparent ? elevationM : NO_DATA;
  }
  return elevationsM;
}
