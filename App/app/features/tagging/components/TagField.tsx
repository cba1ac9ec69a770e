import { type ReactElement, useState } from 'react';

import {
  describeMismatch,
  isKnownKind,
  isNumberKind,
  type KnownTagKind,
  type Mismatch,
  type TagItem,
  tagValueError,
  toNumberKey,
} from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { TextField, type TextFieldProps } from '@app/components/TextField';
import { CheckField } from '@app/features/photos/components/CheckField';
import { numberVerdict } from '@app/utils/numberVerdict';

export type FormItem = Pick<TagItem, 'id' | 'kind' | 'label' | 'required'>;

/** What only the shipment can say of a value. */
export interface TagRemarks {
  refusal?: string;
  warning?: string | null;
  mismatch?: Mismatch;
  /** What saving it does to the shipment's number. */
  effect?: 'fills' | 'changes';
}

interface TagFieldProps extends TagRemarks {
  item: FormItem;
  value: string;
  onChange: (text: string) => void;
  input: Pick<TextFieldProps, 'ref' | 'enterKeyHint' | 'onSubmitEditing'>;
  onFocus: () => void;
  onBlur?: () => void;
}

const SERIAL = { mono: true, autoCapitalize: 'characters' } as const;

const KEYPADS: Record<
  Exclude<KnownTagKind, 'check'>,
  Partial<TextFieldProps>
> = {
  title: {},
  text: {},
  container: SERIAL,
  booking: SERIAL,
  seal: SERIAL,
  qr: { mono: true, autoCapitalize: 'none' },
  number: { mono: true, inputMode: 'decimal' },
};

/** The first few characters of a seal are a valid seal too, so the expected number is not judged half typed. */
function mismatchVerdict(
  mismatch: Mismatch,
  text: string,
  typing: boolean,
): Partial<TextFieldProps> {
  const isUnderWay =
    typing &&
    toNumberKey(mismatch.expected ?? '').startsWith(toNumberKey(text));
  return isUnderWay
    ? { valid: null }
    : { flag: `${describeMismatch(mismatch)}. Are you on the right shipment?` };
}

export function TagField({
  item: { kind, label, required },
  value,
  onChange,
  input,
  onFocus,
  onBlur,
  refusal,
  warning,
  mismatch,
  effect,
}: TagFieldProps): ReactElement {
  const [typing, setTyping] = useState(false);
  const verdict = isNumberKind(kind)
    ? numberVerdict(kind, value, !typing)
    : { error: tagValueError(kind, value) };

  if (!isKnownKind(kind)) {
    return (
      <TextField
        readOnly
        label={label}
        required={required}
        value={value}
        warning="Update Stowshot to fill in this tag"
      />
    );
  }
  if (kind === 'check') {
    return (
      <CheckField
        label={label}
        required={required}
        value={value}
        error={refusal ?? verdict.error}
        onChange={onChange}
      />
    );
  }
  return (
    <TextField
      {...KEYPADS[kind]}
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
      onChangeText={onChange}
      onFocus={() => {
        setTyping(true);
        onFocus();
      }}
      onBlur={() => {
        setTyping(false);
        onBlur?.();
      }}
      trailing={
        // An iPhone's number pad has no minus, and reefers run below zero.
        kind === 'number' && (
          <IconButton
            icon="plus-minus-variant"
            label="Change sign"
            onPress={() =>
              onChange(value.startsWith('-') ? value.slice(1) : `-${value}`)
            }
          />
        )
      }
    />
  );
}
