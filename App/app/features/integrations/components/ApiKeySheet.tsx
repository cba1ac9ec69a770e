import type { ReactElement } from 'react';

import { type ApiKey, i18n } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useBackend, useFormatTime, useOnline, usePersonName } from '@app/data';

import { revokingQuestion, rightsOf } from '../keyWording';

interface ApiKeySheetProps {
  apiKey: ApiKey;
  onClose: () => void;
}

export function ApiKeySheet({
  apiKey,
  onClose,
}: ApiKeySheetProps): ReactElement {
  const { id, name, lastFour, createdBy, createdAt, revokedAt } = apiKey;
  const backend = useBackend();
  const online = useOnline();
  const confirm = useConfirm();
  const formatTime = useFormatTime();
  const nameOf = usePersonName();

  async function revoke(): Promise<void> {
    onClose();
    // It may have been used since the list was drawn.
    const { items } = await backend.call('listApiKeys', {});
    const latest = items.find(each => each.id === id) ?? apiKey;
    if (!(await confirm(revokingQuestion(latest, formatTime)))) return;
    await backend.call('revokeApiKey', { id });
    notify(i18n.t('Key revoked'));
  }

  return (
    <Sheet visible title={name} onClose={onClose}>
      <Group
        footer={
          revokedAt
            ? i18n.t('Revoked on {time}', { time: formatTime(revokedAt) })
            : i18n.t(
                'A key cannot be shown again. To replace it, make a new one, give that to the system, and then revoke this one.',
              )
        }
      >
        <Row label={i18n.t('Rights')} value={rightsOf(apiKey)} />
        <Row label={i18n.t('Last characters')} value={lastFour} />
        <Row
          label={i18n.t({ id: 'Made by [a name follows]', message: 'Made by' })}
          value={nameOf(createdBy)}
        />
        <Row
          label={i18n.t({ id: 'Made on [a date follows]', message: 'Made on' })}
          value={formatTime(createdAt)}
        />
      </Group>
      {!revokedAt && (
        <Group>
          <Row
            kind="destructive"
            icon="close"
            label={i18n.t('Revoke this key')}
            disabled={!online}
            onPress={() => void revoke().catch(notifyOfError)}
          />
        </Group>
      )}
    </Sheet>
  );
}
