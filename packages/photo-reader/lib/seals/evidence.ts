import { sum } from 'es-toolkit';

import type { Line } from '../page/line';
import { findLabels } from '../paperwork/labels';
import type { Body } from './body';

/** What is known of a photo before any seal in it is read. */
export interface Setting {
  /** The request wants a seal and nothing else. */
  isSealStep: boolean;
  /** It shows a container's markings, labelled goods or a printed sheet, all full of other numbers. */
  isCrowded: boolean;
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
/** Containers, chassis and generators, whole or misread by a digit. */
const EQUIPMENT_SHAPE = /^[A-Z]{3}[UZ]\d{6,8}$/;
/** Number plates, weights and postcodes have no more than five digits. */
const PLATE_SHAPE = /^[A-Z]{0,3}\d{4,5}[A-Z]{0,2}$/;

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

/** Weighs what speaks for and against a serial being a seal's. `print` is all the text near it. */
export function isSealNumber(
  value: string,
  body: Body,
  print: Line[],
  setting: Setting,
): boolean {
  const markings = print.filter(
    ({ compact }) => compact.length <= LONGEST_MARKING,
  );
  const signs: [holds: boolean, weight: number][] = [
    [markings.some(({ compact }) => SEAL_WORDS.test(compact)), 3],
    [markings.some(({ compact }) => CARRIERS.test(compact)), 2],
    [setting.isSealStep, 2],
    [body.spread < SPREAD.bounded && body.isPlastic, 2],
    [body.isVivid, 1],
    [body.isStickerOnCarton, -1],
    [setting.isCrowded, -1],
    [PLATE_SHAPE.test(value.replaceAll('-', '')), -2],
    [print.some(speaksOfOtherThings), -3],
  ];
  return sum(signs.map(([holds, weight]) => (holds ? weight : 0))) >= ENOUGH;
}
