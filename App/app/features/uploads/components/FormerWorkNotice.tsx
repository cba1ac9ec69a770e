import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { selectFormerWork, selectSavableUploads } from '@app/data';
import { useStoreSelector } from '@app/redux';

import type { Amount } from '../describe';
import { useSaveToDevice } from '../hooks/useSaveToDevice';
import { SaveStatus } from './SaveStatus';

function describeFormerWork({ photos, total }: Amount): string {
  return photos > 0
    ? i18n.t(
        'You still have {count, plural, one {# photo} other {# photos}} waiting on this device, for an organisation that you no longer belong to.',
        { count: photos },
      )
    : i18n.t(
        'You still have {count, plural, one {# change} other {# changes}} waiting on this device, for an organisation that you no longer belong to.',
        { count: total },
      );
}

/** For someone who has no organisation, but whose work for one still waits here. */
export function FormerWorkNotice(): ReactElement {
  const uploads = useStoreSelector(selectSavableUploads);
  const total = useStoreSelector(selectFormerWork).reduce(
    (sum, work) => sum + work.total,
    0,
  );

  const saving = useSaveToDevice(uploads);
  return (
    <>
      <Banner
        tone="waiting"
        icon="cloud-upload-outline"
        message={describeFormerWork({ photos: uploads.length, total })}
      />
      {uploads.length > 0 && (
        <Button
          large
          kind="secondary"
          icon="tray-arrow-down"
          {...saving.action}
        />
      )}
      <SaveStatus saving={saving} />
    </>
  );
}
