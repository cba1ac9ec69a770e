export { moved } from './places';
export * from './ReorderList';
