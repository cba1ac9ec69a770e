export * from './Chip';
export * from './ChipRow';
