export * from './SplitView';
