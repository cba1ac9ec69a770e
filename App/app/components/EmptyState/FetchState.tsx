import type { ReactNode } from 'react';

import {
  i18n,
  isRetryable,
  type Problem,
  type ProblemCode,
} from '@stowshot/data';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { type Outage, OutageState } from './OutageState';

/** Answers rather than failures: nothing has that id, or nothing could have it. */
const NOTHING_THERE: ProblemCode[] = ['not_found', 'invalid'];

interface FetchStateProps {
  /** Left out where the screen can do without the server, or says so elsewhere. */
  outage?: Outage | null;
  /** What an outage means here. */
  duringOutage?: string;
  loading: boolean;
  loadingLabel?: string;
  problem?: Problem;
  refresh?: () => Promise<unknown>;
  /** Shown once the answer is known. Usually an EmptyState. */
  children?: ReactNode;
}

/** Says why there is no answer yet, and offers another try only where one can succeed. */
export function FetchState({
  outage,
  duringOutage = i18n.t('This will show once the server can be reached.'),
  loading,
  loadingLabel,
  problem,
  refresh,
  children,
}: FetchStateProps): ReactNode {
  if (outage) return <OutageState outage={outage} message={duringOutage} />;
  if (loading) return <LoadingState label={loadingLabel} />;
  if (!problem || NOTHING_THERE.includes(problem.code)) return children;
  return (
    <ErrorState
      message={problem.detail}
      onRetry={
        refresh && isRetryable(problem) ? () => void refresh() : undefined
      }
    />
  );
}
