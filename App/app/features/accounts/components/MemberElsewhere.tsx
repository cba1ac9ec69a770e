import type { ReactElement } from 'react';

import { i18n, PROBLEMS } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { LoadingState } from '@app/components/EmptyState';
import { notifyOfError } from '@app/components/Notice';
import { Text } from '@app/components/Text';
import { enterOrganisation, useHasRole, useServerData } from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { useFieldlessForm } from '../hooks/useAccountForm';
import { useLeaving } from '../hooks/useLeaving';
import { useWayHome } from '../hooks/useWayHome';
import { AccountForm } from './AccountForm';
import { AccountFrame } from './AccountFrame';

interface MemberElsewhereProps {
  code: string;
  /** The name of the one that invites them. */
  organisation: string | undefined;
}

/** An invitation's page for someone who belongs to another organisation. */
export function MemberElsewhere({
  code,
  organisation,
}: MemberElsewhereProps): ReactElement {
  return (
    <AccountFrame
      title={PROBLEMS.already_member.message()}
      lead={
        organisation &&
        i18n.t(
          'You are invited to {organisation}, but an account is in one organisation at a time.',
          { organisation },
        )
      }
      links={[useWayHome()]}
    >
      <WayOut code={code} />
    </AccountFrame>
  );
}

function WayOut({ code }: { code: string }): ReactElement {
  const dispatch = useStoreDispatch();
  const isAdmin = useHasRole('admin');
  const { data, problem, refresh } = useServerData('getJoinOptions', {});
  const { obstacle, leave } = useLeaving();
  const form = useFieldlessForm(async () => {
    if (!(await leave())) return;
    // Leaving has closed this screen, so a refusal must come as a notice.
    await dispatch(enterOrganisation({ inviteCode: code })).catch(
      notifyOfError,
    );
  });

  if (problem)
    return (
      <Banner
        tone="wrong"
        message={problem.detail}
        action={{ label: i18n.t('Try again'), onPress: () => void refresh() }}
      />
    );
  if (!data) return <LoadingState />;
  if (!data.mayLeave)
    return (
      <Text variant="callout">
        {isAdmin
          ? i18n.t(
              'You can leave yours once it has no shipments, shared devices or other members. Otherwise, have another admin remove you, or ask for an invitation to another address.',
            )
          : i18n.t(
              'Have an admin remove you from your present one, or ask for an invitation to another address.',
            )}
      </Text>
    );
  if (obstacle) return <Banner tone="waiting" message={obstacle} />;
  return (
    <AccountForm form={form} submitLabel={i18n.t('Leave and join')}>
      <Text variant="callout">
        {i18n.t(
          'Yours has no shipments and no other members, so you can leave it.',
        )}
      </Text>
    </AccountForm>
  );
}
