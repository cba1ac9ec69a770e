import type { ReactElement } from 'react';

import { canName, type DateOrder, i18n, isRetryable } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { LoadingState } from '@app/components/EmptyState';

import type { PreviewState } from '../hooks/useListPreview';
import type { Picks, Tally } from '../picks';
import { DateQuestion } from './DateQuestion';
import { MissingNames } from './MissingNames';
import { PreviewRows } from './PreviewRows';

interface PreviewProps extends PreviewState {
  tally: Tally;
  picks: Picks;
  dateOrder: DateOrder | undefined;
  onPicks: (picks: Picks) => void;
  onDateOrder: (order: DateOrder) => void;
}

/** What importing would do, and what must be answered or put right for that. */
export function Preview({
  preview,
  problem,
  refresh,
  tally,
  picks,
  dateOrder,
  onPicks,
  onDateOrder,
}: PreviewProps): ReactElement {
  if (problem) {
    const retry = { label: i18n.t('Try again'), onPress: refresh };
    return (
      <Banner
        inset
        tone="wrong"
        message={problem.detail}
        action={isRetryable(problem) ? retry : undefined}
      />
    );
  }
  if (!preview) return <LoadingState label={i18n.t('Checking the list')} />;

  const { ambiguousDate, columns, missing, rows } = preview;
  if (rows.length === 0)
    return (
      <Banner
        inset
        tone="waiting"
        message={i18n.t(
          'There are no rows under the header. If the list has no header, say so under Columns.',
        )}
      />
    );
  if (!columns.some(({ field }) => canName(field)))
    return (
      <Banner
        inset
        tone="waiting"
        message={i18n.t(
          'Under Columns, choose the one that holds the reference, the booking or the container.',
        )}
      />
    );

  const cautions = [
    tally.bad > 0 &&
      i18n.t(
        '{count, plural, one {# row} other {# rows}} with a fault will be left out. You can correct the list and import it again.',
        { count: tally.bad },
      ),
    tally.open > 0 &&
      i18n.t(
        'There are questions about {count, plural, one {# row} other {# rows}}. What you do not answer stays as it is.',
        { count: tally.open },
      ),
  ].filter(Boolean);
  return (
    <>
      {ambiguousDate && (
        <DateQuestion
          date={ambiguousDate}
          answer={dateOrder ?? preview.dateOrder}
          onAnswer={onDateOrder}
        />
      )}
      <MissingNames missing={missing} onAdded={refresh} />
      {cautions.length > 0 && (
        <Banner inset tone="waiting" message={cautions.join('\n')} />
      )}
      <PreviewRows rows={rows} picks={picks} onChange={onPicks} />
    </>
  );
}
