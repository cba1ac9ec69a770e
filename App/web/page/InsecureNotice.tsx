import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { UiProvider } from '@app/components/UiProvider';

export function InsecureNotice(): ReactElement {
  return (
    <UiProvider>
      <EmptyState
        icon="lock-outline"
        tone="waiting"
        title="Stowshot needs HTTPS"
        message="Browsers allow the camera and safe storage of photos only at an https:// address or on localhost. Ask your administrator for the secure address."
      />
    </UiProvider>
  );
}
