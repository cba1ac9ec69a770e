import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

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
      title={i18n.t('That did not work')}
      message={message}
      action={
        onRetry && {
          label: i18n.t('Try again'),
          icon: 'refresh',
          onPress: onRetry,
        }
      }
    />
  );
}
