export * from './EmptyState';
export * from './ErrorState';
export * from './FetchState';
export * from './LoadingState';
export { type Outage, OutageState } from './OutageState';
