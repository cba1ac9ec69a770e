export * from './FormField';
export * from './TextField';
