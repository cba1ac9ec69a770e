import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { type Question, useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { signOut, useHasRole } from '@app/data';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

const stoppingQuestion = (): Question => ({
  title: i18n.t('Stop sharing this device?'),
  message: i18n.t(
    'No PIN will work on it until it scans a new code. Waiting work stays on it, for an admin who signs in here to send or save.',
  ),
  confirmLabel: i18n.t('Stop sharing'),
  destructive: true,
});

/** What Settings says of a shared device, in place of Sign out. Only an admin can end its enrolment. */
export function DeviceGroup(): ReactElement | null {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const isAdmin = useHasRole('admin');
  const roster = useStoreSelector(state => state.crew.roster);
  if (!roster) return null;

  async function stopSharing(): Promise<void> {
    if (await confirm(stoppingQuestion())) dispatch(signOut());
  }

  return (
    <Group
      label={i18n.t('This shared device')}
      footer={i18n.t(
        "It locks by itself when nobody uses it, and goes on sending everyone's work.",
      )}
    >
      <Row
        label={roster.device.name}
        detail={roster.siteName ?? roster.organisationName}
      />
      {isAdmin && (
        <Row
          kind="destructive"
          leading={<IconTile name="logout" color="wrong" />}
          label={i18n.t('Stop sharing this device')}
          onPress={() => void stopSharing()}
        />
      )}
    </Group>
  );
}
