export { CornerButtons } from './CornerButtons';
export * from './ZoomableImage';
