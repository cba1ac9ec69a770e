export * from './Notice';
export * from './notify';
