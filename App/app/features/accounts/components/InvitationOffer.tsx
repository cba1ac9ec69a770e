import type { ReactElement } from 'react';

import { i18n, type JoinOptions } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { enterOrganisation } from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { useFieldlessForm } from '../hooks/useAccountForm';
import { roleWords } from '../roles';
import { AccountForm } from './AccountForm';

/** An invitation to the signed-in person's address, which one press accepts. */
export function InvitationOffer({
  orgId,
  organisationName: organisation,
  inviterName: inviter,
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
        title={i18n.t('Your invitation to {organisation} has expired', {
          organisation,
        })}
        message={i18n.t(
          'Ask {inviter} to send it again. It then appears here.',
          { inviter },
        )}
      />
    );
  return (
    <AccountForm
      form={form}
      submitLabel={i18n.t('Join {organisation}', { organisation })}
    >
      <Banner
        icon="email-outline"
        title={i18n.t('{inviter} has invited you to {organisation}', {
          inviter,
          organisation,
        })}
        message={roleWords(role).welcome}
      />
    </AccountForm>
  );
}
