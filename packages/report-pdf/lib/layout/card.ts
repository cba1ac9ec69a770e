import type { Figure } from '@stowshot/data';

import type { Box } from './boxes';
import type { Block } from './paginate';

/** The strip of a row in which one photo stands, with all that is said under it. */
export interface Card {
  figure: Figure;
  left: number;
  width: number;
}

/** What a layout sets under a row of photos. */
export interface UnderPhotos {
  /** The rows of each card. A page breaks between rows only if it must. */
  tables: Box[][];
  /** The values that were too long for their cards. */
  overflow: Block[];
}
