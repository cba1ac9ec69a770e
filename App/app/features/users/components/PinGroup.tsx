import type { ReactElement } from 'react';

import { type FirstPin, i18n, type User } from '@stowshot/data';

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
      title: i18n.t('Reset the PIN of {name}?', { name: displayName }),
      message: i18n.t(
        'The present PIN stops working on each shared device at its next contact. You get a first PIN to hand over. Their waiting work still goes out.',
      ),
      confirmLabel: i18n.t({ id: 'Reset [a PIN]', message: 'Reset' }),
      destructive: true,
    };
    if (hasPin && !(await confirm(question))) return;
    onFirstPin(await backend.call('resetPin', { id }));
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: i18n.t('Remove the PIN of {name}?', { name: displayName }),
      message: i18n.t(
        'It stops working on each shared device at its next contact. Their waiting work still goes out, and they can still sign in by e-mail.',
      ),
      confirmLabel: i18n.t('Remove'),
      destructive: true,
    });
    if (!confirmed) return;
    await backend.call('removePin', { id });
    notify(i18n.t('PIN removed'));
  }

  return (
    <Group
      label={i18n.t('Shared devices')}
      footer={i18n.t(
        'A PIN works only on your shared devices, and only with an operator’s rights.',
      )}
    >
      {pinState === 'first' && (
        <Row
          kind="action"
          icon="printer-outline"
          label={i18n.t('Print first PIN')}
          value={busy ? i18n.t('Preparing…') : undefined}
          onPress={print}
        />
      )}
      <Row
        kind="action"
        icon="dialpad"
        label={hasPin ? i18n.t('Reset PIN') : i18n.t('Give a PIN')}
        onPress={() => closeFor(reset())}
      />
      {hasPin && !!email && (
        <Row
          kind="destructive"
          icon="close"
          label={i18n.t('Remove PIN')}
          onPress={() => closeFor(remove())}
        />
      )}
    </Group>
  );
}
