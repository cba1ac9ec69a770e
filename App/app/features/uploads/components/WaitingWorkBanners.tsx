import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { type OthersWork, useIsShared } from '@app/data';

import type { Amount } from '../describe';

interface WaitingWorkBannersProps {
  work: OthersWork[];
  inset?: boolean;
}

function titleOf({ photos, total }: Amount, name: string): string {
  return photos > 0
    ? i18n.t(
        '{count, plural, one {# photo} other {# photos}} waiting for {name}',
        { count: photos, name },
      )
    : i18n.t(
        '{count, plural, one {# change} other {# changes}} waiting for {name}',
        { count: total, name },
      );
}

/** Says whose work waits on a device that nobody is using, so that it is not taken for empty and wiped. */
export function WaitingWorkBanners({
  work,
  inset,
}: WaitingWorkBannersProps): ReactElement[] {
  const isShared = useIsShared();
  return work.map(({ owner, ...amount }) => (
    <Banner
      key={`${owner.orgId} ${owner.userId}`}
      inset={inset}
      tone="waiting"
      icon="cloud-upload-outline"
      title={titleOf(amount, owner.displayName)}
      message={
        isShared || owner.deviceId
          ? i18n.t(
              'Safe on this device. An admin who signs in here can send or save it.',
            )
          : i18n.t('Safe on this device, and sent at their next sign-in.')
      }
    />
  ));
}
