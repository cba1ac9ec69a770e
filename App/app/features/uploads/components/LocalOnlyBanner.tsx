import type { ComponentProps, ReactElement } from 'react';

import { asSentence, i18n, joinSentences } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { type ServerList, useOutage } from '@app/data';

import { BehindBanner } from './BehindBanner';
import { MoreFailedBanner } from './MoreFailedBanner';

interface LocalOnlyBannerProps extends Pick<
  ComponentProps<typeof Banner>,
  'style'
> {
  list: ServerList<unknown>;
}

/** Says so while a list lacks the server's part. */
export function LocalOnlyBanner({
  list,
  style,
}: LocalOnlyBannerProps): ReactElement | null {
  const outage = useOutage();
  if (!outage && list.moreFailed)
    return <MoreFailedBanner list={list} style={style} />;
  if (!outage && !(list.problem && list.items.length > 0))
    return <BehindBanner style={style} />;
  return (
    <Banner
      tone="waiting"
      icon="cloud-off-outline"
      message={joinSentences([
        outage
          ? asSentence(outage.title)
          : i18n.t('The list could not be fetched.'),
        i18n.t('Showing what is on this device.'),
      ])}
      action={
        outage
          ? outage.retry
          : { label: i18n.t('Try again'), onPress: () => void list.refresh() }
      }
      style={style}
    />
  );
}
