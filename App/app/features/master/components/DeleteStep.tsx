import type { ReactElement } from 'react';

import type { Step } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useBackend, useOnline } from '@app/data';

interface DeleteStepProps {
  step: Step;
  onDeleted: () => Promise<void>;
}

export function DeleteStep({ step, onDeleted }: DeleteStepProps): ReactElement {
  const backend = useBackend();
  const confirm = useConfirm();
  const online = useOnline();

  async function askAndDelete(): Promise<void> {
    const confirmed = await confirm({
      title: `Delete “${step.name}”?`,
      message:
        'Operators will no longer be asked for this step. Photos and values already recorded under it stay in their shipments and reports.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await backend.call('deleteStep', { id: step.id });
    notify('Step deleted');
    await onDeleted();
  }

  return (
    <Group>
      <Row
        kind="destructive"
        icon="trash-can-outline"
        label="Delete step"
        disabled={!online}
        onPress={() => void askAndDelete().catch(notifyOfError)}
      />
    </Group>
  );
}
