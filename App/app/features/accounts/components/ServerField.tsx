import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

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
      label="Server address"
      placeholder="stowshot.company.com"
    />
  );
}
