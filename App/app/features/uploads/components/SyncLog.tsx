import { type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useFormatTime } from '@app/data';
import { useCopy } from '@app/hooks/useCopy';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { logForSupport } from '../logWording';
import { LogRow } from './LogRow';

/** What syncing has done lately. It stays folded until someone wants to know. */
export function SyncLog(): ReactElement {
  const dispatch = useStoreDispatch();
  const copy = useCopy();
  const formatTime = useFormatTime();
  const [open, setOpen] = useState(false);
  const lines = useStoreSelector(state => state.syncLog.lines);
  const pulledAt = useStoreSelector(state => state.sync.pulledAt);
  const upToDate = pulledAt
    ? i18n.t('Last up to date: {time}', {
        time: formatTime(pulledAt, 'shortMoment'),
      })
    : undefined;

  return (
    <Group
      footer={
        open
          ? i18n.t(
              'The copy names your server and the shipments above. It holds no photo and no password.',
            )
          : undefined
      }
    >
      <Row
        icon="history"
        label={i18n.t('Sync log')}
        detail={upToDate}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Row
          kind="action"
          icon="content-copy"
          label={i18n.t('Copy for support')}
          onPress={() =>
            copy({
              text: dispatch(logForSupport()),
              notice: i18n.t('Sync log copied'),
            })
          }
        />
      )}
      {open && lines.map((line, index) => <LogRow key={index} line={line} />)}
      {open && lines.length === 0 && (
        <Row label={i18n.t('Nothing has been sent, and nothing has failed')} />
      )}
    </Group>
  );
}
