import { useMemo } from 'react';

import { parseFilter, type RepositoryFilter } from '../repositoryFilter';

/** The filter in a route's parameters. It stays one and the same object for as long as it means the same. */
export function useAddressedFilter(params: RepositoryFilter): RepositoryFilter {
  const written = JSON.stringify(parseFilter(params));
  return useMemo(
    () => parseFilter(JSON.parse(written) as RepositoryFilter),
    [written],
  );
}
