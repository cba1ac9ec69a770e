import { type ReactElement, type ReactNode, Suspense } from 'react';

import { LoadingState } from '@app/components/EmptyState';
import { ErrorBoundary } from '@app/components/ErrorBoundary';

import { RestWhileCovered } from './RestWhileCovered';
import { ScreenPreloader } from './ScreenPreloader';

/** Keeps one screen's loading or crash from taking the navigation with it. */
export function ScreenBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary>
      <RestWhileCovered>
        <Suspense fallback={<LoadingState />}>
          {children}
          <ScreenPreloader />
        </Suspense>
      </RestWhileCovered>
    </ErrorBoundary>
  );
}
