import { useCallback, useMemo } from 'react';
import { skipToken } from '@reduxjs/toolkit/query/react';

import {
  type CallInput,
  type CallName,
  type Page,
  type Problem,
  problem,
  type Reply,
} from '@stowshot/data';

import type { Dispatch } from '@app/redux';
import { type CacheTag, serverCache } from '@app/redux/serverCache';
import { problemOf } from '@app/utils/problemOf';

import { callBackend } from '../callBackend';
import { compactPage, type ListedPhoto } from '../compactPages';
import { useOnline } from './useSession';

interface Request {
  name: CallName;
  input: object;
  version?: string;
}

async function ask<Data>(
  { dispatch }: { dispatch: Dispatch },
  { name, input }: Request,
): Promise<{ data: Data } | { error: Problem }> {
  try {
    return { data: (await dispatch(callBackend(name, input))) as Data };
  } catch (error) {
    return { error: problemOf(error) };
  }
}

function tagsOf(type: CallName, records: unknown[] = []): CacheTag[] {
  const shipmentIds = (
    records as ({ shipmentId?: string } | undefined)[]
  ).flatMap(record => record?.shipmentId ?? []);
  return [type, ...[...new Set(shipmentIds)].map(id => ({ type, id }))];
}

const { endpoints } = serverCache.injectEndpoints({
  endpoints: build => ({
    reply: build.query<unknown, Request>({
      queryFn: (request, store) => ask(store, request),
      providesTags: (reply, _error, { name }) => tagsOf(name, [reply]),
    }),
    pages: build.infiniteQuery<Page<unknown>, Request, string | null>({
      async queryFn({ queryArg: { name, input }, pageParam }, store) {
        // A customer's reports can have an empty page before the end, which must not pass for an empty list.
        for (let cursor = pageParam; ;) {
          const answer = await ask<Page<unknown>>(store, {
            name,
            input: { ...input, cursor: cursor ?? undefined },
          });
          if (!('data' in answer)) return answer;
          cursor = answer.data.nextCursor;
          if (answer.data.items.length > 0 || !cursor)
            return { data: compactPage(name, input, answer.data) };
        }
      },
      providesTags: (reply, _error, { name }) =>
        tagsOf(
          name,
          reply?.pages.flatMap(page => page.items),
        ),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
        refetchCachedPages: false,
      },
    }),
  }),
});

interface Fetching {
  /** Nothing to show yet. */
  loading: boolean;
  /** Why the last request failed; `unreachable` if there is no connection and nothing was fetched before. */
  problem: Problem | undefined;
  refresh: () => Promise<void>;
}

function useFetching(
  wanted: boolean,
  hasData: boolean,
  {
    error,
    isFetching,
    isUninitialized,
    refetch,
  }: {
    error?: unknown;
    isFetching: boolean;
    isUninitialized: boolean;
    refetch: () => PromiseLike<unknown>;
  },
): Fetching {
  const online = useOnline();
  const refresh = useCallback(async () => {
    if (!isUninitialized) await refetch();
  }, [isUninitialized, refetch]);
  if (!online)
    return {
      loading: false,
      problem: wanted && !hasData ? problem('unreachable') : undefined,
      refresh,
    };
  return {
    loading: wanted && !hasData && (isFetching || !error),
    problem: isFetching ? undefined : (error as Problem | undefined),
    refresh,
  };
}

/** Reads something that the local store does not keep. Null input asks nothing. Reconnecting asks again. */
export function useServerData<Name extends CallName>(
  name: Name,
  input: CallInput<Name> | null,
  /** A new `version` asks again. */
  { version }: { version?: string } = {},
): Fetching & { data: Reply<Name> | undefined } {
  const request = input ? { name, input, version } : skipToken;
  const query = endpoints.reply.useQuery(request, { skip: !useOnline() });
  // Read apart from the query, which forgets its data while it is skipped.
  const data = endpoints.reply.useQueryState(request).currentData as
    Reply<Name> | undefined;
  return { ...useFetching(input !== null, data !== undefined, query), data };
}

type ListName = {
  [Name in CallName]: Reply<Name> extends Page<unknown> ? Name : never;
}[CallName];

type ItemOf<Name extends ListName> = Name extends 'listPhotos'
  ? ListedPhoto
  : Reply<Name> extends Page<infer Item>
    ? Item
    : never;

export interface ServerList<Item> extends Fetching {
  items: Item[];
  hasMore: boolean;
  loadingMore: boolean;
  moreFailed: boolean;
  /** For nearing the list's end. It rests while `moreFailed`, since each failure would be followed by another request. */
  loadMore: () => void;
  /** For a button. */
  askForMore: () => void;
}

/** As useServerData, for a list that is read page by page. */
export function useServerList<Name extends ListName>(
  name: Name,
  input: CallInput<Name> | null,
  /** `fresh: false` goes on from the pages that another screen has loaded. */
  { fresh = true }: { fresh?: boolean } = {},
): ServerList<ItemOf<Name>> {
  const request = input ? { name, input } : skipToken;
  const online = useOnline();
  const query = endpoints.pages.useInfiniteQuery(request, {
    skip: !online,
    refetchOnMountOrArgChange: fresh,
  });
  const pages =
    endpoints.pages.useInfiniteQueryState(request).currentData?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  ) as ItemOf<Name>[];

  const { isFetching, isFetchNextPageError, fetchNextPage } = query;
  const hasMore = online && !!pages?.at(-1)?.nextCursor;
  const moreFailed = hasMore && isFetchNextPageError;
  const askForMore = useCallback(() => {
    if (hasMore && !isFetching) void fetchNextPage();
  }, [hasMore, isFetching, fetchNextPage]);
  const loadMore = useCallback(() => {
    if (!moreFailed) askForMore();
  }, [moreFailed, askForMore]);

  return {
    ...useFetching(input !== null, pages !== undefined, query),
    items,
    hasMore,
    loadingMore: query.isFetchingNextPage,
    moreFailed,
    loadMore,
    askForMore,
  };
}
