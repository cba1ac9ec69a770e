import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { signOut } from '@app/data';
import { useStoreDispatch } from '@app/redux';

/** Ends the device's enrolment, after a question that gives this warning. */
export function StopSharingRow({ warning }: { warning: string }): ReactElement {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();

  async function stopSharing(): Promise<void> {
    const isSure = await confirm({
      title: i18n.t('Stop sharing this device?'),
      message: warning,
      confirmLabel: i18n.t('Stop sharing'),
      destructive: true,
    });
    if (isSure) dispatch(signOut());
  }

  return (
    <Row
      kind="destructive"
      leading={<IconTile name="logout" color="wrong" />}
      label={i18n.t('Stop sharing this device')}
      onPress={() => void stopSharing()}
    />
  );
}
