export * from './ActionSheet';
