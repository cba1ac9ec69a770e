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
      title={offline ? 'You are offline' : 'That did not work'}
      // The app cannot tell a dead server from a dead connection.
      message={
        offline
          ? `${message}\nIf your connection works, the server may be down.`
          : message
      }
      action={
        onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }
      }
    />
  );
}
