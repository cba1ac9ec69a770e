import type { ReactElement } from 'react';

import { i18n, type NamedChoice, type Words } from '@stowshot/data';

import type { EditorControls } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useBackend, useOnline, useServerData } from '@app/data';
import { DeleteRow } from '@app/features/settings/components/DeleteRow';

type Toggle = () => Record<'label' | 'footer' | 'notice', string>;

const API = {
  customer: {
    field: 'customerId',
    update: 'updateCustomer',
    remove: 'deleteCustomer',
  },
  site: { field: 'siteId', update: 'updateSite', remove: 'deleteSite' },
} as const;

type Kind = keyof typeof API;

const WORDS: Record<
  Kind,
  { archive: Toggle; restore: Toggle; deletion: Words }
> = {
  customer: {
    archive: () => ({
      label: i18n.t('Archive customer'),
      footer: i18n.t(
        'An archived customer is no longer offered or mailed. Its shipments stay its own, and its viewers go on seeing them.',
      ),
      notice: i18n.t('Customer archived'),
    }),
    restore: () => ({
      label: i18n.t('Restore customer'),
      footer: i18n.t(
        'This customer is archived, and no longer offered or mailed. Its viewers still see its shipments.',
      ),
      notice: i18n.t('Customer restored'),
    }),
    deletion: () =>
      i18n.t(
        'It has no shipments or viewers. Its contacts are deleted with it.',
      ),
  },
  site: {
    archive: () => ({
      label: i18n.t('Archive site'),
      footer: i18n.t(
        'An archived site is no longer offered. Its shipments stay there, and keep its time zone.',
      ),
      notice: i18n.t('Site archived'),
    }),
    restore: () => ({
      label: i18n.t('Restore site'),
      footer: i18n.t('This site is archived, and no longer offered.'),
      notice: i18n.t('Site restored'),
    }),
    deletion: () => i18n.t('It has no shipments, and is nobody’s home site.'),
  },
};

interface EntryActionsProps {
  kind: Kind;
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
  const { field, update, remove } = API[kind];
  const { archive, restore, deletion } = WORDS[kind];
  const { label, footer, notice } = archived ? restore() : archive();
  const backend = useBackend();
  const online = useOnline();
  const shipments = useServerData('listShipments', { [field]: id, limit: 1 });

  async function toggle(): Promise<void> {
    await backend.call(update, { id, archived: !archived });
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
          kind={kind}
          name={name}
          message={deletion()}
          send={() => backend.call(remove, { id })}
          editor={editor}
        />
      )}
    </>
  );
}
