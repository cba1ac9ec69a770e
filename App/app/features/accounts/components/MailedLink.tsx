import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  type CodeDetails,
  i18n,
  isRetryable,
  joinWithStops,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { LoadingState } from '@app/components/EmptyState';
import { useOutage, useServerData, useUser } from '@app/data';

import { useWayHome } from '../hooks/useWayHome';
import { AccountFrame } from './AccountFrame';

export type CheckedLink = CodeDetails & { code: string };

interface MailedLinkProps {
  code: string | undefined;
  /** The screen that sends a new link. An invitation has none: only an admin can renew it. */
  renewAt?: 'SignUp' | 'Reset';
  children: (link: CheckedLink) => ReactElement;
}

const WHY_ENDED = {
  SignUp: (): string =>
    i18n.t(
      'It has expired, or has already been used. If you have made your account with it, sign in.',
    ),
  Reset: (): string => i18n.t('It has expired, or has already been used.'),
};

const whyInvitationEnded = (): string =>
  i18n.t(
    'If you have already accepted this invitation, sign in. If not, it has expired or was withdrawn or replaced: ask your admin to send it again.',
  );

/** Checks a link's code first, so that nobody fills in a form that cannot be sent. */
export function MailedLink({
  code,
  renewAt,
  children,
}: MailedLinkProps): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const outage = useOutage();
  const wayHome = useWayHome();
  const links = [wayHome];
  const { data, loading, problem, refresh } = useServerData(
    'describeCode',
    code ? { code } : null,
  );

  // The reply from an earlier look is still at hand when the code has been used since.
  const hasEnded = problem && !isRetryable(problem);
  if (code && data && !hasEnded) return children({ ...data, code });

  if (loading)
    return (
      <AccountFrame title={i18n.t('Checking your link')}>
        <LoadingState />
      </AccountFrame>
    );

  if (problem && !hasEnded)
    return (
      <AccountFrame
        title={i18n.t('Your link could not be checked')}
        lead={
          outage
            ? joinWithStops([
                outage.title,
                i18n.t('Your link opens as soon as the server can be reached.'),
              ])
            : problem.detail
        }
        links={links}
      >
        {outage?.retry && <Button large {...outage.retry} />}
        {!outage && (
          <Button
            large
            label={i18n.t('Try again')}
            onPress={() => void refresh()}
          />
        )}
      </AccountFrame>
    );

  if (problem?.accepted)
    return (
      <AccountFrame
        title={i18n.t('This invitation has been accepted')}
        lead={
          user
            ? i18n.t('You are signed in as {person}.', {
                person: user.email || user.displayName,
              })
            : i18n.t('Sign in with the address that it was sent to.')
        }
      >
        <Button
          large
          {...wayHome}
          label={user ? wayHome.label : i18n.t('Sign in')}
        />
      </AccountFrame>
    );

  // A sign-up link from before the server's first organisation was founded. A new one would not help.
  const isBarred = problem?.code === 'forbidden';
  const whyEnded = renewAt ? WHY_ENDED[renewAt] : whyInvitationEnded;
  return (
    <AccountFrame
      title={i18n.t('This link no longer works')}
      lead={isBarred ? problem.detail : whyEnded()}
      links={links}
    >
      {renewAt && !user && !isBarred && (
        <Button
          large
          label={i18n.t('Get a new link')}
          onPress={() => navigation.navigate(renewAt)}
        />
      )}
    </AccountFrame>
  );
}
