import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import {
  sameOrganisation,
  selectOthersWork,
  selectOwner,
  sendOnBehalfOf,
  useHasRole,
} from '@app/data';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { describeAmount } from '../describe';

/** What others left unsent on a shared device. */
export function OthersWorkGroup(): ReactElement | null {
  const dispatch = useStoreDispatch();
  const others = useStoreSelector(selectOthersWork);
  const me = useStoreSelector(selectOwner);
  const isAdmin = useHasRole('admin');
  if (others.length === 0) return null;

  return (
    <Group
      label="Left on this device by others"
      footer="Their work is sent when they next sign in here. An admin of their organisation can send it for them; each photo keeps its taker."
    >
      {others.map(({ owner, ...amount }) => (
        <Row
          key={owner.orgId + owner.userId}
          icon="account-clock-outline"
          label={owner.displayName}
          detail={`${describeAmount(amount)} waiting`}
          trailing={
            isAdmin &&
            sameOrganisation(owner, me) && (
              <Button
                kind="secondary"
                label="Send"
                accessibilityLabel={`Send for ${owner.displayName}`}
                onPress={() =>
                  void dispatch(sendOnBehalfOf(owner)).catch(notifyOfError)
                }
              />
            )
          }
        />
      ))}
    </Group>
  );
}
