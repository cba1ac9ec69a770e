import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { type OthersWork, useIsShared } from '@app/data';

import { describeAmount } from '../describe';

interface WaitingWorkBannersProps {
  work: OthersWork[];
  inset?: boolean;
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
      title={`${describeAmount(amount)} waiting for ${owner.displayName}`}
      message={
        isShared || owner.deviceId
          ? 'Safe on this device. An admin who signs in here can send or save it.'
          : 'Safe on this device, and sent at their next sign-in.'
      }
    />
  ));
}
