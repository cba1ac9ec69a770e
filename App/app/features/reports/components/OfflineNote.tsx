import type { ReactElement } from 'react';

import { OfflineBanner } from '@app/features/sync/components/OfflineBanner';

export function OfflineNote(): ReactElement {
  return <OfflineBanner message="Reports need a connection." />;
}
