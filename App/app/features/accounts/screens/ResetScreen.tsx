import type { ReactElement } from 'react';

import type { ScreenProps } from '@app/navigation/routes';

import { LinkRequest } from '../components/LinkRequest';

export function ResetScreen({ route }: ScreenProps<'Reset'>): ReactElement {
  return (
    <LinkRequest
      call="requestReset"
      title="Reset your password"
      lead="We will send you a link for choosing a new one."
      email={route.params?.email}
      describeSent={email =>
        `If ${email} has an account, a link is on its way there.`
      }
    />
  );
}
