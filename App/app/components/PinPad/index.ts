export * from './PinPad';
