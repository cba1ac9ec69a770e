import { useMemo } from 'react';

import {
  type ListedPhoto,
  type ServerList,
  useLocalPhotos,
  useServerList,
  useSiteClock,
} from '@app/data';

import { mergePhotos } from '../mergePhotos';
import type { RepositoryFilter } from '../repositoryFilter';

const PAGE_PHOTOS = 120;

/** The matching photos, newest first: the device's own at once, then the server's beyond them. Null asks nothing. */
export function useRepositoryPhotos(
  filter: RepositoryFilter | null,
  options?: Parameters<typeof useServerList>[2],
): ServerList<ListedPhoto> {
  const local = useLocalPhotos();
  const { timeZone } = useSiteClock(filter?.siteId);
  const input = filter && { ...filter, limit: PAGE_PHOTOS };
  const server = useServerList('listPhotos', input, options);
  const { items, hasMore } = server;
  const merged = useMemo(
    () =>
      filter ? mergePhotos({ items, hasMore }, local, filter, timeZone) : [],
    [items, hasMore, local, filter, timeZone],
  );
  return { ...server, items: merged };
}
