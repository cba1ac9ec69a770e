import { i18n } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import {
  selectOthersWork,
  useBackend,
  useOutboxCounts,
  useUser,
} from '@app/data';
import { useStoreSelector } from '@app/redux';

interface Leaving {
  /** Why leaving must wait, which only this device can know. */
  obstacle: string | undefined;
  /** Asks, and tells whether they have left. */
  leave: () => Promise<boolean>;
}

export function useLeaving(): Leaving {
  const backend = useBackend();
  const confirm = useConfirm();
  const orgId = useUser()?.orgId;
  const { total } = useOutboxCounts();
  const colleaguesWait = useStoreSelector(selectOthersWork).some(
    ({ owner }) => owner.orgId === orgId,
  );

  return {
    obstacle:
      total > 0 || colleaguesWait
        ? i18n.t(
            'This device has work that is not sent yet. Send or discard it under Uploads before you leave.',
          )
        : undefined,
    async leave() {
      const { id, name } = await backend.call('getOrganisation', {});
      const confirmed = await confirm({
        title: i18n.t('Leave {organisation} for good?', { organisation: name }),
        message: [
          i18n.t(
            'Nobody can open its steps or templates again, and its invitations are withdrawn.',
          ),
          i18n.t(
            'Your other devices are signed out. If work still waits on one of them, send it first: afterwards its photos can only be saved to that device.',
          ),
        ].join('\n\n'),
        confirmLabel: i18n.t({
          id: 'Leave [an organisation]',
          message: 'Leave',
        }),
        destructive: true,
      });
      if (!confirmed) return false;
      await backend.call('leaveOrganisation', { id });
      await backend.call('getMe', {});
      return true;
    },
  };
}
