import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Finding, TagSource } from '@stowshot/data';

/** A container that was read in a photo, and is not the one that its shipment expects. */
export interface WrongBox {
  /** Who had the photo read. The next person on a shared device is warned afresh. */
  userId: string;
  shipmentId: string;
  photoId: string;
  expected: string;
  finding: Finding;
  aspectRatio: number;
  source: TagSource;
  answered?: boolean;
}

const isSameMistake = (a: WrongBox, b: WrongBox): boolean =>
  a.userId === b.userId &&
  a.shipmentId === b.shipmentId &&
  a.expected === b.expected &&
  a.finding.value === b.finding.value;

/** A warning that no longer applies is never answered, and so never removed. The oldest are dropped to make room. */
const BOXES_KEPT = 100;

const initialState: { boxes: WrongBox[] } = { boxes: [] };

/** Each mistake is announced until it is answered, and then no more, however many photos show it. */
export const wrongBoxesSlice = createSlice({
  name: 'wrongBoxes',
  initialState,
  reducers: {
    wrongBoxSeen(state, { payload: box }: PayloadAction<WrongBox>) {
      const isKnown = state.boxes.some(
        seen =>
          isSameMistake(seen, box) &&
          (seen.photoId === box.photoId || seen.answered),
      );
      if (!isKnown) state.boxes = [...state.boxes, box].slice(-BOXES_KEPT);
    },
    /** Keeps the warnings of these shipments, and forgets the rest. */
    wrongBoxesKeptFor(state, { payload: ids }: PayloadAction<string[]>) {
      if (state.boxes.some(box => !ids.includes(box.shipmentId)))
        state.boxes = state.boxes.filter(box => ids.includes(box.shipmentId));
    },
    wrongBoxAnswered({ boxes }, { payload: box }: PayloadAction<WrongBox>) {
      for (const seen of boxes) seen.answered ||= isSameMistake(seen, box);
    },
  },
});

export const { wrongBoxSeen, wrongBoxesKeptFor, wrongBoxAnswered } =
  wrongBoxesSlice.actions;
