export * from './LaunchScreen';
export * from './Mark';
