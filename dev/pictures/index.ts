export { photograph } from './photograph';
export { drawBookingSheet } from './scenes/booking-sheet';
export type { Cargo } from './scenes/cargo';
export { drawCartonLabel } from './scenes/carton-label';
export type { Paint } from './scenes/container';
export { drawDoors } from './scenes/doors';
export { drawInterior } from './scenes/interior';
export { drawSeal } from './scenes/seal';
