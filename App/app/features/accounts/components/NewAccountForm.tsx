import type { ReactElement } from 'react';

import { endpoints, i18n } from '@stowshot/data';

import { PasswordField } from '@app/components/PasswordField';
import { FormField } from '@app/components/TextField';
import { startSession } from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { useAccountForm } from '../hooks/useAccountForm';
import { nameInput } from '../inputs';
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
      submitLabel={
        invitedTo
          ? i18n.t({ id: 'Join [an organisation]', message: 'Join' })
          : i18n.t('Create account')
      }
    >
      <FormField {...nameInput()} {...form.field('displayName')} />
      <PasswordField
        isNew
        label={i18n.t('Password')}
        {...form.field('password')}
      />
    </LinkForm>
  );
}
