import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="wrong"
      title="That did not work"
      message={message}
      action={
        onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }
      }
    />
  );
}
