export * from './Modal';
export { holdModals } from './useTurn';
