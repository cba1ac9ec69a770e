export { OptionField } from './OptionField';
export type { Option } from './OptionTile';
