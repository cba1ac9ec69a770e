import type { ReactElement } from 'react';

import { endpoints, i18n } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { PasswordField } from '@app/components/PasswordField';
import { startSession, useUser } from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch } from '@app/redux';

import { LinkForm } from '../components/LinkForm';
import { type CheckedLink, MailedLink } from '../components/MailedLink';
import { useAccountForm } from '../hooks/useAccountForm';
import { useWayHome } from '../hooks/useWayHome';

const schema = endpoints.confirmReset.input.omit({ code: true });

export function ResetConfirmScreen({
  route,
}: ScreenProps<'ResetConfirm'>): ReactElement {
  return (
    <MailedLink code={route.params?.code} renewAt="Reset">
      {link => <NewPasswordForm link={link} />}
    </MailedLink>
  );
}

function NewPasswordForm({ link }: { link: CheckedLink }): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const wayHome = useWayHome();
  const form = useAccountForm({
    schema,
    defaultValues: { password: '' },
    async send({ password }) {
      await dispatch(
        startSession('confirmReset', { code: link.code, password }),
      );
      notify(i18n.t('Password changed'));
      // Only a change of user closes the screen by itself.
      if (user?.email === link.email) wayHome.onPress();
    },
  });

  return (
    <LinkForm
      link={link}
      title={i18n.t('Choose a new password')}
      lead={i18n.t('This signs you in here, and out on every other device.')}
      form={form}
      submitLabel={i18n.t('Save and sign in')}
    >
      <PasswordField
        isNew
        which="new"
        label={i18n.t('New password')}
        {...form.field('password')}
      />
    </LinkForm>
  );
}
