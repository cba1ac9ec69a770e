import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useConfirm } from '@app/components/Confirm';
import type { EditorControls } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useOnline } from '@app/data';

export interface Deletion {
  /** What deleting does, and what it leaves. */
  message: string;
  send: () => Promise<unknown>;
}

interface DeleteRowProps extends Deletion {
  /** What kind of thing it is, with a capital. */
  noun: string;
  name: string;
  editor: EditorControls;
}

/** Asks, deletes what is being edited, and leaves its editor. */
export function DeleteRow({
  noun,
  name,
  message,
  send,
  editor,
}: DeleteRowProps): ReactElement {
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
    await send();
    notify(`${noun} deleted`);
    await editor.withoutAsking(() => navigation.goBack());
  }

  return (
    <Group>
      <Row
        kind="destructive"
        icon="trash-can-outline"
        label={`Delete ${noun.toLowerCase()}`}
        disabled={!online}
        onPress={() => void askAndDelete().catch(notifyOfError)}
      />
    </Group>
  );
}
