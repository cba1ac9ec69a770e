// The part of this layer that only a shared device needs. It stands apart so that the website loads it only there.
export { checkIn, selectPhotosHeld } from './checkIn';
export { lockIfDue, pinWaitOf } from './limits';
export { listedWorker } from './slice';
export { unlock } from './unlock';
export { beginVisit, selectIsVisitOver } from './visit';
export { visitEnded } from './visitSlice';
