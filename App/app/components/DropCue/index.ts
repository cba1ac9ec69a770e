export * from './DropCue';
