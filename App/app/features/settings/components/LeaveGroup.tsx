import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useOnline, useServerData } from '@app/data';
import { useLeaving } from '@app/features/accounts/hooks/useLeaving';
import { useStoreSelector } from '@app/redux';

/** The way out of an organisation that was founded by mistake. Any other shows nothing. */
export function LeaveGroup(): ReactElement | null {
  const online = useOnline();
  const hasShipments = useStoreSelector(
    state => Object.keys(state.records.shipments).length > 0,
  );
  const { data } = useServerData('getJoinOptions', hasShipments ? null : {});
  const { obstacle, leave } = useLeaving();
  if (!data?.mayLeave) return null;
  return (
    <Group
      footer={
        obstacle ??
        i18n.t(
          'To join another organisation, leave this one. You can do so while it has no shipments and no other members.',
        )
      }
    >
      <Row
        kind="destructive"
        icon="logout"
        label={i18n.t('Leave organisation')}
        disabled={!online || !!obstacle}
        onPress={() => void leave().catch(notifyOfError)}
      />
    </Group>
  );
}
