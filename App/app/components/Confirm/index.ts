export * from './Confirm';
export type { Question } from './ConfirmDialog';
