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

/** Each mistake is announced once, however many photos show it. */
export const wrongBoxesSlice = createSlice({
  name: 'wrongBoxes',
  initialState: [] as WrongBox[],
  reducers: {
    wrongBoxSeen(boxes, { payload: box }: PayloadAction<WrongBox>) {
      if (!boxes.some(seen => seen.answered && isSameMistake(seen, box)))
        boxes.push(box);
    },
    wrongBoxAnswered(boxes, { payload: box }: PayloadAction<WrongBox>) {
      for (const seen of boxes) seen.answered ||= isSameMistake(seen, box);
    },
  },
});

export const { wrongBoxSeen, wrongBoxAnswered } = wrongBoxesSlice.actions;
