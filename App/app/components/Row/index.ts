export * from './ChoiceRow';
export * from './Row';
export * from './SwitchRow';
