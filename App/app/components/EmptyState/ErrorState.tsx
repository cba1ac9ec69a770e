import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  /** Having no signal is normal on a dock, so it is not shown as a fault. */
  offline?: boolean;
  onRetry?: () => void;
}

export function ErrorState({
  message,
  offline,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={offline ? 'waiting' : 'wrong'}
      title={offline ? 'You are offline' : 'Something went wrong'}
      message={message}
      action={
        onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }
      }
    />
  );
}
