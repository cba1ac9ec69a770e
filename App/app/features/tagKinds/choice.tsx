import { type ReactElement, useState } from 'react';
import { clamp } from 'es-toolkit';

import { i18n, joinWithCommas, normaliseTagValue } from '@stowshot/data';

import { TextField } from '@app/components/TextField';

import type { ControlProps, KindParts, SettingsProps } from './kind';
import { OptionControl } from './OptionControl';

const FEWEST_LINES = 4;
const MOST_LINES = 12;

function ChoiceControl(props: ControlProps): ReactElement {
  const { item, tag } = props;
  const { options = [] } = item;
  const value = normaliseTagValue(item, tag.value);
  // What was recorded stays in view, though it may be no option.
  const labels = [...new Set([...options, value])].filter(Boolean);

  function hint(): string | undefined {
    if (value && !options.includes(value))
      return i18n.t(
        'This answer is no longer offered. It stays unless you choose another.',
      );
    return options.length === 0 ? i18n.t('No options yet') : undefined;
  }
  return (
    <OptionControl
      {...props}
      tag={{ ...tag, value }}
      options={labels.map(label => ({ value: label, label }))}
      hint={hint()}
    />
  );
}

function linesOf(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

/** One field for all the options, so that a list can be pasted in. */
function ChoiceSettings({
  item,
  errors,
  onChange,
}: SettingsProps): ReactElement {
  const listed = (item.options ?? []).join('\n');
  const [typed, setTyped] = useState(listed);
  // Blank lines stay while the admin types, unless the options have been replaced by a colleague's.
  const text = linesOf(typed).join('\n') === listed ? typed : listed;
  const lines = text.split('\n').length;
  return (
    <TextField
      label={i18n.t({ id: 'Options [of a choice]', message: 'Options' })}
      multiline
      numberOfLines={clamp(lines, FEWEST_LINES, MOST_LINES)}
      textAlignVertical="top"
      value={text}
      hint={i18n.t(
        'One on each line. Answers already recorded stay as they are.',
      )}
      error={errors.options}
      onChangeText={changed => {
        setTyped(changed);
        onChange({ options: linesOf(changed) });
      }}
    />
  );
}

export const choice: KindParts = {
  name: () => i18n.t({ id: 'Choice [a kind of tag]', message: 'Choice' }),
  icon: 'format-list-bulleted',
  explanation: () =>
    i18n.t('One of a list of your own, such as Dry, Damp or Wet.'),
  Control: ChoiceControl,
  Settings: ChoiceSettings,
  describeSettings: ({ options = [] }) => joinWithCommas(options),
};
