import type { ReactNode } from 'react';

import { isRetryable, type Problem, type ProblemCode } from '@stowshot/data';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Answers rather than failures: nothing has that id, or nothing could have it. */
const NOTHING_THERE: ProblemCode[] = ['not_found', 'invalid'];

interface FetchStateProps {
  /** What having no connection means here, or false while that is not the trouble. */
  offline: string | false;
  loading: boolean;
  loadingLabel?: string;
  problem?: Problem;
  refresh?: () => Promise<unknown>;
  /** Shown once the answer is known. Usually an EmptyState. */
  children?: ReactNode;
}

/** Says why there is no answer yet, and offers another try only where one can succeed. */
export function FetchState({
  offline,
  loading,
  loadingLabel,
  problem,
  refresh,
  children,
}: FetchStateProps): ReactNode {
  if (offline) return <ErrorState offline message={offline} />;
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
