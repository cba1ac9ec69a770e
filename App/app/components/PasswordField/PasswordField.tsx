import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { i18n, MIN_PASSWORD_LENGTH } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { FormField, type FormFieldProps } from '@app/components/TextField';

const TOGGLES = {
  only: {
    show: () => i18n.t('Show password'),
    hide: () => i18n.t('Hide password'),
  },
  current: {
    show: () => i18n.t('Show current password'),
    hide: () => i18n.t('Hide current password'),
  },
  new: {
    show: () => i18n.t('Show new password'),
    hide: () => i18n.t('Hide new password'),
  },
};

interface PasswordFieldProps<
  Values extends FieldValues,
  Parsed,
> extends FormFieldProps<Values, Parsed> {
  /** States the rule, and lets a password manager suggest one. */
  isNew?: boolean;
  /** Where the label says more than "Password", the button that shows it does too. */
  which?: keyof typeof TOGGLES;
}

export function PasswordField<Values extends FieldValues, Parsed>({
  isNew,
  which = 'only',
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
      hint={
        isNew
          ? i18n.t('At least {least} characters', {
              least: MIN_PASSWORD_LENGTH,
            })
          : null
      }
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={TOGGLES[which][shown ? 'hide' : 'show']()}
          color="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
