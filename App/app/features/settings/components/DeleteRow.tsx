import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import type { EditorControls } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useOnline } from '@app/data';

type DeletionWords = Record<'label' | 'notice', string>;

const WORDS = {
  customer: (): DeletionWords => ({
    label: i18n.t('Delete customer'),
    notice: i18n.t('Customer deleted'),
  }),
  site: (): DeletionWords => ({
    label: i18n.t('Delete site'),
    notice: i18n.t('Site deleted'),
  }),
  step: (): DeletionWords => ({
    label: i18n.t('Delete step'),
    notice: i18n.t('Step deleted'),
  }),
  template: (): DeletionWords => ({
    label: i18n.t('Delete template'),
    notice: i18n.t('Template deleted'),
  }),
};

export interface Deletion {
  /** What deleting does, and what it leaves. */
  message: string;
  send: () => Promise<unknown>;
}

interface DeleteRowProps extends Deletion {
  kind: keyof typeof WORDS;
  name: string;
  editor: EditorControls;
}

/** Asks, deletes what is being edited, and leaves its editor. */
export function DeleteRow({
  kind,
  name,
  message,
  send,
  editor,
}: DeleteRowProps): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const online = useOnline();
  const { label, notice } = WORDS[kind]();

  async function askAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: i18n.t('Delete “{name}”?', { name }),
      message,
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await send();
    notify(notice);
    await editor.withoutAsking(() => navigation.goBack());
  }

  return (
    <Group>
      <Row
        kind="destructive"
        icon="trash-can-outline"
        label={label}
        disabled={!online}
        onPress={() => void askAndDelete().catch(notifyOfError)}
      />
    </Group>
  );
}
