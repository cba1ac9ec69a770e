import { type ReactElement, useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import {
  isUpload,
  retryRequested,
  selectEntries,
  signOut,
  useOutage,
  useOutboxCounts,
} from '@app/data';
import { SaveRow } from '@app/features/uploads/components/SaveRow';
import { describeOutbox } from '@app/features/uploads/describe';
import { everywhere, useStoreDispatch, useStoreSelector } from '@app/redux';

/** Offers to finish sending before signing out. */
export function WaitingWorkSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const outage = useOutage();
  const counts = useOutboxCounts();
  const uploads = useStoreSelector(selectEntries).filter(isUpload);
  const [sending, setSending] = useState(false);
  const allSent = counts.total === 0;

  useEffect(() => {
    if (sending && allSent) dispatch(signOut());
  }, [sending, allSent, dispatch]);

  const answers = (
    <>
      {!outage && counts.sendable > 0 && (
        <Button
          large
          label={i18n.t('Send, then sign out')}
          busy={sending}
          onPress={() => {
            setSending(true);
            dispatch(everywhere(retryRequested()));
          }}
        />
      )}
      <Button
        large
        kind="secondary"
        label={i18n.t('Sign out now')}
        onPress={() => dispatch(signOut())}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={
        allSent
          ? i18n.t('Everything is sent')
          : i18n.t('Not everything is sent')
      }
      onClose={onClose}
      footer={answers}
    >
      <Group
        footer={i18n.t(
          'Signing out loses nothing. What waits stays on this device, and is sent when you next sign in here. Until then your colleagues cannot see it, except an admin on this device.',
        )}
      >
        <Row
          icon={outage ? 'cloud-off-outline' : 'cloud-upload-outline'}
          label={i18n.t({
            id: 'Uploads [the screen of waiting work]',
            message: 'Uploads',
          })}
          detail={outage?.title}
          value={describeOutbox(counts)}
          onPress={() => {
            onClose();
            navigation.navigate('Uploads');
          }}
        />
        {uploads.length > 0 && <SaveRow uploads={uploads} />}
      </Group>
    </Sheet>
  );
}
