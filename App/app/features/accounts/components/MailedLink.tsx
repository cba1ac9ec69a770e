import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type CodeDetails, isRetryable } from '@stowshot/data';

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
  Invitation:
    'If you have already accepted this invitation, sign in. If not, it has expired or was withdrawn or replaced: ask your admin to send it again.',
  SignUp:
    'It has expired, or has already been used. If you have made your account with it, sign in.',
  Reset: 'It has expired, or has already been used.',
};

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
      <AccountFrame title="Checking your link">
        <LoadingState />
      </AccountFrame>
    );

  if (problem && !hasEnded)
    return (
      <AccountFrame
        title="Your link could not be checked"
        lead={
          outage
            ? `${outage.title}. Your link opens as soon as the server can be reached.`
            : problem.detail
        }
        links={links}
      >
        {outage?.retry && <Button large {...outage.retry} />}
        {!outage && (
          <Button large label="Try again" onPress={() => void refresh()} />
        )}
      </AccountFrame>
    );

  if (problem?.accepted)
    return (
      <AccountFrame
        title="This invitation has been accepted"
        lead={
          user
            ? `You are signed in as ${user.email || user.displayName}.`
            : 'Sign in with the address that it was sent to.'
        }
      >
        <Button large {...wayHome} label={user ? wayHome.label : 'Sign in'} />
      </AccountFrame>
    );

  // A sign-up link from before the server's first organisation was founded. A new one would not help.
  const isBarred = problem?.code === 'forbidden';
  return (
    <AccountFrame
      title="This link no longer works"
      lead={isBarred ? problem.detail : WHY_ENDED[renewAt ?? 'Invitation']}
      links={links}
    >
      {renewAt && !user && !isBarred && (
        <Button
          large
          label="Get a new link"
          onPress={() => navigation.navigate(renewAt)}
        />
      )}
    </AccountFrame>
  );
}
