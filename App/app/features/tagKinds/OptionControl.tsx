import type { ReactElement } from 'react';

import { describeMismatch, tagValueError } from '@stowshot/data';

import { InlineMessage } from '@app/components/InlineMessage';
import { type Option, OptionField } from '@app/components/OptionField';

import type { ControlProps } from './kind';

interface OptionControlProps extends ControlProps {
  options: readonly Option[];
  /** Shown while nothing is wrong. */
  hint?: string;
}

function Remark({
  item,
  tag,
  refusal,
  mismatch,
  hint,
}: OptionControlProps): ReactElement | null {
  const error = refusal ?? (tag.valid ? null : tagValueError(item, tag.value));
  if (error) return <InlineMessage tone="wrong" message={error} />;
  if (mismatch)
    return (
      <InlineMessage
        tone="wrong"
        icon="flag"
        message={describeMismatch(mismatch)}
      />
    );
  return hint ? <InlineMessage tone="muted" message={hint} /> : null;
}

/** For a kind that is answered in one tap. */
export function OptionControl(props: OptionControlProps): ReactElement {
  const { item, tag, options, onChange } = props;
  return (
    <OptionField
      label={item.label}
      required={item.required}
      options={options}
      value={tag.value}
      onChange={value => onChange({ value })}
    >
      <Remark {...props} />
    </OptionField>
  );
}
