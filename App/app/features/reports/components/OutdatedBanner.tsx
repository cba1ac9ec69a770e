import { type ReactElement, useState } from 'react';

import { i18n, type ReportRun } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useHasRole, useOnline } from '@app/data';

import { UpdateSheet } from './UpdateSheet';

/** Stands above an open report that is out of date, so that nobody passes it on unawares. */
export function OutdatedBanner({
  report,
}: {
  report: ReportRun;
}): ReactElement {
  const mayUpdate = useHasRole('operator');
  const online = useOnline();
  const [updating, setUpdating] = useState<ReportRun>();
  const update = {
    label: i18n.t('Update'),
    onPress: () => setUpdating(report),
  };
  return (
    <>
      <Banner
        inset
        tone="waiting"
        icon="history"
        title={i18n.t('Out of date')}
        message={
          mayUpdate
            ? i18n.t('Something that it shows has changed since.')
            : i18n.t(
                'Something that it shows has changed since. An operator or an admin can update it.',
              )
        }
        action={mayUpdate && online ? update : undefined}
      />
      <UpdateSheet report={updating} onClose={() => setUpdating(undefined)} />
    </>
  );
}
