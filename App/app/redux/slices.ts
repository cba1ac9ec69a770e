import type {
  StateFromReducersMapObject,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import { crewSlice } from '@app/data/crew/slice';
import { visitSlice } from '@app/data/crew/visitSlice';
import { languageSlice, pinAskedSlice } from '@app/data/language/slice';
import { outboxSlice } from '@app/data/outbox/slice';
import { RECORD_TABLES, recordsSlice } from '@app/data/records/slice';
import { sessionSlice } from '@app/data/session/slice';
import { syncLogSlice } from '@app/data/sync/log';
import { syncSlice } from '@app/data/sync/slice';
import { captureSlice } from '@app/features/camera/slice';
import { wrongBoxesSlice } from '@app/features/reading/slice';
import { shipmentListSlice } from '@app/features/shipments/slice';

import { serverCache } from './serverCache';
import type { Services } from './services';

export const reducers = {
  capture: captureSlice.reducer,
  crew: crewSlice.reducer,
  language: languageSlice.reducer,
  outbox: outboxSlice.reducer,
  pinAsked: pinAskedSlice.reducer,
  records: recordsSlice.reducer,
  serverCache: serverCache.reducer,
  session: sessionSlice.reducer,
  shipmentList: shipmentListSlice.reducer,
  sync: syncSlice.reducer,
  syncLog: syncLogSlice.reducer,
  visit: visitSlice.reducer,
  wrongBoxes: wrongBoxesSlice.reducer,
};

/** The slices that outlive a restart. */
export const PERSISTED: readonly {
  name: keyof typeof reducers;
  tables: readonly string[];
}[] = [
  { name: 'capture', tables: [] },
  { name: 'crew', tables: ['passes'] },
  { name: 'language', tables: [] },
  { name: 'outbox', tables: ['entries'] },
  { name: 'records', tables: RECORD_TABLES },
  { name: 'session', tables: [] },
  { name: 'shipmentList', tables: [] },
  { name: 'syncLog', tables: [] },
  { name: 'wrongBoxes', tables: [] },
];

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type Dispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;
