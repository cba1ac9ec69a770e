import type { TextFieldProps } from '@app/components/TextField';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export const EMAIL_INPUT = {
  ...VERBATIM,
  label: 'E-mail address',
  inputMode: 'email',
  // Password managers file a password under the field that is marked so.
  autoComplete: 'username',
} satisfies TextFieldProps;

export const ADDRESS_INPUT = {
  ...VERBATIM,
  inputMode: 'url',
  autoComplete: 'off',
} satisfies Partial<TextFieldProps>;

export const NAME_INPUT = {
  label: 'Display name',
  hint: 'Shown beside your photos and in reports',
  autoCapitalize: 'words',
  autoComplete: 'name',
} satisfies TextFieldProps;

export const ORGANISATION_INPUT = {
  label: 'Organisation name',
  autoCapitalize: 'words',
  autoComplete: 'organization',
} satisfies TextFieldProps;
