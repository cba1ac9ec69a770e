export * from './Screen';
export { TitleBar } from './TitleBar';
