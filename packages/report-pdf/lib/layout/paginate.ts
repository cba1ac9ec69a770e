import { sumBy } from 'es-toolkit';

import { i18n, type Photo } from '@stowshot/data';

import { groupNeighbours } from '../lists';
import { GUTTER, MARGIN } from '../style';
import { type Box, type Canvas, gap } from './boxes';

/** A photo's exact place on its page. */
export interface PlacedPhoto {
  photo: Photo;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A band across the page that is never split. */
export interface Block {
  height: number;
  /** How much of its height it can give up so that a page is filled. */
  slack?: number;
  /** Dropped where the block opens a page. */
  spaceAbove?: number;
  /** A heading: it moves to the next page rather than end this one. */
  keepWithNext?: boolean;
  /** A footnote: it takes the block above along rather than have a page to itself. */
  keepWithLast?: boolean;
  /** Goes above the block if that opens a page, to say what is being continued. */
  resumption?: () => Box;
  draw(x: number, top: number, height: number): void;
  photos?(x: number, top: number, height: number): PlacedPhoto[];
}

/** A heading, as it is repeated on a later page. */
export function continued(heading: string): string {
  return i18n.t(
    {
      id: '{heading}, continued [from the page before]',
      message: '{heading}, continued',
    },
    { heading },
  );
}

export interface Page {
  photos: PlacedPhoto[];
  /** Draws everything but the photos. */
  draw(): void;
}

// The gutter under a page's last row may reach into the footer's margin.
const roomOn = ({ body }: Canvas): number => body.height + GUTTER;
/** Photos shrink to admit another row only if more than this share of the page would otherwise stay empty. */
const TOLERATED_GAP = 1 / 8;

const heightOf = (blocks: readonly Block[]): number =>
  sumBy(blocks, block => block.height);
const slackOf = (blocks: readonly Block[]): number =>
  sumBy(blocks, block => block.slack ?? 0);

export function fitsOnePage(canvas: Canvas, blocks: readonly Block[]): boolean {
  return hasRoom(roomOn(canvas), [], blocks);
}

function hasRoom(
  room: number,
  page: readonly Block[],
  blocks: readonly Block[],
): boolean {
  const free = room - heightOf(page);
  const usable =
    free > TOLERATED_GAP * room ? free + slackOf(page) + slackOf(blocks) : free;
  return heightOf(blocks) <= usable;
}

function toPage(room: number, blocks: readonly Block[]): Page {
  const excess = heightOf(blocks) - room;
  const squeeze = excess > 0 ? excess / slackOf(blocks) : 0;
  let bottom = MARGIN;
  const places = blocks.map(block => {
    const top = bottom;
    bottom += block.height - squeeze * (block.slack ?? 0);
    return { block, top, height: bottom - top };
  });
  return {
    photos: places.flatMap(
      ({ block, top, height }) => block.photos?.(MARGIN, top, height) ?? [],
    ),
    draw: () =>
      places.forEach(({ block, top, height }) =>
        block.draw(MARGIN, top, height),
      ),
  };
}

export function paginate(canvas: Canvas, blocks: readonly Block[]): Page[] {
  const room = roomOn(canvas);
  const inseparables = groupNeighbours(
    blocks,
    (block, group) => block.keepWithLast ?? group.at(-1)?.keepWithNext ?? false,
  );
  const pages: Block[][] = [];
  for (const group of inseparables) {
    const page = pages.at(-1);
    const { resumption, spaceAbove = 0 } = group[0];
    const spaced = [gap(spaceAbove), ...group];
    if (page && hasRoom(room, page, spaced)) page.push(...spaced);
    else pages.push(resumption ? [resumption(), ...group] : group);
  }
  return pages.map(page => toPage(room, page));
}
