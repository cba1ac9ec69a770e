export * from './HeaderAction';
export * from './Screen';
export { TitleBar } from './TitleBar';
