import type { ReactElement } from 'react';

import { hasRole, i18n, type User } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useOnline } from '@app/data';

import { useIsPast } from '../hooks/useIsPast';
import { usePinSlips } from '../hooks/usePinSlips';
import { AddPeopleRow } from './AddPeopleRow';

/** Adds people for shared devices, and prints every first PIN that has not been changed yet. */
export function PinActions({ users }: { users: User[] }): ReactElement {
  const online = useOnline();
  const isPast = useIsPast();
  const { busy, print } = usePinSlips();
  const unchanged = users.filter(
    user =>
      user.pinState === 'first' &&
      user.active &&
      hasRole(user, 'operator') &&
      !isPast(user),
  );
  return (
    <Group>
      <AddPeopleRow />
      {unchanged.length > 0 && (
        <Row
          kind="action"
          icon="printer-outline"
          label={i18n.t('Print first PINs')}
          value={busy ? i18n.t('Preparing…') : i18n.number(unchanged.length)}
          disabled={!online}
          onPress={print}
        />
      )}
    </Group>
  );
}
