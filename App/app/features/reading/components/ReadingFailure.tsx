import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';

interface ReadingFailureProps {
  failure: string | null;
  onRetry: () => void;
}

export function ReadingFailure({
  failure,
  onRetry,
}: ReadingFailureProps): ReactElement | null {
  if (failure === null) return null;
  return (
    <Banner
      tone="wrong"
      message={failure}
      action={{ label: i18n.t('Retry'), onPress: onRetry }}
    />
  );
}
