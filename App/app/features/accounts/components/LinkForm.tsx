import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import type { Action } from '@app/components/Button';
import { TextField } from '@app/components/TextField';
import { useUser } from '@app/data';

import type { Submission } from '../hooks/useAccountForm';
import { useServerChoice } from '../hooks/useServerChoice';
import { useWayHome } from '../hooks/useWayHome';
import { emailInput } from '../inputs';
import { AccountForm } from './AccountForm';
import { AccountFrame } from './AccountFrame';
import type { CheckedLink } from './MailedLink';

export interface LinkPage {
  link: CheckedLink;
  title: string;
  lead: string;
}

interface LinkFormProps extends LinkPage {
  form: Submission;
  submitLabel: string;
  links?: Action[];
  children?: ReactNode;
}

/** The one form that a mailed link leads to. It shows whose account it is about. */
export function LinkForm({
  link: { email },
  form,
  submitLabel,
  links = [],
  children,
  ...words
}: LinkFormProps): ReactElement {
  const user = useUser();
  const server = useServerChoice();
  const wayHome = useWayHome();
  return (
    <AccountFrame {...words} links={[...links, wayHome]}>
      {user && user.email !== email && (
        <Banner
          tone="waiting"
          title={i18n.t('This link is for someone else')}
          message={i18n.t(
            'Going on signs {person} out. Any work that waits to be sent stays on this device.',
            { person: user.email || user.displayName },
          )}
        />
      )}
      <AccountForm form={form} submitLabel={submitLabel}>
        <TextField
          {...emailInput()}
          readOnly
          value={email}
          hint={
            server.fixed
              ? null
              : i18n.t('On the server {address}', { address: server.serverUrl })
          }
          onSubmitEditing={form.submit}
        />
        {children}
      </AccountForm>
    </AccountFrame>
  );
}
