import { minBy, partition, sortBy } from 'es-toolkit';

import { DOOR_FIELDS, type Reading } from '@stowshot/data';

import { lettersAndDigits } from '../models/glyphs';
import type { Line } from '../page/line';
import { lookAnyWayUp, lookAt, type Page } from '../page/page';
import type { Scanner } from '../page/scanner';
import { type Box, contains, offsetOf, pad } from '../picture/box';
import { type Place, toFinding } from '../sighting';
import { aroundNumber, halvesOf, isWord, stripsOf, tableOf } from './places';
import { chooseSizeType, mayBeSizeType } from './size-type';
import { figuresIn, labelledWeights, weightsThatAddUp } from './weights';

/** The sizes at which each view is seen. */
const PIXELS = {
  photo: 768 * 576,
  door: 448 * 576,
  table: 320 * 448,
  sizeType: 384 * 192,
};
const MOST_PIECES = 40;
const VOLUME = /CU|FT/;
/** Two lines that are read as one leave some character less certain than this. */
const CLEAR = 0.9;

/** Ways to cut out a piece again: margins in heights, and how much to widen it. */
const RECROPS = [
  { ends: 0.2, sides: 0, stretch: 1.4 },
  { ends: 0.3, sides: -0.12, stretch: 1 },
  { ends: 0, sides: 0.1, stretch: 1.9 },
  { ends: 0, sides: -0.2, stretch: 0.75 },
];

/** Gives what the lines say, if they leave no doubt. */
type Question = (lines: Line[]) => object | undefined;

function isMuddled(line: Line): boolean {
  return (
    figuresIn(line).length === 0 ||
    lettersAndDigits(line.glyphs).some(({ certainty }) => certainty < CLEAR)
  );
}

/** Reads a door's size and type and its weights. Most doors take one look, and each piece is read once. */
export class DoorSearch {
  private readonly lines: Line[] = [];

  constructor(private readonly scanner: Scanner) {}

  /** Given the container's number, it keeps to that door, so that a neighbour's weights are not taken. */
  async run(number: Place | undefined): Promise<void> {
    const { scanner } = this;
    const page = number
      ? await lookAt(scanner, aroundNumber(number, 'door'), PIXELS.door)
      : await lookAnyWayUp(scanner, scanner.picture.whole, PIXELS.photo);
    const pieces = await this.readDown(page, weightsThatAddUp);
    const [codes, others] = partition(pieces, mayBeSizeType);
    await this.readAgain(codes, chooseSizeType);

    const table = tableOf(
      page,
      others.filter(({ box }) => !number || !contains(number.box, box)),
    );
    if (table && !weightsThatAddUp(this.lines)) await this.readTable(table);
    if (number && !chooseSizeType(this.lines)) await this.readUnder(number);
  }

  /** What has been read so far. */
  found(): Required<Pick<Reading, 'door' | 'doorFindings'>> {
    const sizeType = chooseSizeType(this.lines);
    const weights = weightsThatAddUp(this.lines) ?? labelledWeights(this.lines);
    const sightings = { sizeType, ...weights };
    return {
      door: {
        sizeType: sizeType?.value ?? null,
        maxGrossKg: weights.maxGrossKg?.kg ?? null,
        tareKg: weights.tareKg?.kg ?? null,
        payloadKg: weights.payloadKg?.kg ?? null,
      },
      doorFindings: DOOR_FIELDS.flatMap(field => {
        const sighting = sightings[field];
        return sighting
          ? [toFinding(field, sighting, this.scanner.picture.whole)]
          : [];
      }),
    };
  }

  /** The detector runs tightly set lines together, so each step relies on it less. */
  private async readTable(view: Box): Promise<void> {
    const page = await lookAt(this.scanner, view, PIXELS.table);
    const pieces = (await this.readDown(page, weightsThatAddUp)).filter(
      line => !isWord(line) && !VOLUME.test(line.compact),
    );
    const halves = await this.readUntil(
      pieces.filter(isMuddled).flatMap(({ box }) => halvesOf(box)),
      weightsThatAddUp,
    );
    const lines = [...halves, ...pieces];
    const figures = lines.filter(line => !isMuddled(line)).flatMap(figuresIn);
    const gauge = minBy(figures, ({ box }) => box.height);
    if (gauge)
      await this.readUntil(stripsOf(view, gauge.box), weightsThatAddUp);
    await this.readAgain(
      lines.filter(({ compact }) => /\d{3}/.test(compact)),
      weightsThatAddUp,
    );
  }

  private async readUnder(number: Place): Promise<void> {
    const view = aroundNumber(number, 'sizeType');
    const page = await lookAt(this.scanner, view, PIXELS.sizeType);
    const pieces = await this.readDown(page, chooseSizeType);
    await this.readAgain(pieces.filter(mayBeSizeType), chooseSizeType);
  }

  /** From the top, since under the weights there are only the volume and stickers. */
  private readDown({ view, boxes }: Page, question: Question): Promise<Line[]> {
    const level = boxes
      .filter(box => box.width > box.height)
      .slice(0, MOST_PIECES);
    return this.readUntil(
      sortBy(level, [box => offsetOf(view, box).down]),
      question,
    );
  }

  private async readAgain(pieces: Line[], question: Question): Promise<void> {
    for (const { ends, sides, stretch } of RECROPS) {
      const crops = pieces.map(({ box }) => pad(box, ends, sides));
      await this.readUntil(crops, question, stretch);
    }
  }

  /** Reads one box after another until the question has its answer. */
  private async readUntil(
    boxes: Box[],
    question: Question,
    stretch?: number,
  ): Promise<Line[]> {
    const start = this.lines.length;
    for (const box of boxes) {
      if (question(this.lines)) break;
      this.lines.push(await this.scanner.read(box, stretch));
    }
    return this.lines.slice(start);
  }
}
