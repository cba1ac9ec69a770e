import type { ReactElement } from 'react';

import { IconButton } from '@app/components/IconButton';

import type { ControlProps, KindParts } from './kind';
import { TypedControl } from './TypedControl';

function NumberControl(props: ControlProps): ReactElement {
  const { value } = props.tag;
  const opposite = value.startsWith('-') ? value.slice(1) : `-${value}`;
  return (
    <TypedControl
      {...props}
      field={{
        inputMode: 'decimal',
        // An iPhone's number pad has no minus, and reefers run below zero.
        trailing: (
          <IconButton
            icon="plus-minus-variant"
            label="Change sign"
            onPress={() => props.onChange({ value: opposite })}
          />
        ),
      }}
    />
  );
}

export const number: KindParts = {
  name: 'Number',
  icon: 'numeric',
  explanation: 'A count, weight or temperature, such as 12 or 12.5.',
  Control: NumberControl,
  typed: true,
};
