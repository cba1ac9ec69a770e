import { i18n } from '@stowshot/data';

import type { TextFieldProps } from '@app/components/TextField';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export const emailInput = (): TextFieldProps => ({
  ...VERBATIM,
  label: i18n.t('E-mail address'),
  inputMode: 'email',
  // Password managers file a password under the field that is marked so.
  autoComplete: 'username',
});

export const ADDRESS_INPUT = {
  ...VERBATIM,
  inputMode: 'url',
  autoComplete: 'off',
} satisfies Partial<TextFieldProps>;

export const nameInput = (): TextFieldProps => ({
  label: i18n.t('Display name'),
  hint: i18n.t('Shown beside your photos and in reports'),
  autoCapitalize: 'words',
  autoComplete: 'name',
});

export const organisationInput = (): TextFieldProps => ({
  label: i18n.t('Organisation name'),
  autoCapitalize: 'words',
  autoComplete: 'organization',
});
