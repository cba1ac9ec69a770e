import type { ComponentProps, ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import type { ServerList } from '@app/data';

interface MoreFailedBannerProps extends Pick<
  ComponentProps<typeof Banner>,
  'inset' | 'style'
> {
  list: ServerList<unknown>;
}

/** Says so while a list stops short because its next page has failed. */
export function MoreFailedBanner({
  list,
  ...placing
}: MoreFailedBannerProps): ReactElement | null {
  if (!list.moreFailed) return null;
  return (
    <Banner
      tone="waiting"
      icon="cloud-off-outline"
      message={i18n.t('The rest of the list could not be fetched.')}
      action={{ label: i18n.t('Try again'), onPress: list.askForMore }}
      {...placing}
    />
  );
}
