import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { type ServerList, useOnline } from '@app/data';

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
  const online = useOnline();
  if (online && !(list.problem && list.items.length > 0)) return null;
  return (
    <Banner
      tone="waiting"
      icon="cloud-off-outline"
      message={`${online ? 'No answer from the server' : 'Offline'}. Showing what is on this device.`}
      action={
        online
          ? { label: 'Try again', onPress: () => void list.refresh() }
          : undefined
      }
      style={style}
    />
  );
}
