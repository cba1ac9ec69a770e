import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How the operator left the camera, so that it opens the same way. */
export const captureSlice = createSlice({
  name: 'capture',
  initialState: { severalPhotos: false, torch: false },
  reducers: {
    severalPhotosSwitched(state, { payload }: PayloadAction<boolean>) {
      state.severalPhotos = payload;
    },
    torchSwitched(state, { payload }: PayloadAction<boolean>) {
      state.torch = payload;
    },
  },
});

export const { severalPhotosSwitched, torchSwitched } = captureSlice.actions;
