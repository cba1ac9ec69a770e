import type { ReactElement } from 'react';

import { countOf, type ImportOutcome, isRetryable } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { LoadingState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';

import type { ListPreview } from '../hooks/useListPreview';
import { FaultyRow } from './FaultyRow';
import { PreviewRow } from './PreviewRow';

const MOST_BAD_ROWS = 100;

function andMore(count: number): string | undefined {
  return count > 0 ? `And ${countOf(count, 'more row')}.` : undefined;
}

/** What importing would do, or what must be put right first. */
export function Preview({
  outcome,
  problem,
  retry,
}: ListPreview): ReactElement {
  if (outcome) return <GoodRows {...outcome} />;
  if (!problem) return <LoadingState label="Checking the list" />;
  if (problem.fields)
    return <BadRows faults={Object.entries(problem.fields)} />;
  return (
    <Banner
      inset
      tone="wrong"
      message={problem.detail}
      action={
        isRetryable(problem)
          ? { label: 'Try again', onPress: retry }
          : undefined
      }
    />
  );
}

function GoodRows({
  created,
  skipped,
  columnsRead,
  columnsIgnored,
  rows,
}: ImportOutcome): ReactElement {
  const counts = [
    created > 0 ? countOf(created, 'new shipment') : 'Nothing new',
    skipped > 0 && `${countOf(skipped, 'row')} already here`,
  ];
  const columns = [
    `Columns read: ${columnsRead.join(', ')}`,
    columnsIgnored.length > 0 && `Left out: ${columnsIgnored.join(', ')}`,
  ];
  return (
    <>
      <Banner
        inset
        tone={created > 0 ? 'done' : 'accent'}
        title={counts.filter(Boolean).join(' · ')}
        message={columns.filter(Boolean).join('\n')}
      />
      {rows.length > 0 && (
        <Group
          label="Preview"
          footer={andMore(created + skipped - rows.length)}
        >
          {rows.map(listed => (
            <PreviewRow key={listed.row} listed={listed} />
          ))}
        </Group>
      )}
    </>
  );
}

function BadRows({ faults }: { faults: [string, string][] }): ReactElement {
  return (
    <>
      <Banner
        inset
        tone="wrong"
        title={`${countOf(faults.length, 'row')} must be corrected`}
        message="Nothing is imported until every row is right. The row numbers are those of your sheet."
      />
      <Group footer={andMore(faults.length - MOST_BAD_ROWS)}>
        {faults.slice(0, MOST_BAD_ROWS).map(([row, lines]) => (
          <FaultyRow key={row} name={row} faults={lines.split('\n')} />
        ))}
      </Group>
    </>
  );
}
