import type { ReactElement } from 'react';
import * as z from 'zod';

import { endpoints, PROBLEMS } from '@stowshot/data';

import { notifyOfError } from '@app/components/Notice';
import { PasswordField } from '@app/components/PasswordField';
import { enterOrganisation, startSession, useUser } from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch } from '@app/redux';

import { AccountFrame } from '../components/AccountFrame';
import { LinkForm, type LinkPage } from '../components/LinkForm';
import { type CheckedLink, MailedLink } from '../components/MailedLink';
import { NewAccountForm } from '../components/NewAccountForm';
import { useAccountForm } from '../hooks/useAccountForm';
import { useWayHome } from '../hooks/useWayHome';
import { roleWords } from '../roles';

export function InvitationScreen({
  route,
}: ScreenProps<'Invitation'>): ReactElement {
  return (
    <MailedLink code={route.params?.code}>
      {link => <Invitation link={link} />}
    </MailedLink>
  );
}

function Invitation({ link }: { link: CheckedLink }): ReactElement {
  const user = useUser();
  const wayHome = useWayHome();
  const name = link.invitedTo?.organisationName ?? 'the organisation';
  const page = {
    link,
    title: `Join ${name}`,
    lead: link.invitedTo ? roleWords(link.invitedTo.role).welcome : '',
  };

  if (!link.hasAccount) return <NewAccountForm {...page} />;
  if (user?.email !== link.email) return <SignInAndJoin {...page} />;
  if (user.orgId === null) return <Join {...page} />;
  return (
    <AccountFrame
      title={PROBLEMS.already_member.message}
      lead={`An account is in one organisation at a time. To join ${name}, have an admin remove you from your present one, or ask for an invitation to another address.`}
      links={[wayHome]}
    />
  );
}

function SignInAndJoin(page: LinkPage): ReactElement {
  const { email, code } = page.link;
  const dispatch = useStoreDispatch();
  const form = useAccountForm({
    schema: endpoints.signIn.input.omit({ email: true }),
    defaultValues: { password: '' },
    async send({ password }) {
      await dispatch(startSession('signIn', { email, password }));
      // Signing in has closed this screen, so a refusal must come as a notice.
      await dispatch(enterOrganisation({ inviteCode: code })).catch(
        notifyOfError,
      );
    },
  });

  return (
    <LinkForm {...page} form={form} submitLabel="Sign in and join">
      <PasswordField
        {...form.field('password')}
        label="Password"
        hint="You already have an account with this address"
      />
    </LinkForm>
  );
}

function Join(page: LinkPage): ReactElement {
  const dispatch = useStoreDispatch();
  const form = useAccountForm({
    schema: z.object({}),
    defaultValues: {},
    send: () => dispatch(enterOrganisation({ inviteCode: page.link.code })),
  });
  return <LinkForm {...page} form={form} submitLabel="Join" />;
}
