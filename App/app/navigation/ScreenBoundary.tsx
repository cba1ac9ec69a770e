import { type ReactElement, type ReactNode, Suspense } from 'react';

import { LoadingState } from '@app/components/EmptyState';
import { ErrorBoundary } from '@app/components/ErrorBoundary';

/** Keeps one screen's loading or crash from taking the navigation with it. */
export function ScreenBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
