export * from './StopWarning';
