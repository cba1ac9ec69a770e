import type { ReactElement } from 'react';

import type { JoinOptions } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { enterOrganisation } from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { useFieldlessForm } from '../hooks/useAccountForm';
import { roleWords } from '../roles';
import { AccountForm } from './AccountForm';

/** An invitation to the signed-in person's address, which one press accepts. */
export function InvitationOffer({
  orgId,
  organisationName,
  inviterName,
  role,
  expired,
}: JoinOptions['invitations'][number]): ReactElement {
  const dispatch = useStoreDispatch();
  const form = useFieldlessForm(() =>
    dispatch(enterOrganisation({ invitingOrgId: orgId })),
  );

  if (expired)
    return (
      <Banner
        tone="waiting"
        icon="email-outline"
        title={`Your invitation to ${organisationName} has expired`}
        message={`Ask ${inviterName} to send it again. It then appears here.`}
      />
    );
  return (
    <AccountForm form={form} submitLabel={`Join ${organisationName}`}>
      <Banner
        icon="email-outline"
        title={`${inviterName} has invited you to ${organisationName}`}
        message={roleWords(role).welcome}
      />
    </AccountForm>
  );
}
