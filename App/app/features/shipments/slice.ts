import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whether a desk lists shipments as cards or as a table. */
export const shipmentListSlice = createSlice({
  name: 'shipmentList',
  initialState: { asTable: false },
  reducers: {
    tableSwitched(state, { payload }: PayloadAction<boolean>) {
      state.asTable = payload;
    },
  },
});

export const { tableSwitched } = shipmentListSlice.actions;
