import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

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
      label={list.loadingMore ? i18n.t('Loading…') : label}
      onPress={list.askForMore}
    />
  );
}
