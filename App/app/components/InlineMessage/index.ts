export * from './InlineMessage';
