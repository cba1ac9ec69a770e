import { type ReactElement, useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { retryRequested, signOut, useOutage, useOutboxCounts } from '@app/data';
import { describeOutbox } from '@app/features/uploads/describe';
import { everywhere, useStoreDispatch } from '@app/redux';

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
          label="Send, then sign out"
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
        label="Sign out now"
        onPress={() => dispatch(signOut())}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={allSent ? 'Everything is sent' : 'Not everything is sent'}
      onClose={onClose}
      footer={answers}
    >
      <Group footer="Signing out loses nothing. What waits stays on this device, and is sent when you next sign in here. Until then your colleagues cannot see it.">
        <Row
          icon={outage ? 'cloud-off-outline' : 'cloud-upload-outline'}
          label="Uploads"
          detail={outage?.title}
          value={describeOutbox(counts)}
          onPress={() => {
            onClose();
            navigation.navigate('Uploads');
          }}
        />
      </Group>
    </Sheet>
  );
}
