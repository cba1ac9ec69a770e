import { type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { signOut, useOutboxCounts, useReach } from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { WaitingWorkSheet } from './WaitingWorkSheet';

const OUTAGE_TITLES = {
  offline: (): string => i18n.t('Sign out while offline?'),
  serverDown: (): string =>
    i18n.t('Sign out while the server is not answering?'),
};

export function SignOutRow(): ReactElement {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const reach = useReach();
  const { total } = useOutboxCounts();
  const [asking, setAsking] = useState(false);

  async function leave(): Promise<void> {
    if (total > 0) return setAsking(true);
    const sure =
      reach === 'online' ||
      (await confirm({
        title: OUTAGE_TITLES[reach](),
        message: i18n.t(
          'Nobody can sign in on this device until it reaches the server again.',
        ),
        confirmLabel: i18n.t('Sign out'),
      }));
    if (sure) dispatch(signOut());
  }

  return (
    <>
      <Row
        kind="destructive"
        leading={<IconTile name="logout" color="wrong" />}
        label={i18n.t('Sign out')}
        onPress={() => void leave()}
      />
      {asking && <WaitingWorkSheet onClose={() => setAsking(false)} />}
    </>
  );
}
