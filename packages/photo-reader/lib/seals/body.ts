import { inRange, median, range } from 'es-toolkit';

import { type Box, contains, pointAt } from '../picture/box';
import type { Picture } from '../picture/picture';

/** What a serial is printed on. */
export interface Body {
  /** The share of its surroundings that has the same colour: little for a seal, most for a wall. */
  spread: number;
  /** Whether its colour is stronger than that of paper, metal or cardboard. */
  isVivid: boolean;
  /** Whether seals come in its colour at all: any but black and cardboard brown. */
  isPlastic: boolean;
  /** Whether it is white, with cardboard all round. */
  isStickerOnCarton: boolean;
}

/** Each from 0 to 1. */
type Colour = [blue: number, green: number, red: number];

/** The surroundings are a square of this many serial lengths, sampled on a grid of this side. */
const SURROUNDINGS = 3;
const GRID = 20;
/** One surface varies this much with the light: in tint, and by this factor in brightness. */
const SAME_TINT = 0.13;
const SAME_BRIGHTNESS = 1.3;
/** Cardboard reaches a saturation of about a half. */
const VIVID = 0.6;
/** Below this saturation a colour is white or grey, and below this brightness black. */
const PALE = 0.3;
const BLACK = 0.22;
/** With this share of cardboard brown, a photo is of a carton. */
const CARTON_SHARE = { alone: 0.3, withSticker: 0.6 };

function coloursIn(picture: Picture, box: Box): Colour[] {
  const { planes } = picture.cut(box, GRID, GRID);
  const level = (plane: number, at: number): number =>
    ((planes[plane * GRID ** 2 + at] ?? 0) + 1) / 2;
  return range(GRID ** 2).map(at => [level(0, at), level(1, at), level(2, at)]);
}

function areAlike(one: Colour, other: Colour): boolean {
  const bright = Math.max(...one);
  const otherBright = Math.max(...other);
  return (
    Math.max(bright / otherBright, otherBright / bright) < SAME_BRIGHTNESS &&
    one.every(
      (level, plane) =>
        Math.abs(level / bright - (other[plane] ?? 0) / otherBright) <
        SAME_TINT,
    )
  );
}

function saturationOf(colour: Colour): number {
  return 1 - Math.min(...colour) / Math.max(...colour);
}

function isCardboard(colour: Colour): boolean {
  const [blue, green, red] = colour;
  const isBrown = red > 1.12 * green && green > 1.15 * blue;
  return isBrown && inRange(saturationOf(colour), PALE, VIVID);
}

function showsCarton(picture: Picture, sticker: Colour): boolean {
  const colours = coloursIn(picture, picture.whole);
  const cardboard = colours.filter(isCardboard).length / colours.length;
  const paper =
    colours.filter(colour => areAlike(colour, sticker)).length / colours.length;
  return (
    cardboard > CARTON_SHARE.alone &&
    cardboard + paper > CARTON_SHARE.withSticker
  );
}

export function bodyUnder(picture: Picture, serial: Box): Body {
  // Ink covers less than half of a line's box, so the median is the ground.
  const behind = coloursIn(picture, serial);
  const middle = (plane: 0 | 1 | 2): number =>
    median(behind.map(colour => colour[plane]));
  const ground: Colour = [middle(0), middle(1), middle(2)];

  const side = SURROUNDINGS * serial.width;
  const offset = (step: number): number => ((step + 0.5) / GRID - 0.5) * side;
  const around = coloursIn(picture, {
    ...serial,
    width: side,
    height: side,
  }).filter((_, at) =>
    contains(
      picture.whole,
      pointAt(serial, offset(at % GRID), offset(Math.floor(at / GRID))),
    ),
  );

  return {
    spread:
      around.filter(colour => areAlike(colour, ground)).length / around.length,
    isVivid: saturationOf(ground) >= VIVID,
    isPlastic: !isCardboard(ground) && Math.max(...ground) > BLACK,
    isStickerOnCarton:
      saturationOf(ground) < PALE && showsCarton(picture, ground),
  };
}
