import type { ReactElement } from 'react';

import type { NamedChoice } from '@stowshot/data';

import type { EditorControls } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useBackend, useOnline, useServerData } from '@app/data';
import { DeleteRow } from '@app/features/settings/components/DeleteRow';

const KINDS = {
  Customer: {
    field: 'customerId',
    archive: {
      label: 'Archive customer',
      footer:
        'An archived customer is no longer offered or mailed. Its shipments stay its own, and its viewers go on seeing them.',
      notice: 'Customer archived',
    },
    restore: {
      label: 'Restore customer',
      footer:
        'This customer is archived, and no longer offered or mailed. Its viewers still see its shipments.',
      notice: 'Customer restored',
    },
    deletion:
      'It has no shipments or viewers. Its contacts are deleted with it.',
  },
  Site: {
    field: 'siteId',
    archive: {
      label: 'Archive site',
      footer:
        'An archived site is no longer offered. Its shipments stay there, and keep its time zone.',
      notice: 'Site archived',
    },
    restore: {
      label: 'Restore site',
      footer: 'This site is archived, and no longer offered.',
      notice: 'Site restored',
    },
    deletion: 'It has no shipments, and is nobody’s home site.',
  },
} as const;

interface EntryActionsProps {
  kind: keyof typeof KINDS;
  entry: NamedChoice;
  /** Whether it is known that no member, invitation or shared device names it. */
  hasNobody: boolean;
  editor: EditorControls;
}

/** Archives or restores a customer or site at once, and deletes one that is not in use. */
export function EntryActions({
  kind,
  entry: { id, name, archived },
  hasNobody,
  editor,
}: EntryActionsProps): ReactElement {
  const { field, archive, restore, deletion } = KINDS[kind];
  const { label, footer, notice } = archived ? restore : archive;
  const backend = useBackend();
  const online = useOnline();
  const shipments = useServerData('listShipments', { [field]: id, limit: 1 });

  async function toggle(): Promise<void> {
    await backend.call(`update${kind}`, { id, archived: !archived });
    notify(notice);
  }

  return (
    <>
      <Group footer={footer}>
        <Row
          kind="action"
          icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
          label={label}
          disabled={!online}
          onPress={() => void toggle().catch(notifyOfError)}
        />
      </Group>
      {hasNobody && shipments.data?.items.length === 0 && (
        <DeleteRow
          noun={kind}
          name={name}
          message={deletion}
          send={() => backend.call(`delete${kind}`, { id })}
          editor={editor}
        />
      )}
    </>
  );
}
