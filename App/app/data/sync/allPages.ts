import { LIMITS, type Page } from '@stowshot/data';

/** Reads a list to its end or to `most` items, in the largest pages that the server gives. */
export async function allPages<Item>(
  fetchPage: (paging: {
    limit: number;
    cursor?: string;
  }) => Promise<Page<Item>>,
  most = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: LIMITS.pageRows, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < most);
  return items;
}
