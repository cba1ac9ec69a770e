export * from './BothValues';
