export * from './ChoiceRow';
export { MoreRow } from './MoreRow';
export * from './Row';
export * from './SwitchRow';
