import { i18n, joinWithStops } from '@stowshot/data';

import type { Outage } from '@app/components/EmptyState';
import { notify } from '@app/components/Notice';

/** Answers an action that needs the server, while that cannot be reached. */
export function sayNothingChanged({ title }: Outage): void {
  notify(joinWithStops([title, i18n.t('Nothing was changed.')]), 'waiting');
}
