import type { ReactElement } from 'react';

import { endpoints } from '@stowshot/data';

import { PasswordField } from '@app/components/PasswordField';
import { FormField } from '@app/components/TextField';
import { startSession } from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { useAccountForm } from '../hooks/useAccountForm';
import { NAME_INPUT } from '../inputs';
import { LinkForm, type LinkPage } from './LinkForm';

const schema = endpoints.confirmSignUp.input.omit({ code: true });

export function NewAccountForm(page: LinkPage): ReactElement {
  const { code, invitedTo } = page.link;
  const dispatch = useStoreDispatch();
  const form = useAccountForm({
    schema,
    defaultValues: { displayName: '', password: '' },
    send: values =>
      dispatch(startSession('confirmSignUp', { ...values, code })),
  });

  return (
    <LinkForm
      {...page}
      form={form}
      submitLabel={invitedTo ? 'Join' : 'Create account'}
    >
      <FormField {...NAME_INPUT} {...form.field('displayName')} />
      <PasswordField isNew label="Password" {...form.field('password')} />
    </LinkForm>
  );
}
