import { type ReactElement, useState } from 'react';

import { useConfirm } from '@app/components/Confirm';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { useOnline, useOutboxCounts } from '@app/data';
import { signOut } from '@app/features/session/actions';
import { useStoreDispatch } from '@app/redux';

import { WaitingWorkSheet } from './WaitingWorkSheet';

const OFFLINE_QUESTION = {
  title: 'Sign out while offline?',
  message: 'Nobody can sign in on this device until it is connected again.',
  confirmLabel: 'Sign out',
};

export function SignOutRow(): ReactElement {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const online = useOnline();
  const { total } = useOutboxCounts();
  const [asking, setAsking] = useState(false);

  async function leave(): Promise<void> {
    if (total > 0) setAsking(true);
    else if (online || (await confirm(OFFLINE_QUESTION))) dispatch(signOut());
  }

  return (
    <>
      <Row
        kind="destructive"
        leading={<IconTile name="logout" color="wrong" />}
        label="Sign out"
        onPress={() => void leave()}
      />
      {asking && <WaitingWorkSheet onClose={() => setAsking(false)} />}
    </>
  );
}
