import { useState } from 'react';

import { i18n, type RowDecision } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { useBackend } from '@app/data';

import type { ListRequest } from './useListPreview';

function doneNotice(created: number, updated: number): string {
  if (created > 0 && updated > 0)
    return i18n.t(
      '{created, plural, one {# shipment} other {# shipments}} imported, and {updated, plural, one {# draft} other {# drafts}} updated',
      { created, updated },
    );
  if (created > 0)
    return i18n.t(
      '{created, plural, one {# shipment} other {# shipments}} imported',
      { created },
    );
  return updated > 0
    ? i18n.t('{updated, plural, one {# draft} other {# drafts}} updated', {
        updated,
      })
    : i18n.t('No shipment had to be added or changed');
}

/** `run` gives the rows that were left, because their shipments are no longer as the preview showed them. */
export function useListImport(): {
  run: (request: ListRequest, decisions: RowDecision[]) => Promise<number[]>;
  /** While an import takes several requests, the rows that are still to go. */
  remaining: number;
} {
  const backend = useBackend();
  const [remaining, setRemaining] = useState(0);

  async function run(
    request: ListRequest,
    decisions: RowDecision[],
  ): Promise<number[]> {
    const overtaken: number[] = [];
    let [created, updated, rows] = [0, 0, decisions];
    while (rows.length > 0) {
      const reply = await backend.call('importList', { ...request, rows });
      created += reply.created;
      updated += reply.updated;
      overtaken.push(...reply.overtaken);
      const left = new Set(reply.remaining);
      rows = rows.filter(({ row }) => left.has(row));
      setRemaining(rows.length);
    }
    if (created + updated > 0 || overtaken.length === 0)
      notify(doneNotice(created, updated));
    return overtaken;
  }

  return {
    run: (request, decisions) =>
      run(request, decisions).finally(() => setRemaining(0)),
    remaining,
  };
}
