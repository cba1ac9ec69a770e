import { orderBy } from 'es-toolkit';

import type { Scanner } from '../page/scanner';
import { type Box, coincide, enclose } from '../picture/box';
import type { Sighting } from '../sighting';
import {
  hasSealShape,
  isSealNumber,
  type Setting,
  surroundingsOf,
} from './evidence';
import { firstLooks, lastLooks, squareAround, textAround } from './looks';
import { findPatches } from './patches';
import { prefixOf, readPrint } from './print';
import { runsOffPhoto, type Serial, serialIn, widen } from './serial';
import { vote } from './vote';

/** So much of a serial is worth following to its ends. */
const PART_OF_SERIAL = /\d{3}|[A-Z]{3}\d\d/;
/** A seal's codes lie within a square of this many serial lengths. */
const FACE = 1.7;
/** After so many votes without a result, only a better photo will help. */
const MOST_DOUBTS = 2;
/** A photo that has shown so many lines and no serial was not taken for a seal. */
const MOST_LINES = 8;

/** Finds seals by the print on them, at any angle. */
export class SealSearch {
  private readonly seals: Sighting[] = [];
  private readonly patches: Box[];
  /** Serials that proved to be no seal's. */
  private readonly refused: Serial[] = [];
  /** The readings of each vote that had no result. */
  private readonly doubts: Serial[][] = [];
  private linesRead = 0;
  private showsOtherThing = false;

  constructor(
    private readonly scanner: Scanner,
    private readonly setting: Setting,
  ) {
    this.patches =
      setting.isCrowded && !setting.isSealStep
        ? []
        : findPatches(scanner.picture);
  }

  /** Gives the seals, the most prominent first. `seen` is the text that a glance found. */
  async run(seen: Box[]): Promise<Sighting[]> {
    for (const looks of [firstLooks, lastLooks]) {
      for await (const boxes of looks(
        this.scanner,
        seen,
        this.patches,
        this.setting,
      )) {
        await this.readAmong(boxes);
        if (this.isDone()) return orderBy(this.seals, ['size'], ['desc']);
      }
      if (this.showsOtherThing && !this.setting.isSealStep) break;
    }
    return [];
  }

  /** Whether something like a seal is in view, whose number a closer photo might show. */
  suspectsSeal(): boolean {
    return (
      this.doubts.length > 0 ||
      (this.setting.isSealStep && this.patches.length > 0)
    );
  }

  private isDone(): boolean {
    return (
      this.seals.length > 0 ||
      this.doubts.length >= MOST_DOUBTS ||
      (this.linesRead >= MOST_LINES && !this.setting.isSealStep)
    );
  }

  private async readAmong(boxes: Box[]): Promise<void> {
    for (const line of await readPrint(this.scanner, boxes)) {
      this.linesRead++;
      const part = serialIn(line);
      if (!part || !PART_OF_SERIAL.test(part.compact)) continue;
      const known = [
        ...this.seals,
        ...this.refused.filter(({ compact }) => compact.includes(part.compact)),
      ];
      if (!known.some(({ box }) => coincide(box, part.box)))
        await this.follow(part, boxes);
    }
  }

  private async follow(part: Serial, boxes: Box[]): Promise<void> {
    const { scanner, setting } = this;
    const readings = await widen(scanner, part);
    const [whole] = readings;
    const { box } = whole;
    const surroundings = surroundingsOf(scanner, box, this.patches);
    const isLikely = readings.every(({ value, context }) =>
      isSealNumber(value, context, surroundings, setting),
    );
    if (
      !isLikely ||
      !readings.some(({ value }) => hasSealShape(value)) ||
      (await setting.belongsToContainer(whole))
    ) {
      this.refused.push(whole);
      this.showsOtherThing ||=
        surroundings.isLevel &&
        !surroundings.isSmall &&
        /\w{6}/.test(whole.compact);
      return;
    }

    const codes = await scanner.readCodes(squareAround(box, FACE * box.width));
    readings.push(
      ...this.doubts.flat().filter(earlier => coincide(earlier.box, box)),
    );
    const serial = runsOffPhoto(scanner.picture, whole)
      ? null
      : await vote(scanner, readings, codes);
    if (!serial) {
      this.doubts.push(readings);
      return;
    }
    const standsApart = readings.some(({ text }) => /^[A-Z]+ \d/.test(text));
    const isBare = /^\d/.test(serial);
    // The look that found the digits may have cut through the letters.
    const prefix =
      isBare || standsApart
        ? await prefixOf(scanner, whole, [
            ...(await textAround(scanner, box)),
            ...boxes,
          ])
        : undefined;
    // With letters both before the digits and above them, either may be a logo.
    if (prefix && !isBare && !serial.startsWith(prefix.compact)) {
      this.doubts.push(readings);
      return;
    }
    const value = (prefix?.text.replaceAll(' ', '') ?? '') + serial;
    if (
      hasSealShape(value) &&
      isSealNumber(value, value, surroundings, setting)
    )
      this.seals.push({
        value,
        box: enclose([box, prefix?.box ?? box], box.angle),
        size: box.height,
      });
    // A later look may miss the owner code that gave these digits away.
    else if (prefix) this.refused.push(whole);
  }
}
