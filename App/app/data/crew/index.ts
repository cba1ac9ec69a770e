// The part of this layer that only a shared device needs. It stands apart so that the website loads it only there.
export { checkIn, selectPhotosHeld } from './checkIn';
export { lockIfDue, UNKNOWN_DEVICE } from './limits';
export { countDelaysDown, pinWaitOf } from './pinDelay';
export { listedWorker } from './slice';
export { unlock } from './unlock';
export { beginVisit, selectIsVisitOver } from './visit';
export { rescueEnded, visitEnded } from './visitSlice';
