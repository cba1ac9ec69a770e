import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { FormField, type FormFieldProps } from '@app/components/TextField';

interface PasswordFieldProps<
  Values extends FieldValues,
  Parsed,
> extends FormFieldProps<Values, Parsed> {
  /** States the rule, and lets a password manager suggest one. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  ...field
}: PasswordFieldProps<Values, Parsed>): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : null}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={`${shown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
          color="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
