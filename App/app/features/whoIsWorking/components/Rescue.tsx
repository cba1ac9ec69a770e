import type { ReactElement } from 'react';

import { i18n, OFFLINE_DAYS } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Group } from '@app/components/Group';
import { selectSavableUploads } from '@app/data';
import { SaveRow } from '@app/features/uploads/components/SaveRow';
import { useStoreSelector } from '@app/redux';

import { StopSharingRow } from './StopSharingRow';
import { UnknownDeviceBanner } from './UnknownDeviceBanner';

/** All that a PIN opens on a device that has been out of contact for too long, or that its server no longer knows. */
export function Rescue(): ReactElement {
  const uploads = useStoreSelector(selectSavableUploads);
  const isUnknown = useStoreSelector(state => state.crew.isUnknown);
  return (
    <>
      {isUnknown ? (
        <UnknownDeviceBanner />
      ) : (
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
      )}
      <Group
        label={i18n.t('Everyone’s waiting photos')}
        footer={i18n.t(
          'If the server is gone, save them and give the file to an admin. They also stay on this device.',
        )}
      >
        <SaveRow uploads={uploads} />
      </Group>
      {/* There may be no admin left who could free the device for a new code. */}
      {isUnknown && (
        <Group>
          <StopSharingRow
            warning={i18n.t(
              'Save the photos first, and check that the file opens. Afterwards no PIN can save them.',
            )}
          />
        </Group>
      )}
    </>
  );
}
