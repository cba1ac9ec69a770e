import type { ReactElement } from 'react';

import { CHECK_LABELS, type CheckResult } from '@stowshot/data';

import { Badge } from '@app/components/Badge';

import { CHECK_LOOKS } from '../checkLooks';

export function CheckBadge({ result }: { result: CheckResult }): ReactElement {
  return <Badge label={CHECK_LABELS[result]()} {...CHECK_LOOKS[result]} />;
}
