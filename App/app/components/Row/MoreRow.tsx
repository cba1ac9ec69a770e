import type { ReactElement } from 'react';

import { Row } from './Row';

interface MoreRowProps {
  label: string;
  list: { loadingMore: boolean; askForMore: () => void };
}

/** Fetches a list's next page. */
export function MoreRow({ label, list }: MoreRowProps): ReactElement {
  return (
    <Row
      kind="action"
      label={list.loadingMore ? 'Loading…' : label}
      onPress={list.askForMore}
    />
  );
}
