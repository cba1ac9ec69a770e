import { uniqWith } from 'es-toolkit';

import type { NumberKind } from '@stowshot/data';

import { Ballot } from './containers/ballot';
import {
  belongsToContainer,
  leadsAmong,
  showsDoorMarkings,
  skim,
} from './containers/skim';
import { columnLeads, readStacked } from './containers/stacked';
import {
  isTall,
  lookAnyWayUp,
  lookAt,
  mayLieSideways,
  type Page,
  type RatedPage,
  turnedBack,
} from './page/page';
import type { Scanner } from './page/scanner';
import { type Field, findFields } from './paperwork/fields';
import {
  arrangeOnSheet,
  readLabelled,
  readPrintedContainers,
} from './paperwork/numbers';
import { isPaperwork, readSheet } from './paperwork/sheet';
import { areaOf, type Box, coincide, turn } from './picture/box';
import { speaksOfOtherThings } from './seals/evidence';
import { SealSearch } from './seals/seal-search';
import type { Sighting } from './sighting';

/** The sizes at which the photo is seen. Most photos need only the first. */
const PIXELS = {
  glance: 512 * 384,
  lead: 512 * 224,
  columns: 1280 * 800,
  closeLook: 1024 * 736,
};
/** Enlarging a small photo by more than this, in area, shows nothing new. */
const MOST_ENLARGEMENT = 3;
/** If the photo has fewer than this many times the pixels of the first, quick look, that look has seen all there is. */
const UNSEEN_DETAIL = 2.2;
const MOST_LEADS = 2;
const MOST_LINES_ON_SEAL = 8;

/** Looks for the numbers in one photo, cheapest way first, and stops when it has them. */
export class Search {
  private readonly ballot = new Ballot();
  private readonly serials: Record<'booking' | 'seal', Sighting[]> = {
    booking: [],
    seal: [],
  };
  private readonly doubted = new Set<NumberKind>();
  private fields: Field[] = [];
  private hasReadSheet = false;
  private showsDoor = false;
  private isCrowded = false;

  constructor(
    private readonly scanner: Scanner,
    private readonly kinds: readonly NumberKind[],
  ) {}

  async run(): Promise<void> {
    const { whole } = this.scanner.picture;
    let page = await lookAnyWayUp(this.scanner, whole, PIXELS.glance);
    // A stacked number, or a name painted up a wall, can make an upright photo seem to lie on its side.
    const asTaken = turnedBack(page);
    if (asTaken) {
      await this.readColumns(asTaken);
      if (this.isOpen()) await skim(this.scanner, this.ballot, asTaken);
      if (this.hasUprightNumber()) page = { ...asTaken, legibility: 0 };
    }
    await this.readLines(page);
    if (this.fields.length > 0 && this.hasFound()) return;
    if (!asTaken) await this.readColumns(page);

    if (this.isOpen() && mayLieSideways(page))
      page = await this.lookSideways(page);
    await this.readSeal(page);
    const hasMoreToShow =
      this.showsDoor || areaOf(whole) > UNSEEN_DETAIL * PIXELS.glance;
    if (hasMoreToShow && this.isOpen()) await this.lookCloser(page);
  }

  /** What has been found of a kind so far, the most prominent first. */
  found(kind: NumberKind): Sighting[] {
    if (kind !== 'container') return this.serials[kind];
    return arrangeOnSheet(this.ballot.winners(), this.fields);
  }

  /** The kinds of number that seem to be there, but could not be read with confidence. */
  unsure(): NumberKind[] {
    return [...this.doubted].filter(kind => this.found(kind).length === 0);
  }

  private atMost(pixels: number): number {
    return Math.min(
      pixels,
      MOST_ENLARGEMENT * areaOf(this.scanner.picture.whole),
    );
  }

  private hasFound(): boolean {
    return this.kinds.some(kind => this.found(kind).length > 0);
  }

  private hasUprightNumber(): boolean {
    return this.ballot
      .winners()
      .some(
        ({ box }) =>
          Math.cos(box.angle) > Math.SQRT1_2 && this.ballot.isSettled(box),
      );
  }

