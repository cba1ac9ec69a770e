import type { ReactElement } from 'react';

import type { Action } from '@app/components/Button';

import { EmptyState } from './EmptyState';

/** The server cannot be reached. */
export interface Outage {
  /** Says who is down. */
  title: string;
  /** Absent while the device has no connection to try. */
  retry?: Action & { busy?: boolean };
}

interface OutageStateProps {
  outage: Outage;
  /** What it means on this screen. */
  message: string;
}

/** Having no signal is normal on a dock, so it is not shown as a fault. */
export function OutageState({
  outage: { title, retry },
  message,
}: OutageStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="waiting"
      title={title}
      message={message}
      action={retry && { ...retry, icon: 'refresh' }}
    />
  );
}
