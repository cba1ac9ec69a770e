import { type ReactElement, useState } from 'react';

import { i18n, type Invitation } from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useBackend, useFormatTime, useOnline } from '@app/data';
import { AddressSheet } from '@app/features/accounts/components/AddressSheet';
import { MailBadge } from '@app/features/accounts/components/MailBadge';
import { explainMail } from '@app/features/accounts/mail';

import { useStanding } from '../hooks/useStanding';

/** An invitation that is not yet accepted, and the sheet of what can be done about it. */
export function InvitationRow({
  invitation,
}: {
  invitation: Invitation;
}): ReactElement {
  const { id, email, expiresAt, mailStatus } = invitation;
  const backend = useBackend();
  const formatTime = useFormatTime();
  const standingOf = useStanding();
  const online = useOnline();
  const [sheet, setSheet] = useState<'actions' | 'address'>();
  const close = (): void => setSheet(undefined);
  const expired = Date.parse(expiresAt) < Date.now();
  const trouble = explainMail(invitation);
  const day = formatTime(expiresAt, 'shortDay');
  const ending = expired
    ? i18n.t(
        { id: 'Expired {day} [an invitation]', message: 'Expired {day}' },
        { day },
      )
    : i18n.t(
        { id: 'Expires {day} [an invitation]', message: 'Expires {day}' },
        { day },
      );
  const lines = [[...standingOf(invitation), ending].join(' · '), trouble];

  async function resend(to: string): Promise<void> {
    await backend.call('resendInvitation', { id, email: to });
    notify(i18n.t('An invitation will be mailed to {email}', { email: to }));
  }

  async function withdraw(): Promise<void> {
    await backend.call('withdrawInvitation', { id });
    notify(i18n.t('Invitation withdrawn'));
  }

  function closeFor(request: Promise<void>): void {
    close();
    request.catch(notifyOfError);
  }

  return (
    <>
      <Row
        leading={
          <Avatar
            name={email}
            tone={expired || mailStatus === 'failed' ? 'wrong' : 'waiting'}
          />
        }
        label={email}
        detail={lines.filter(Boolean).join('\n')}
        badge={<MailBadge status={mailStatus} />}
        onPress={online ? () => setSheet('actions') : undefined}
      />
      <Sheet visible={sheet === 'actions'} title={email} onClose={close}>
        <Group
          footer={i18n.t(
            "Each of these stops the earlier mail's link from working.",
          )}
        >
          <Row
            kind="action"
            icon="email-outline"
            label={i18n.t('Send again')}
            onPress={() => closeFor(resend(email))}
          />
          <Row
            kind="action"
            icon="pencil-outline"
            label={i18n.t('Correct the address')}
            onPress={() => setSheet('address')}
          />
          <Row
            kind="destructive"
            icon="close"
            label={i18n.t({
              id: 'Withdraw [an invitation]',
              message: 'Withdraw',
            })}
            onPress={() => closeFor(withdraw())}
          />
        </Group>
      </Sheet>
      {sheet === 'address' && (
        <AddressSheet
          email={email}
          note={trouble}
          send={resend}
          onClose={close}
        />
      )}
    </>
  );
}
