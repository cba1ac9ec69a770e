import { partition, sum } from 'es-toolkit';

import type { Line } from '../page/line';
import type { Scanner } from '../page/scanner';
import { findLabels } from '../paperwork/labels';
import { areaOf, type Box, contains, distance } from '../picture/box';
import type { Picture } from '../picture/picture';
import { type Body, bodyUnder } from './body';

/** What is known of a photo before any seal in it is read. */
export interface Setting {
  /** The request wants a seal and nothing else. */
  isSealStep: boolean;
  /** It shows a container's markings, labelled goods or a printed sheet, all full of other numbers. */
  isCrowded: boolean;
  belongsToContainer: (serial: Line) => Promise<boolean>;
}

/** Where a serial stands in its photo. */
interface Surroundings {
  body: Body;
  /** The text near it, and the rest. */
  print: Line[];
  elsewhere: Line[];
  /** It is on something of a seal's look. */
  isOnPatch: boolean;
  /** It stands upright, as signs and number plates do. A seal hangs any way. */
  isLevel: boolean;
  /** It is too small to be what the photo was taken for. */
  isSmall: boolean;
}

const SEAL_WORDS = /SEAL|SECUR|17712|CUSTOMS|TAMPER|PRECINT|PLOMB|LACRE|封/;
/** With more characters, a line is a notice about seals and not the print on one. */
const LONGEST_MARKING = 22;
/** Shipping lines issue their own seals, with their names on them. */
const CARRIERS =
  /MAERSK|CMACGM|COSCO|HAPAG|EVERGREEN|YANGMING|WANHAI|MATSON|^(MSC|OOCL|HMM|ZIM|ONE|PIL|APL|SITC|KMTC)$/;
const GOODS_WORDS = /APPROV|GROSS|TARE|WEIGHT|MADEIN|QTY|\d(KG|LB|PCS)/;

/** Five to ten digits after a short prefix, or four after a long one. */
const SEAL_SHAPE = /^([A-Z]{0,6}\d{5,10}[A-Z]{0,2}|[A-Z]{2,7}\d{4})$/;
/** Containers, chassis and generators, whole, cut short or misread by a digit. */
const EQUIPMENT_SHAPE = /^[A-Z]{3}[UZ]\d{4,8}$/;
/** Number plates, weights and postcodes have no more than five digits. */
const PLATE_SHAPE = /^[A-Z]{0,3}\d{4,5}[A-Z]{0,2}$/;
/** In the distance, so may a plate whose dash or letters went unread. */
const DISTANT_PLATE_SHAPE = /^(?!\d{7})\w{4,7}$/;
/** How plates ("71-4820") and retail barcodes group their digits, and seals do not. */
const PLATE_GROUPS = /^\W*\d{1,3}[-.: ]+\d{3,4}\W*$/;
const RETAIL_GROUPS = /(?<![A-Z]\d ?)\d{2} +\d{5}|\d{5} +\d{3}/;
/** A serial is level within this angle, and small under this share of the photo's side. */
const LEVEL = Math.PI / 6;
const SMALL = 0.16;

/** Up to these shares of its surroundings, a body is a small thing, or at least has edges. */
export const SPREAD = { small: 0.3, bounded: 0.55 };
/** A serial is a seal's with this much evidence. */
const ENOUGH = 2;

export function hasSealShape(value: string): boolean {
  const compact = value.replaceAll('-', '');
  return SEAL_SHAPE.test(compact) && !EQUIPMENT_SHAPE.test(compact);
}

/** Whether a word on a seal is a name or a notice, and so no part of its number. */
export function isWording({ compact }: Pick<Line, 'compact'>): boolean {
  return SEAL_WORDS.test(compact) || CARRIERS.test(compact);
}

/** Whether a line belongs on goods, a data plate or a form, and so on no seal. */
export function speaksOfOtherThings({ text, compact }: Line): boolean {
  const kinds = findLabels(text).flatMap(label => label.kinds);
  return (
    GOODS_WORDS.test(compact) ||
    kinds.includes('other') ||
    kinds.includes('booking')
  );
}

export function postureOf(
  { whole }: Picture,
  serial: Box,
): Pick<Surroundings, 'isLevel' | 'isSmall'> {
  return {
    isLevel: Math.cos(serial.angle) > Math.cos(LEVEL),
    isSmall: serial.width < SMALL * Math.sqrt(areaOf(whole)),
  };
}

export function surroundingsOf(
  scanner: Scanner,
  serial: Box,
  patches: Box[],
): Surroundings {
  const { picture } = scanner;
  const [print, elsewhere] = partition(
    scanner.linesRead(),
    ({ box }) => distance(box, serial) < serial.width,
  );
  return {
    body: bodyUnder(picture, serial),
    print,
    elsewhere,
    isOnPatch: patches.some(patch => contains(patch, serial)),
    ...postureOf(picture, serial),
  };
}

/** Weighs what speaks for and against a serial being a seal's. `context` is its whole line, with the spaces. */
export function isSealNumber(
  value: string,
  context: string,
  { body, print, elsewhere, isOnPatch, isLevel, isSmall }: Surroundings,
  { isSealStep, isCrowded }: Setting,
): boolean {
  if (RETAIL_GROUPS.test(context)) return false;
  const serial = value.replaceAll('-', '');
  const hangs = isOnPatch && !isLevel;
  const isDistant = isLevel && isSmall;
  const markings = print.filter(
    ({ compact }) => compact.length <= LONGEST_MARKING,
  );
  const signs: [holds: boolean, weight: number][] = [
    [markings.some(({ compact }) => SEAL_WORDS.test(compact)), 3],
    [markings.some(({ compact }) => CARRIERS.test(compact)), 2],
    [isSealStep && !isDistant && (isOnPatch || !isCrowded), 2],
    // A bolt and its lock carry the same number.
    [!isLevel && elsewhere.some(({ compact }) => compact === serial), 2],
    [body.spread < SPREAD.bounded && (body.isPlastic || hangs), 2],
    [body.isVivid, 1],
    [body.isStickerOnCarton, -1],
    [isCrowded, -1],
    [isDistant && !isOnPatch && (isCrowded || !body.isVivid), -2],
    [
      (isDistant ? DISTANT_PLATE_SHAPE : PLATE_SHAPE).test(serial) &&
        (isSmall || !hangs),
      -2,
    ],
    [PLATE_GROUPS.test(context), isLevel ? -4 : -2],
    [print.some(speaksOfOtherThings), -3],
  ];
  return sum(signs.map(([holds, weight]) => (holds ? weight : 0))) >= ENOUGH;
}
