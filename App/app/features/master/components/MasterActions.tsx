import { type ReactElement, useState } from 'react';

import { i18n, type Master } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useBackend, useOnline } from '@app/data';

import { MasterSheet } from './MasterSheet';

interface MasterActionsProps {
  master: Master;
  /** The last one in use cannot be archived. */
  isLast: boolean;
}

export function MasterActions({
  master,
  isLast,
}: MasterActionsProps): ReactElement {
  const backend = useBackend();
  const confirm = useConfirm();
  const online = useOnline();
  const [renaming, setRenaming] = useState(false);

  async function askAndArchive(): Promise<void> {
    const confirmed = await confirm({
      title: i18n.t('Archive “{name}”?', { name: master.name }),
      message: i18n.t(
        'It will no longer be offered for new shipments. Those that follow it keep their steps, and you can restore it at any time.',
      ),
      confirmLabel: i18n.t('Archive'),
    });
    if (!confirmed) return;
    await backend.call('updateMaster', { id: master.id, archived: true });
    notify(i18n.t('Master archived'));
  }

  return (
    <>
      <Group>
        <Row
          kind="action"
          icon="pencil-outline"
          label={i18n.t('Rename master')}
          detail={master.name}
          disabled={!online}
          onPress={() => setRenaming(true)}
        />
        {!isLast && (
          <Row
            kind="action"
            icon="archive-outline"
            label={i18n.t('Archive master')}
            disabled={!online}
            onPress={() => void askAndArchive().catch(notifyOfError)}
          />
        )}
      </Group>
      {renaming && (
        <MasterSheet master={master} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}
