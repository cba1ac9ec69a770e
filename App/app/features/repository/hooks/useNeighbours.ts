import { useEffect } from 'react';

import { byTimeTaken } from '@stowshot/data';

import type { ListedPhoto, ServerList } from '@app/data';

const PHOTOS_AHEAD = 10;
/** The most results that are fetched just to find a photo's place among them. */
const MOST_SOUGHT = 2400;

interface Neighbours {
  /** What to leaf through, the photo included. Undefined if it came from no list. */
  among: ListedPhoto[] | undefined;
  /** Its place is too far down to be reached page by page. */
  tooFar: boolean;
}

/**
 * Fetches a list's pages to a little beyond a photo. In a filtered list that goes for one opened by its address too,
 * and one that has stopped matching keeps its place for as long as it is shown.
 */
export function useNeighbours(
  { items, loading, hasMore, loadMore }: ServerList<ListedPhoto>,
  photo: ListedPhoto | undefined,
  filtered: boolean,
): Neighbours {
  const isListed = items.some(({ id }) => id === photo?.id);
  const belongs = !!photo && (isListed || filtered);
  const older = belongs
    ? items.filter(other => byTimeTaken(other, photo) < 0)
    : [];
  const unreached =
    belongs && !isListed && older.length === 0 && (loading || hasMore);
  const tooFar = unreached && hasMore && items.length >= MOST_SOUGHT;

  const wantsMore = belongs && older.length < PHOTOS_AHEAD && !tooFar;
  useEffect(() => {
    if (wantsMore) loadMore();
  }, [wantsMore, items, loadMore]);

  if (!belongs) return { among: undefined, tooFar };
  // Until the server answers, Next would skip the results that the device lacks.
  if (filtered && loading) return { among: [photo], tooFar };
  if (isListed) return { among: items, tooFar };
  const newer = unreached ? [] : items.slice(0, items.length - older.length);
  return { among: [...newer, photo, ...older], tooFar };
}
