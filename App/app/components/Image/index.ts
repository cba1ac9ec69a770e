export * from './Image';
export * from './Thumbnail';
