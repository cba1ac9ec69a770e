import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entry } from '../operation/entry';

export interface OutboxUpdate {
  put?: Entry[];
  remove?: string[];
}

const initialState: { entries: Record<string, Entry> } = { entries: {} };

/** Everyone's unsent work on this device. Signing out leaves it alone. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxUpdated({ entries }, { payload }: PayloadAction<OutboxUpdate>) {
      for (const id of payload.remove ?? []) delete entries[id];
      for (const entry of payload.put ?? []) entries[entry.id] = entry;
    },
  },
});

export const { outboxUpdated } = outboxSlice.actions;
