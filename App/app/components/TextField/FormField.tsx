import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<
  Values extends FieldValues,
  Parsed,
> extends Omit<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. Move to it with the form's `setFocus`. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
