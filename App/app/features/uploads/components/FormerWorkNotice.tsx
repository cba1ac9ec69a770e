import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { selectFormerWork, selectSavableUploads } from '@app/data';
import { useStoreSelector } from '@app/redux';

import { describeAmount } from '../describe';
import { useSaveToDevice } from '../hooks/useSaveToDevice';
import { SaveStatus } from './SaveStatus';

/** For someone who has no organisation, but whose work for one still waits here. */
export function FormerWorkNotice(): ReactElement {
  const uploads = useStoreSelector(selectSavableUploads);
  const total = useStoreSelector(selectFormerWork).reduce(
    (sum, work) => sum + work.total,
    0,
  );
  const amount = describeAmount({ photos: uploads.length, total });
  const saving = useSaveToDevice(uploads);
  return (
    <>
      <Banner
        tone="waiting"
        icon="cloud-upload-outline"
        message={`You still have ${amount} waiting on this device, for an organisation that you no longer belong to.`}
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
