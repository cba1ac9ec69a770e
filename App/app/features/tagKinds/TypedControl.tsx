import { type ReactElement, useState } from 'react';

import {
  describeMismatch,
  i18n,
  isNumberKind,
  joinWithStops,
  type Mismatch,
  type NumberKind,
  presentTag,
  tagValueError,
  toSearchKey,
  type Words,
} from '@stowshot/data';

import { TextField, type TextFieldProps } from '@app/components/TextField';
import { numberVerdict } from '@app/utils/numberVerdict';

import type { ControlProps, KindParts } from './kind';

type FieldProps = Partial<TextFieldProps>;

const EFFECTS = {
  fills: {
    container: () =>
      i18n.t("Valid. Also fills the shipment's container number."),
    booking: () => i18n.t("Valid. Also fills the shipment's booking number."),
    seal: () => i18n.t("Valid. Also fills the shipment's seal number."),
  },
  changes: {
    container: () =>
      i18n.t("Valid. Also changes the shipment's container number."),
    booking: () => i18n.t("Valid. Also changes the shipment's booking number."),
    seal: () => i18n.t("Valid. Also changes the shipment's seal number."),
  },
} satisfies Record<string, Record<NumberKind, Words>>;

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
      ? joinWithStops([
          describeMismatch(mismatch),
          i18n.t('Are you on the right shipment?'),
        ])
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
      {...(effect && isNumberKind(kind) && { valid: EFFECTS[effect][kind]() })}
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
