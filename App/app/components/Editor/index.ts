export * from './drafts';
export * from './Editor';
export * from './useDiscardGuard';
