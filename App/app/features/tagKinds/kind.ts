import type { ComponentType } from 'react';

import type {
  Mismatch,
  TagItem,
  TagSettings,
  TagValue,
  Words,
} from '@stowshot/data';

import type { IconName } from '@app/components/Icon';
import type { TextFieldProps } from '@app/components/TextField';
import type { EnterProps } from '@app/hooks/useEnterKey';

export type FormItem = Omit<TagItem, 'order'>;

/** What only the shipment can say of a value. */
export interface TagRemarks {
  refusal?: string;
  warning?: string | null;
  mismatch?: Mismatch;
  /** What saving it does to the shipment's number. */
  effect?: 'fills' | 'changes';
}

export interface ControlProps extends TagRemarks {
  item: FormItem;
  /** Its value is empty until one is given. Only a saved one says whether it is valid. */
  tag: TagValue & { valid?: boolean };
  onChange: (tag: TagValue) => void;
  input: EnterProps & Pick<TextFieldProps, 'ref'>;
  onFocus: () => void;
  onBlur?: () => void;
}

export interface SettingsProps {
  item: FormItem;
  /** All the items of the step that is being edited. */
  items: readonly FormItem[];
  masterId: string | undefined;
  /** By the name of the setting. */
  errors: Partial<Record<string, string>>;
  /** Takes the settings that change. Undefined clears one. */
  onChange: (settings: TagSettings) => void;
}

/** How a kind of tag is answered, and how the step editor offers it. */
export interface KindParts {
  name: Words;
  icon: IconName;
  explanation: Words;
  /** Offered until the admin types a label of their own. */
  usualLabel?: Words;
  Control: ComponentType<ControlProps>;
  /** Its control is a text field, which Enter moves to and recognised text can fill. */
  typed?: boolean;
  Settings?: ComponentType<SettingsProps>;
  /** Its settings in a few words, for its row in the step editor. */
  describeSettings?: (item: TagSettings) => string;
}
