import { type ReactElement, useState } from 'react';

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
  const upToDate = useStoreSelector(({ sync: { pulledAt } }) =>
    pulledAt
      ? `Last up to date: ${formatTime(pulledAt, 'shortMoment')}`
      : undefined,
  );

  return (
    <Group
      footer={
        open
          ? 'The copy names your server and the shipments above. It holds no photo and no password.'
          : undefined
      }
    >
      <Row
        icon="history"
        label="Sync log"
        detail={upToDate}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Row
          kind="action"
          icon="content-copy"
          label="Copy for support"
          onPress={() => copy('Sync log', dispatch(logForSupport()))}
        />
      )}
      {open && lines.map((line, index) => <LogRow key={index} line={line} />)}
      {open && lines.length === 0 && (
        <Row label="Nothing has been sent, and nothing has failed" />
      )}
    </Group>
  );
}
