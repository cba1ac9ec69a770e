export * from './TapGuard';
