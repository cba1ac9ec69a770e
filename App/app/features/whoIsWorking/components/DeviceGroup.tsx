import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useHasRole } from '@app/data';
import { useStoreSelector } from '@app/redux';

import { StopSharingRow } from './StopSharingRow';

/** What Settings says of a shared device, in place of Sign out. Only an admin can end its enrolment. */
export function DeviceGroup(): ReactElement | null {
  const isAdmin = useHasRole('admin');
  const roster = useStoreSelector(state => state.crew.roster);
  if (!roster) return null;

  return (
    <Group
      label={i18n.t('This shared device')}
      footer={i18n.t(
        "It locks by itself when nobody uses it, and goes on sending everyone's work.",
      )}
    >
      <Row
        label={roster.device.name}
        detail={roster.siteName ?? roster.organisationName}
      />
      {isAdmin && (
        <StopSharingRow
          warning={i18n.t(
            'No PIN will work on it until it scans a new code. Waiting work stays on it, for an admin who signs in here to send or save.',
          )}
        />
      )}
    </Group>
  );
}
