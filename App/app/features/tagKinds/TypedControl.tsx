import { type ReactElement, useState } from 'react';

import {
  describeMismatch,
  isNumberKind,
  type Mismatch,
  presentTag,
  tagValueError,
  toSearchKey,
} from '@stowshot/data';

import { TextField, type TextFieldProps } from '@app/components/TextField';
import { numberVerdict } from '@app/utils/numberVerdict';

import type { ControlProps, KindParts } from './kind';

type FieldProps = Partial<TextFieldProps>;

/** The first few characters of a seal or a weight are valid too, so a value that more typing can put right is not judged. */
function mismatchVerdict(
  mismatch: Mismatch,
  text: string,
  typing: boolean,
): FieldProps {
  const isUnderWay =
    typing &&
    (!!mismatch.limit ||
      toSearchKey(mismatch.expected ?? '').startsWith(toSearchKey(text)));
  if (isUnderWay) return { valid: null };
  return {
    flag: isNumberKind(mismatch.kind)
      ? `${describeMismatch(mismatch)}. Are you on the right shipment?`
      : describeMismatch(mismatch),
  };
}

/** A text field that is checked as it is typed. `field` gives its keypad, hint and buttons. */
export function TypedControl({
  field,
  item,
  tag,
  onChange,
  input,
  onFocus,
  onBlur,
  refusal,
  warning,
  mismatch,
  effect,
}: ControlProps & { field: FieldProps }): ReactElement {
  const { kind, label, required } = item;
  const { value } = tag;
  const [typing, setTyping] = useState(false);
  const verdict = isNumberKind(kind)
    ? numberVerdict(kind, value, !typing)
    : { error: tagValueError(item, value) };

  return (
    <TextField
      mono={presentTag(item, tag).monospaced}
      {...field}
      {...input}
      label={label}
      required={required}
      value={value}
      {...verdict}
      {...(refusal && { error: refusal })}
      {...(effect && {
        valid: `Valid. Also ${effect} the shipment's ${kind} number.`,
      })}
      warning={warning}
      {...(mismatch && mismatchVerdict(mismatch, value, typing))}
      onChangeText={text => onChange({ value: text })}
      onFocus={() => {
        setTyping(true);
        onFocus();
      }}
      onBlur={() => {
        setTyping(false);
        onBlur?.();
      }}
    />
  );
}

/** For a kind that needs no more than a text field. */
export function typedIn(
  field: FieldProps,
): Pick<KindParts, 'Control' | 'typed'> {
  return {
    Control: props => <TypedControl {...props} field={field} />,
    typed: true,
  };
}
