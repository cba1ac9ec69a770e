import type { Photo } from '@stowshot/data';

import { groupNeighbours, sumOf } from '../lists';
import { BODY, GUTTER, PAGE } from '../style';
import type { Box } from './boxes';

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
  /** A heading: it moves to the next page rather than end this one. */
  keepWithNext?: boolean;
  /** Goes above the block if that opens a page, to say what is being continued. */
  resumption?: () => Box;
  draw(x: number, top: number, height: number): void;
  photos?(x: number, top: number, height: number): PlacedPhoto[];
}

export interface Page {
  photos: PlacedPhoto[];
  /** Draws everything but the photos. */
  draw(): void;
}

// The gutter under a page's last row may reach into the footer's margin.
const ROOM = BODY.height + GUTTER;
/** Photos shrink to admit another row only if more than this would otherwise stay empty. */
const TOLERATED_GAP = BODY.height / 8;

const heightOf = (blocks: readonly Block[]): number =>
  sumOf(blocks, block => block.height);
const slackOf = (blocks: readonly Block[]): number =>
  sumOf(blocks, block => block.slack ?? 0);

export function fitsOnePage(blocks: readonly Block[]): boolean {
  return hasRoom([], blocks);
}

function hasRoom(page: readonly Block[], blocks: readonly Block[]): boolean {
  const free = ROOM - heightOf(page);
  const usable =
    free > TOLERATED_GAP ? free + slackOf(page) + slackOf(blocks) : free;
  return heightOf(blocks) <= usable;
}

function toPage(blocks: readonly Block[]): Page {
  const excess = heightOf(blocks) - ROOM;
  const squeeze = excess > 0 ? excess / slackOf(blocks) : 0;
  let bottom = PAGE.margin;
  const places = blocks.map(block => {
    const top = bottom;
    bottom += block.height - squeeze * (block.slack ?? 0);
    return { block, top, height: bottom - top };
  });
  return {
    photos: places.flatMap(
      ({ block, top, height }) =>
        block.photos?.(PAGE.margin, top, height) ?? [],
    ),
    draw: () =>
      places.forEach(({ block, top, height }) =>
        block.draw(PAGE.margin, top, height),
      ),
  };
}

export function paginate(blocks: readonly Block[]): Page[] {
  const inseparables = groupNeighbours(
    blocks,
    (_block, group) => group.at(-1)?.keepWithNext ?? false,
  );
  const pages: Block[][] = [];
  for (const group of inseparables) {
    const page = pages.at(-1);
    const { resumption } = group[0];
    if (page && hasRoom(page, group)) page.push(...group);
    else pages.push(resumption ? [resumption(), ...group] : group);
  }
  return pages.map(toPage);
}
