import type { ReactElement } from 'react';

import type { FirstPin, User } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useBackend } from '@app/data';

import { usePinSlips } from '../hooks/usePinSlips';

interface PinGroupProps {
  member: User;
  /** Closes the sheet that this stands in, and reports if the work fails. */
  closeFor: (work: Promise<void>) => void;
  onFirstPin: (pin: FirstPin) => void;
}

/** Gives, prints, resets or removes the PIN of someone who may work on shared devices. */
export function PinGroup({
  member: { id, displayName, email, pinState },
  closeFor,
  onFirstPin,
}: PinGroupProps): ReactElement {
  const backend = useBackend();
  const confirm = useConfirm();
  const { busy, print } = usePinSlips([id]);
  const hasPin = pinState !== 'none';

  async function reset(): Promise<void> {
    const question = {
      title: `Reset the PIN of ${displayName}?`,
      message:
        'The present PIN stops working on each shared device at its next contact. You get a first PIN to hand over. Their waiting work still goes out.',
      confirmLabel: 'Reset',
      destructive: true,
    };
    if (hasPin && !(await confirm(question))) return;
    onFirstPin(await backend.call('resetPin', { id }));
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: `Remove the PIN of ${displayName}?`,
      message:
        'It stops working on each shared device at its next contact. Their waiting work still goes out, and they can still sign in by e-mail.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!confirmed) return;
    await backend.call('removePin', { id });
    notify('PIN removed');
  }

  return (
    <Group
      label="Shared devices"
      footer="A PIN works only on your shared devices, and only with an operator’s rights."
    >
      {pinState === 'first' && (
        <Row
          kind="action"
          icon="printer-outline"
          label="Print first PIN"
          value={busy ? 'Preparing…' : undefined}
          onPress={print}
        />
      )}
      <Row
        kind="action"
        icon="dialpad"
        label={hasPin ? 'Reset PIN' : 'Give a PIN'}
        onPress={() => closeFor(reset())}
      />
      {hasPin && !!email && (
        <Row
          kind="destructive"
          icon="close"
          label="Remove PIN"
          onPress={() => closeFor(remove())}
        />
      )}
    </Group>
  );
}
