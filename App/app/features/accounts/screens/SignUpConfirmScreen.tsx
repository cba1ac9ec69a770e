import type { ReactElement } from 'react';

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
          title="Finish signing up"
          lead="Your address is confirmed. Give your name and choose a password."
        />
      )}
    </MailedLink>
  );
}
