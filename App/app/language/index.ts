export * from './hooks';
export { learn, speak } from './speech';
export { withLanguage } from './withLanguage';
