import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useAllMasters, useBackend, useOnline } from '@app/data';

export function ArchivedMasters({
  onRestored,
}: {
  onRestored: (masterId: string) => void;
}): ReactElement | null {
  const backend = useBackend();
  const online = useOnline();
  const archived = useAllMasters().filter(master => master.archived);
  if (archived.length === 0) return null;

  async function restore(id: string): Promise<void> {
    await backend.call('updateMaster', { id, archived: false });
    notify(i18n.t('Master restored'));
    onRestored(id);
  }

  return (
    <Group label={i18n.t('Archived masters')}>
      {archived.map(({ id, name }) => (
        <Row
          key={id}
          label={name}
          trailing={
            <Button
              kind="plain"
              icon="archive-arrow-up-outline"
              label={i18n.t('Restore')}
              accessibilityLabel={i18n.t('Restore {name}', { name })}
              disabled={!online}
              onPress={() => void restore(id).catch(notifyOfError)}
            />
          }
        />
      ))}
    </Group>
  );
}
