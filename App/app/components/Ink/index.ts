export * from './Ink';