  /** Whether another look could still bring something. A sheet has been seen closely already, and a door has only its own number. */
  private isOpen(): boolean {
    const hasReadDoor = this.showsDoor && this.ballot.isSettled();
    return !this.hasFound() && !this.hasReadSheet && !hasReadDoor;
  }

  /** Gives whichever reads better: the page, or the photo turned on its side. */
  private async lookSideways(page: RatedPage): Promise<RatedPage> {
    const view = turn(this.scanner.picture.whole, 1);
    const turned = await lookAnyWayUp(this.scanner, view, PIXELS.glance);
    await this.readLines(turned);
    return turned.legibility > page.legibility ? turned : page;
  }

  private async lookCloser({ view }: Page): Promise<void> {
    const closer = await lookAnyWayUp(
      this.scanner,
      view,
      this.atMost(PIXELS.closeLook),
    );
    await this.readLines(closer);
    if (!this.hasFound()) await this.readColumnsAt(closer.boxes);
  }

  private async readLines(page: Page): Promise<void> {
    const { scanner, ballot } = this;
    const peeks = await skim(scanner, ballot, page);
    this.showsDoor ||= showsDoorMarkings(scanner, page);
    this.isCrowded ||= this.showsDoor || peeks.some(speaksOfOtherThings);
    if (await isPaperwork(scanner, page, peeks)) await this.readPaperwork(page);
    if (this.fields.length > 0 || !this.kinds.includes('container')) return;
    for (const lead of leadsAmong(peeks).slice(0, MOST_LEADS)) {
      if (ballot.isSettled()) return;
      await skim(scanner, ballot, await lookAt(scanner, lead, PIXELS.lead));
    }
  }

  private async readPaperwork(page: Page): Promise<void> {
    const lines = await readSheet(this.scanner, page);
    this.hasReadSheet = true;
    this.isCrowded ||= lines.length > MOST_LINES_ON_SEAL;
    this.fields = findFields(lines);
    await readPrintedContainers(this.scanner, this.ballot, lines);
    for (const kind of ['booking', 'seal'] as const) {
      if (!this.kinds.includes(kind)) continue;
      for await (const sighting of readLabelled(
        this.scanner,
        this.fields,
        kind,
      ))
        this.serials[kind].push(sighting);
    }
  }

  private async readColumns({ boxes }: Page): Promise<void> {
    if (!this.kinds.includes('container')) return;
    const [best] = this.ballot.winners();
    const mayBeNearer = (box: Box): boolean =>
      isTall(box) && box.width > (best?.size ?? 0);
    await this.readColumnsAt(
      this.ballot.isSettled() ? boxes.filter(mayBeNearer) : boxes,
    );
    if (this.ballot.isSettled()) return;
    await readStacked(
      this.scanner,
      this.ballot,
      this.scanner.picture.whole,
      this.atMost(PIXELS.columns),
    );
  }

  /** Where the detector saw part of a column, the rest of the photo need not be searched. */
  private async readColumnsAt(boxes: Box[]): Promise<void> {
    const leads = uniqWith(columnLeads(boxes), coincide);
    for (const lead of leads.slice(0, MOST_LEADS)) {
      await readStacked(this.scanner, this.ballot, lead, PIXELS.lead);
      if (this.ballot.isSettled(lead)) return;
    }
  }

  private async readSeal(page: Page): Promise<void> {
    if (!this.kinds.includes('seal')) return;
    const containers = this.ballot.winners();
    const boxes = page.boxes.filter(
      box => !containers.some(number => coincide(number.box, box)),
    );
    const search = new SealSearch(this.scanner, {
      isSealStep: this.kinds.every(kind => kind === 'seal'),
      isCrowded: this.isCrowded || containers.length > 0,
      belongsToContainer: serial =>
        belongsToContainer(this.scanner, this.ballot, serial, PIXELS.lead),
    });
    // A sheet that was legible only once turned may have given one already.
    this.serials.seal.push(...(await search.run(boxes)));
    if (search.suspectsSeal()) this.doubted.add('seal');
  }
}
