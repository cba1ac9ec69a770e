export * from './Editor';
export * from './useDiscardGuard';
