import { type ReactElement, useState } from 'react';

import {
  isKnownKind,
  isNumberKind,
  type KnownTagKind,
  type TagItem,
  tagValueError,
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

export function TagField({
  item: { kind, label, required },
  value,
  onChange,
  input,
  onFocus,
  onBlur,
  refusal,
  warning,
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
