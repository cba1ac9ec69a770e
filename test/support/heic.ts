// Writes a HEIC as phones do: a grid of tiles, which the container turns, mirrors and gives a colour profile.
import { readFileSync } from 'node:fs';

import { range } from 'es-toolkit';

const TILE = 512;
export const GROUND = [200, 70, 50];

// Two frames in that colour, encoded with x265. The first has a white top left quarter.
const units = readFileSync(new URL('tiles.hevc', import.meta.url), 'latin1')
  .split('\0\0\x01')
  .map(unit => Buffer.from(unit.replace(/\0$/, ''), 'latin1'));
const unitsOf = (type: number) => units.filter(unit => unit[0]! >> 1 === type);
const PARAMETER_SETS = [32, 33, 34];
const FRAME = 20;

type Part = Buffer | string | number[];
const join = (...parts: Part[]) =>
  Buffer.concat(parts.map(part => Buffer.from(part)));
const u16 = (...values: number[]) =>
  values.flatMap(n => [(n >> 8) & 255, n & 255]);
const u32 = (...values: number[]) => values.flatMap(n => u16(n >> 16, n));
const sized = (body: Buffer, more = 0) => join(u32(body.length + more), body);
const box = (name: string, ...parts: Part[]) => sized(join(name, ...parts), 4);

export const heicProperty = {
  turnLeft: (quarters: number) => box('irot', [quarters]),
  mirror: (axis: 0 | 1) => box('imir', [axis]),
  /** Around the centre. */
  crop: (width: number, height: number) =>
    box('clap', u32(width, 1, height, 1, 0, 1, 0, 1)),
  icc: (profile: Buffer) => box('colr', 'prof', profile),
  nclx: (primaries: number) =>
    box('colr', 'nclx', u16(primaries, 13, 6), [128]),
};

/** A picture in the ground colour, with a white square of 256 pixels in its top left corner. */
export function tiledHeic(
  width: number,
  height: number,
  ...properties: Buffer[]
) {
  const [columns, rows] = [Math.ceil(width / TILE), Math.ceil(height / TILE)];
  // Item 1 is the grid.
  const tiles = range(2, 2 + columns * rows);
  const [marked, plain] = unitsOf(FRAME).map(unit => sized(unit));
  const contents = [
    join([0, 0, rows - 1, columns - 1], u16(width, height)),
    ...tiles.map(id => (id === 2 ? marked! : plain!)),
  ];
  const codec = box(
    'hvcC',
    Buffer.from('0103700000000000000000005af000fcfdf8f800000f03', 'hex'),
    ...PARAMETER_SETS.map(type => {
      const unit = unitsOf(type)[0]!;
      return join([type], u16(1, unit.length), unit);
    }),
  );
  const ofGrid = [box('ispe', u32(0, width, height)), ...properties];

  const head = (at: number) =>
    join(
      box('ftyp', 'heic', u32(0), 'mif1heic'),
      box(
        'meta',
        u32(0),
        box('hdlr', u32(0, 0), 'pict', u32(0, 0, 0), [0]),
        box('pitm', u32(0), u16(1)),
        box(
          'iloc',
          u32(0),
          [0x44, 0],
          u16(contents.length),
          ...contents.map(({ length }, index) =>
            join(u16(index + 1, 0, 1), u32((at += length) - length, length)),
          ),
        ),
        box(
          'iinf',
          u32(0),
          u16(contents.length),
          box('infe', [2, 0, 0, 0], u16(1, 0), 'grid\0'),
          ...tiles.map(id => box('infe', [2, 0, 0, 1], u16(id, 0), 'hvc1\0')),
        ),
        box('iref', u32(0), box('dimg', u16(1, tiles.length, ...tiles))),
        box(
          'iprp',
          box('ipco', codec, box('ispe', u32(0, TILE, TILE)), ...ofGrid),
          box(
            'ipma',
            u32(0, contents.length),
            join(u16(1), [ofGrid.length], range(3, 3 + ofGrid.length)),
            ...tiles.map(id => join(u16(id), [2, 1, 2])),
          ),
        ),
      ),
    );
  return join(head(head(0).length + 8), box('mdat', ...contents));
}
