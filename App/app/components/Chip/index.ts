export * from './Chip';
export * from './ChipGroup';
export * from './ChipRow';
export * from './ChipTrack';
