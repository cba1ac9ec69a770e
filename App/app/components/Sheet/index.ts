export * from './Sheet';
export { SheetSearch } from './SheetSearch';
