export * from './Icon';
export * from './iconNames';
export { IconTile } from './IconTile';
export * from './toneIcons';
