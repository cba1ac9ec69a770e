import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import type { ScreenProps } from '@app/navigation/routes';

import { LinkRequest } from '../components/LinkRequest';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  return (
    <LinkRequest
      call="signUp"
      title={i18n.t('Create an account')}
      lead={i18n.t(
        'First we send a link, to confirm that the address is yours. If you were invited, use the link in your invitation instead.',
      )}
      email={route.params?.email}
      describeSent={email =>
        i18n.t('A message is on its way to {email}. Open it to continue.', {
          email,
        })
      }
    />
  );
}
