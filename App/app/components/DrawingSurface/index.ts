export * from './DrawingSurface';
