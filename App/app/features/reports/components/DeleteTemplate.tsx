import type { ReactElement } from 'react';

import type { ReportTemplate } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useBackend, useOnline } from '@app/data';

interface DeleteTemplateProps {
  template: ReportTemplate;
  onDeleted: () => Promise<void>;
}

export function DeleteTemplate({
  template: { id, name },
  onDeleted,
}: DeleteTemplateProps): ReactElement {
  const backend = useBackend();
  const confirm = useConfirm();
  const online = useOnline();

  async function askAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: `Delete “${name}”?`,
      message: 'Reports already generated from it stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await backend.call('deleteTemplate', { id });
    notify('Template deleted');
    await onDeleted();
  }

  return (
    <Group>
      <Row
        kind="destructive"
        icon="trash-can-outline"
        label="Delete template"
        disabled={!online}
        onPress={() => void askAndDelete().catch(notifyOfError)}
      />
    </Group>
  );
}
