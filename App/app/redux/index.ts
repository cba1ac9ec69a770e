export { everywhere } from './everywhere';
export { useStoreDispatch, useStoreSelector } from './hooks';
export type { AsyncThunk, Dispatch, RootState, Thunk } from './slices';
