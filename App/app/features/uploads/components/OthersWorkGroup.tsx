import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type Words } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import {
  type OthersWork,
  sameOrganisation,
  sameOwner,
  selectFormerWork,
  selectOthersWork,
  selectOwner,
  selectSavableUploads,
  sendOnBehalfOf,
  useHasRole,
  useIsShared,
} from '@app/data';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { describeWaiting } from '../describe';
import { SaveRow } from './SaveRow';

const ON_A_SHARED_DEVICE: Words = () =>
  i18n.t(
    'Their work waits for them, or for an admin who signs in from “Who is working?” to send or save it. It stays under their name.',
  );
const ON_ANY_OTHER: Words = () =>
  i18n.t(
    'Their work is sent when they next sign in here. An admin of their organisation can send it for them, and it stays under their name.',
  );

/** The work on this device that the present sign-in does not send: other people's, and one's own for another organisation. */
export function OthersWorkGroup(): ReactElement {
  const dispatch = useStoreDispatch();
  const former = useStoreSelector(selectFormerWork);
  const others = useStoreSelector(selectOthersWork).filter(
    work => !former.includes(work),
  );
  const savable = useStoreSelector(selectSavableUploads);
  const me = useStoreSelector(selectOwner);
  const isAdmin = useHasRole('admin');
  const isShared = useIsShared();

  function rowsOf({ owner, ...amount }: OthersWork): ReactElement {
    const uploads = savable.filter(upload => sameOwner(upload.owner, owner));
    return (
      <View
        key={owner.orgId + owner.userId}
        role="group"
        aria-label={owner.displayName}
      >
        <Row
          icon="account-clock-outline"
          label={owner.displayName}
          detail={describeWaiting(amount)}
          trailing={
            isAdmin &&
            sameOrganisation(owner, me) && (
              <Button
                kind="secondary"
                label={i18n.t('Send')}
                accessibilityLabel={i18n.t('Send for {name}', {
                  name: owner.displayName,
                })}
                onPress={() =>
                  void dispatch(sendOnBehalfOf(owner)).catch(notifyOfError)
                }
              />
            )
          }
        />
        {uploads.length > 0 && <SaveRow uploads={uploads} />}
      </View>
    );
  }

  return (
    <>
      {former.length > 0 && (
        <Group
          label={i18n.t('For an organisation that you have left')}
          footer={i18n.t(
            'It can only be sent there: by one of its admins on this device, or by itself if you become a member again.',
          )}
        >
          {former.map(rowsOf)}
        </Group>
      )}
      {others.length > 0 && (
        <Group
          label={i18n.t('Left on this device by others')}
          footer={isShared ? ON_A_SHARED_DEVICE() : ON_ANY_OTHER()}
        >
          {others.map(rowsOf)}
        </Group>
      )}
    </>
  );
}
