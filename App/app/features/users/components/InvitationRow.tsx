import { type ReactElement, useState } from 'react';

import type { Invitation } from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useBackend, useFormatTime, useOnline } from '@app/data';
import { roleWords } from '@app/features/accounts/roles';

/** An invitation that is not yet accepted, and the sheet of what can be done about it. */
export function InvitationRow({
  invitation,
}: {
  invitation: Invitation;
}): ReactElement {
  const { id, email, role, expiresAt } = invitation;
  const backend = useBackend();
  const formatTime = useFormatTime();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const expired = Date.parse(expiresAt) < Date.now();

  function send(
    call: 'resendInvitation' | 'withdrawInvitation',
    done: string,
  ): void {
    setOpen(false);
    backend.call(call, { id }).then(() => notify(done), notifyOfError);
  }

  return (
    <>
      <Row
        leading={<Avatar name={email} tone={expired ? 'wrong' : 'waiting'} />}
        label={email}
        detail={`${roleWords(role).label} · ${expired ? 'Expired' : 'Expires'} ${formatTime(expiresAt, 'D MMM')}`}
        onPress={online ? () => setOpen(true) : undefined}
      />
      <Sheet visible={open} title={email} onClose={() => setOpen(false)}>
        <Group footer="Either way, the link that was sent before stops working.">
          <Row
            kind="action"
            icon="email-outline"
            label="Send again"
            onPress={() => send('resendInvitation', 'Invitation sent again')}
          />
          <Row
            kind="destructive"
            icon="close"
            label="Withdraw"
            onPress={() => send('withdrawInvitation', 'Invitation withdrawn')}
          />
        </Group>
      </Sheet>
    </>
  );
}
