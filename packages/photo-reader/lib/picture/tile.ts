import { sumBy } from 'es-toolkit';

/** A piece of a photo as the networks take it: blue, green and red planes, each from -1 to 1. */
export interface Tile {
  planes: Float32Array;
  width: number;
  height: number;
}

/** The share of each colour in a grey. */
export type Mix = Record<'blue' | 'green' | 'red', number>;

/** A JPEG keeps this mix sharp, and blurs the rest. */
export const SHARP: Mix = { blue: 0.114, green: 0.587, red: 0.299 };

/** More gain than this turns a bare wall's noise into strokes. */
const MOST_GAIN = 5;
/** The share of pixels at each end, glints and specks, that may be clipped. */
const CLIPPED = 0.005;
const CONTRAST_SAMPLES = 600;

function emptyTile(width: number, height: number): Tile {
  return { planes: new Float32Array(3 * width * height), width, height };
}

/** Lays tiles of one height side by side. */
export function joinTiles(tiles: Tile[]): Tile {
  const joined = emptyTile(
    sumBy(tiles, tile => tile.width),
    tiles[0]?.height ?? 0,
  );
  let left = 0;
  for (const { planes, width, height } of tiles) {
    for (let row = 0; row < 3 * height; row++) {
      const pixels = planes.subarray(row * width, (row + 1) * width);
      joined.planes.set(pixels, row * joined.width + left);
    }
    left += width;
  }
  return joined;
}

/** It changes the tile that it is given. */
export function inGrey(tile: Tile): Tile {
  const { planes } = tile;
  const { blue, green, red } = SHARP;
  const size = tile.width * tile.height;
  for (let at = 0; at < size; at++) {
    planes[at] =
      blue * (planes[at] ?? 0) +
      green * (planes[size + at] ?? 0) +
      red * (planes[2 * size + at] ?? 0);
  }
  planes.copyWithin(size, 0, size).copyWithin(2 * size, 0, size);
  return tile;
}

function extremesOf(plane: Float32Array): {
  darkest: number;
  lightest: number;
} {
  // An odd stride, so that the samples do not all fall in a few columns.
  const stride = Math.floor(plane.length / CONTRAST_SAMPLES) | 1;
  const samples = new Float32Array(Math.floor(plane.length / stride))
    .map((_, index) => plane[index * stride] ?? 0)
    .sort();
  const clipped = Math.floor(samples.length * CLIPPED);
  return {
    darkest: samples.at(clipped) ?? -1,
    lightest: samples.at(-1 - clipped) ?? 1,
  };
}

function planeOf({ planes, width, height }: Tile, index: number): Float32Array {
  return planes.subarray(index * width * height, (index + 1) * width * height);
}

/**
 * Spreads a dim or hazy tile over the whole range, and takes out the colour of its ground. In place.
 * With a `subject`, that part gets the whole range, and whatever is lighter or darker is lost.
 */
export function raiseContrast(tile: Tile, subject = tile): Tile {
  const size = tile.width * tile.height;
  const planes = [0, 1, 2].map(index => ({
    plane: planeOf(tile, index),
    ...extremesOf(planeOf(subject, index)),
  }));
  const gain = Math.min(
    MOST_GAIN,
    ...planes.map(({ darkest, lightest }) => 2 / (lightest - darkest)),
  );
  for (const { plane, darkest, lightest } of planes) {
    const middle = (darkest + lightest) / 2;
    for (let at = 0; at < size; at++) {
      const value = ((plane[at] ?? 0) - middle) * gain;
      plane[at] = value < -1 ? -1 : value > 1 ? 1 : value;
    }
  }
  return tile;
}
