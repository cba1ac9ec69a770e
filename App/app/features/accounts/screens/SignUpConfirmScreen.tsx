import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import type { ScreenProps } from '@app/navigation/routes';

import { MailedLink } from '../components/MailedLink';
import { NewAccountForm } from '../components/NewAccountForm';

export function SignUpConfirmScreen({
  route,
}: ScreenProps<'SignUpConfirm'>): ReactElement {
  return (
    <MailedLink code={route.params?.code} renewAt="SignUp">
      {link => (
        <NewAccountForm
          link={link}
          title={i18n.t('Finish signing up')}
          lead={i18n.t(
            'Your address is confirmed. Give your name and choose a password.',
          )}
        />
      )}
    </MailedLink>
  );
}
