import type { ReactElement } from 'react';

import { describeSizeType, i18n } from '@stowshot/data';

import type { KindParts, SettingsProps } from './kind';
import { SettingChoice } from './SettingChoice';
import { TypedControl } from './TypedControl';

function TextSettings({ item, onChange }: SettingsProps): ReactElement {
  return (
    <SettingChoice
      label={i18n.t('AI fill reads from the door')}
      options={[
        [undefined, i18n.t('Nothing')],
        [true, i18n.t('Size and type')],
      ]}
      value={item.doorSizeType || undefined}
      onChange={doorSizeType => onChange({ doorSizeType })}
    />
  );
}

export const text: KindParts = {
  name: () => i18n.t({ id: 'Text [a kind of tag]', message: 'Text' }),
  icon: 'text-short',
  explanation: () =>
    i18n.t('Any text: typed, read from the photo or taken from a QR code.'),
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
  describeSettings: ({ doorSizeType }) =>
    doorSizeType ? i18n.t('From the door') : '',
};
