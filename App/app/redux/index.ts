export { everywhere } from './everywhere';
export { ActorContext, useStoreDispatch, useStoreSelector } from './hooks';
export type { AsyncThunk, Dispatch, RootState, Thunk } from './slices';
