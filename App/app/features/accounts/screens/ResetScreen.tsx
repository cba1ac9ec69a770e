import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import type { ScreenProps } from '@app/navigation/routes';

import { LinkRequest } from '../components/LinkRequest';

export function ResetScreen({ route }: ScreenProps<'Reset'>): ReactElement {
  return (
    <LinkRequest
      call="requestReset"
      title={i18n.t('Reset your password')}
      lead={i18n.t('We will send you a link for choosing a new one.')}
      email={route.params?.email}
      describeSent={email =>
        i18n.t('If {email} has an account, a link is on its way there.', {
          email,
        })
      }
    />
  );
}
