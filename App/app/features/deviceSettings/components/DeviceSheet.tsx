import { type ReactElement, useState } from 'react';

import {
  type CallInput,
  type DeviceCode,
  deviceFieldsSchema,
  i18n,
  type SharedDevice,
} from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { FieldSheet } from '@app/components/FieldSheet';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useBackend, useFormatTime, useSite, useSites } from '@app/data';
import { SiteSheet } from '@app/features/directory/components/DirectorySheet';
import { hasChoice } from '@app/features/directory/hasChoice';

import { aboutSite, deviceNameInput, revokingQuestion } from '../wording';

interface DeviceSheetProps {
  device: SharedDevice;
  onCode: (code: DeviceCode) => void;
  onClose: () => void;
}

/** What can be done about a device that is shared, or whose code waits to be scanned. */
export function DeviceSheet({
  device,
  onCode,
  onClose,
}: DeviceSheetProps): ReactElement {
  const { id, name, siteId } = device;
  const backend = useBackend();
  const confirm = useConfirm();
  const formatTime = useFormatTime();
  const site = useSite(siteId);
  const offersSite = hasChoice(useSites(), siteId);
  const [editing, setEditing] = useState<'name' | 'site'>();
  const isWaiting = device.status === 'waiting';

  function closeFor(work: Promise<void>): void {
    onClose();
    work.catch(notifyOfError);
  }

  async function update(
    fields: Omit<CallInput<'updateDevice'>, 'id'>,
  ): Promise<void> {
    await backend.call('updateDevice', { id, ...fields });
    notify(i18n.t('Device saved'));
  }

  async function renew(): Promise<void> {
    onCode(await backend.call('createDevice', { id, name, siteId }));
  }

  async function revoke(): Promise<void> {
    // Since the list was drawn, it may have been scanned, or have told of more photos.
    const { items } = await backend.call('listDevices', {});
    const latest = items.find(each => each.id === id) ?? device;
    const isShared = latest.status !== 'waiting';
    if (isShared && !(await confirm(revokingQuestion(latest, formatTime))))
      return;
    await backend.call('revokeDevice', { id });
    notify(isShared ? i18n.t('Device revoked') : i18n.t('Code withdrawn'));
  }

  if (editing === 'name')
    return (
      <FieldSheet
        title={i18n.t('Rename')}
        input={deviceNameInput()}
        value={name}
        schema={deviceFieldsSchema.shape.name}
        send={typed => update({ name: typed })}
        onClose={onClose}
      />
    );
  if (editing === 'site')
    return (
      <SiteSheet
        value={siteId}
        onChoose={chosenId => closeFor(update({ siteId: chosenId }))}
        onClose={onClose}
      />
    );
  return (
    <Sheet visible title={name} onClose={onClose}>
      <Group>
        {isWaiting && (
          <Row
            kind="action"
            icon="qrcode"
            label={i18n.t('Show a new code')}
            onPress={() => closeFor(renew())}
          />
        )}
        <Row
          kind="action"
          icon="pencil-outline"
          label={i18n.t('Rename')}
          onPress={() => setEditing('name')}
        />
      </Group>
      {offersSite && (
        <Group footer={aboutSite()}>
          <Row
            label={i18n.t({
              id: 'Site [where cargo is loaded]',
              message: 'Site',
            })}
            value={site?.name ?? i18n.t('None')}
            onPress={() => setEditing('site')}
          />
        </Group>
      )}
      <Group>
        <Row
          kind="destructive"
          icon="close"
          label={
            isWaiting
              ? i18n.t('Withdraw the code')
              : i18n.t('Revoke this device')
          }
          onPress={() => closeFor(revoke())}
        />
      </Group>
    </Sheet>
  );
}
