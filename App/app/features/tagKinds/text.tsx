import type { ReactElement } from 'react';

import { describeSizeType } from '@stowshot/data';

import type { KindParts, SettingsProps } from './kind';
import { SettingChoice } from './SettingChoice';
import { TypedControl } from './TypedControl';

function TextSettings({ item, onChange }: SettingsProps): ReactElement {
  return (
    <SettingChoice
      label="AI fill reads from the door"
      options={[
        [undefined, 'Nothing'],
        [true, 'Size and type'],
      ]}
      value={item.doorSizeType || undefined}
      onChange={doorSizeType => onChange({ doorSizeType })}
    />
  );
}

export const text: KindParts = {
  name: 'Text',
  icon: 'text-short',
  explanation: 'Any text: typed, read from the photo or taken from a QR code.',
  Control: props => (
    <TypedControl
      {...props}
      field={{
        ...(props.item.doorSizeType && {
          mono: true,
          autoCapitalize: 'characters',
          hint: describeSizeType(props.tag.value),
        }),
      }}
    />
  ),
  typed: true,
  Settings: TextSettings,
  describeSettings: ({ doorSizeType }) => (doorSizeType ? 'From the door' : ''),
};
