import type { ReactElement } from 'react';

import { OutageBanner } from '@app/features/uploads/components/OutageBanner';

export function OfflineNote(): ReactElement {
  return <OutageBanner message="Settings cannot be changed meanwhile." />;
}
