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

/** Checks a link's code first, so that nobody fills in a form that cannot be sent. */
export function MailedLink({
  code,
  renewAt,
  children,
}: MailedLinkProps): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const outage = useOutage();
  const links = [useWayHome()];
  const { data, loading, problem, refresh } = useServerData(
    'describeCode',
    code ? { code } : null,
  );

  if (code && data) return children({ ...data, code });

  if (loading)
    return (
      <AccountFrame title="Checking your link">
        <LoadingState />
      </AccountFrame>
    );

  if (problem && isRetryable(problem))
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

  const advice = renewAt ? '' : ' Ask your admin to send the invitation again.';
  return (
    <AccountFrame
      title="This link no longer works"
      lead={`It has expired, or has already been used.${advice}`}
      links={links}
    >
      {renewAt && !user && (
        <Button
          large
          label="Get a new link"
          onPress={() => navigation.navigate(renewAt)}
        />
      )}
    </AccountFrame>
  );
}
