export * from './PhotoTile';
