import { type ReactElement, use } from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';

import { endpoints, i18n } from '@stowshot/data';

import { notify, notifyOfError } from '@app/components/Notice';
import { PasswordField } from '@app/components/PasswordField';
import {
  enterOrganisation,
  startSession,
  useBackend,
  useUser,
} from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { LinkForm, type LinkPage } from '../components/LinkForm';
import { type CheckedLink, MailedLink } from '../components/MailedLink';
import { MemberElsewhere } from '../components/MemberElsewhere';
import { NewAccountForm } from '../components/NewAccountForm';
import { useAccountForm, useFieldlessForm } from '../hooks/useAccountForm';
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
  const organisation = link.invitedTo?.organisationName;
  const page = {
    link,
    title: organisation
      ? i18n.t('Join {organisation}', { organisation })
      : i18n.t('Join the organisation'),
    lead: link.invitedTo ? roleWords(link.invitedTo.role).welcome : '',
  };

  if (!link.hasAccount) return <NewAccountForm {...page} />;
  if (user?.email !== link.email) return <SignInAndJoin {...page} />;
  if (user.orgId === null) return <Join {...page} />;
  return <MemberElsewhere code={link.code} organisation={organisation} />;
}

function SignInAndJoin(page: LinkPage): ReactElement {
  const { email, code } = page.link;
  const backend = useBackend();
  const dispatch = useStoreDispatch();
  const someoneElse = useUser();
  // The container's navigation and not this screen's, since signing in closes the screen.
  const navigation = use(NavigationContainerRefContext);

  function explainRefusal(error: unknown): void {
    if (problemOf(error).code === 'already_member')
      navigation?.navigate('Invitation', { code });
    else notifyOfError(error);
  }

  const form = useAccountForm({
    schema: endpoints.signIn.input.omit({ email: true }),
    defaultValues: { password: '' },
    async send({ password }) {
      await dispatch(startSession('signIn', { email, password }));
      await dispatch(enterOrganisation({ inviteCode: code })).catch(
        explainRefusal,
      );
    },
  });

  async function resetPassword(): Promise<void> {
    // That screen exists only while nobody is signed in.
    if (!someoneElse) return navigation?.navigate('Reset', { email });
    await backend.call('requestReset', { email });
    notify(
      i18n.t('A link for choosing a new password is on its way to {email}', {
        email,
      }),
    );
  }

  return (
    <LinkForm
      {...page}
      form={form}
      submitLabel={i18n.t('Sign in and join')}
      links={[
        {
          label: i18n.t('Forgot password?'),
          onPress: () => void resetPassword().catch(notifyOfError),
        },
      ]}
    >
      <PasswordField
        {...form.field('password')}
        label={i18n.t('Password')}
        hint={i18n.t('You already have an account with this address')}
      />
    </LinkForm>
  );
}

function Join(page: LinkPage): ReactElement {
  const dispatch = useStoreDispatch();
  const form = useFieldlessForm(() =>
    dispatch(enterOrganisation({ inviteCode: page.link.code })),
  );
  return (
    <LinkForm
      {...page}
      form={form}
      submitLabel={i18n.t({ id: 'Join [an organisation]', message: 'Join' })}
    />
  );
}
