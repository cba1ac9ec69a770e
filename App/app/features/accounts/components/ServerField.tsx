import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { i18n } from '@stowshot/data';

import { FormField, type FormFieldProps } from '@app/components/TextField';

import { useServerChoice } from '../hooks/useServerChoice';
import { ADDRESS_INPUT } from '../inputs';

/** Asks a phone for its server. The website shows nothing. */
export function ServerField<Values extends FieldValues, Parsed>(
  field: Omit<FormFieldProps<Values, Parsed>, 'label'>,
): ReactElement | null {
  return useServerChoice().fixed ? null : (
    <FormField
      {...ADDRESS_INPUT}
      {...field}
      label={i18n.t('Server address')}
      placeholder="stowshot.company.com"
    />
  );
}
