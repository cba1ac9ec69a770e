import type { ReactElement } from 'react';

import { i18n, OFFLINE_DAYS } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Group } from '@app/components/Group';
import { selectSavableUploads } from '@app/data';
import { SaveRow } from '@app/features/uploads/components/SaveRow';
import { useStoreSelector } from '@app/redux';

/** All that a PIN opens on a device that has been out of contact for too long. */
export function Rescue(): ReactElement {
  const uploads = useStoreSelector(selectSavableUploads);
  return (
    <>
      <Banner
        inset
        tone="waiting"
        icon="cloud-off-outline"
        title={i18n.t('This device must reach the server first')}
        message={i18n.t(
          '{days, plural, one {It has been out of contact for more than # day, or its clock is wrong.} other {It has been out of contact for more than # days, or its clock is wrong.}}',
          { days: OFFLINE_DAYS },
        )}
      />
      <Group
        label={i18n.t('Everyone’s waiting photos')}
        footer={i18n.t(
          'If the server is gone, save them and give the file to an admin. They also stay on this device.',
        )}
      >
        <SaveRow uploads={uploads} />
      </Group>
    </>
  );
}
