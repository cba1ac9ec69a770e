import { clamp } from 'es-toolkit';

import type { Alphabet } from '../models/alphabet';
import { type BarcodeDecoder, readCodes } from '../models/barcodes';
import { detectText } from '../models/detector';
import { decodeGlyphs, decodePrint, type Glyph } from '../models/glyphs';
import type { Network } from '../models/network';
import type { Field } from '../picture/blobs';
import { type Box, slice } from '../picture/box';
import { Picture, type Pixels } from '../picture/picture';
import { raiseContrast, type Tile } from '../picture/tile';
import { type Line, lineOf, withSpaces } from './line';

export interface Models {
  detector: Network;
  recogniser: Network;
  alphabet: Alphabet;
  barcodes: BarcodeDecoder;
}

interface Toning {
  /** What the line is printed on. See `cutClear`. */
  subject?: Box;
  /** With light and dark swapped, the network makes other mistakes. */
  isNegative?: boolean;
}

/** The recogniser takes lines of this height, and answers for slices of this width. */
export const LINE_HEIGHT = 48;
const FRAME_WIDTH = 8;
const MOST_FRAMES = 200;
/** A peek covers this many heights of a line: about six characters. */
const PEEK_LENGTH = 2.6;
/** Time grows with a line's width, and most lettering reads as well when narrowed to this. */
const NARROWED = 0.8;
/** Rather than this share of a line, all of it is read. */
const MOST_OF_LINE = 0.72;

export class OutOfTimeError extends Error {
  constructor() {
    super('The photo could not be read within the time limit');
    this.name = 'OutOfTimeError';
  }
}

/** Runs the networks on one photo. It reads no box twice, and refuses once time is up. */
export class Scanner {
  readonly picture: Picture;
  private readonly deadline: number;
  private readonly lines = new Map<string, Line>();

  constructor(
    private readonly models: Models,
    pixels: Pixels,
    timeLimitMs = Infinity,
    private readonly signal?: AbortSignal,
  ) {
    this.picture = new Picture(pixels);
    this.deadline = Date.now() + timeLimitMs;
  }

  detect(view: Box, pixels: number, subject?: Box): Promise<Box[]> {
    this.checkTime();
    return detectText(
      this.models.detector,
      this.picture,
      view,
      pixels,
      subject,
    );
  }

  readCodes(view: Box): Promise<string[]> {
    return readCodes(this.models.barcodes, this.picture, view);
  }

  /** A line read with a `stretch` is widened, which gives a second opinion and parts narrow characters. */
  async read(box: Box, stretch = 1, toning: Toning = {}): Promise<Line> {
    const key = [
      box.x,
      box.y,
      box.width,
      box.height,
      Math.cos(box.angle),
      Math.sin(box.angle),
      stretch,
      toning.subject?.width ?? 0,
      toning.isNegative ? 1 : 0,
    ]
      .map(measure => Math.round(measure * 100))
      .join();
    const known = this.lines.get(key);
    if (known) return { ...known, box };
    const glyphs = decodeGlyphs(
      await this.recognise(this.cutLine(box, stretch, toning)),
      this.models.alphabet,
    );
    const line = lineOf(box, withSpaces(box, glyphs));
    this.lines.set(key, line);
    return line;
  }

  readQuickly(box: Box): Promise<Line> {
    return this.read(box, NARROWED);
  }

  linesRead(): Line[] {
    return [...this.lines.values()];
  }

  /** Reads the start of a line, which mostly tells whether the rest is worth the time. */
  async peek(box: Box, length = PEEK_LENGTH): Promise<Line> {
    const share = (length * box.height) / box.width;
    if (share >= MOST_OF_LINE) return this.readQuickly(box);
    const start = await this.readQuickly(slice(box, 0, share));
    const isWideLettering =
      length === PEEK_LENGTH && /^[A-Z]\w{1,3}$/.test(start.compact);
    return isWideLettering ? this.peek(box, 2 * length) : start;
  }

  async readTile(tile: Tile): Promise<Glyph[]> {
    return decodeGlyphs(
      await this.recognise(raiseContrast(tile)),
      this.models.alphabet,
    );
  }

  async readPrint(box: Box): Promise<ReturnType<typeof decodePrint>> {
    return decodePrint(
      await this.recognise(this.cutLine(box, 1)),
      this.models.alphabet,
    );
  }

  private cutLine(
    box: Box,
    stretch: number,
    { subject, isNegative }: Toning = {},
  ): Tile {
    const width = (LINE_HEIGHT * stretch * box.width) / box.height;
    const frames = clamp(Math.round(width / FRAME_WIDTH), 2, MOST_FRAMES);
    const tile = this.picture.cutClear(
      box,
      frames * FRAME_WIDTH,
      LINE_HEIGHT,
      subject,
    );
    return isNegative
      ? { ...tile, planes: tile.planes.map(level => -level) }
      : tile;
  }

  private recognise(tile: Tile): Promise<Field> {
    this.checkTime();
    return this.models.recogniser(tile);
  }

  private checkTime(): void {
    this.signal?.throwIfAborted();
    if (Date.now() >= this.deadline) throw new OutOfTimeError();
  }
}
