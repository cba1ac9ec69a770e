import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useConfirm } from '@app/components/Confirm';
import type { EditorControls } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useOnline } from '@app/data';

export interface Deletion {
  label: string;
  /** Of the thing to delete. */
  name: string;
  /** What deleting does, and what it leaves. */
  message: string;
  /** Shown once it is done. */
  notice: string;
  onDelete: () => Promise<unknown>;
}

/** Asks, deletes what is being edited, and leaves its editor. */
export function DeleteRow({
  label,
  name,
  message,
  notice,
  editor,
  onDelete,
}: Deletion & { editor: EditorControls }): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const online = useOnline();

  async function askAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: `Delete “${name}”?`,
      message,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await onDelete();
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
