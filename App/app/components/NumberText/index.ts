export * from './NumberText';
