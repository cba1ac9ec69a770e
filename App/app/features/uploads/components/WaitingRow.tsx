import { memo, type ReactElement } from 'react';

import { Badge } from '@app/components/Badge';
import type { Entry } from '@app/features/outbox/entry';
import { UploadBadge } from '@app/features/photos/components/UploadBadge';

import { EntryRow } from './EntryRow';

interface WaitingRowProps {
  entry: Entry;
  /** It cannot go until something that needs attention does. */
  onHold: boolean;
}

export const WaitingRow = memo(function WaitingRow({
  entry,
  onHold,
}: WaitingRowProps): ReactElement {
  return (
    <EntryRow
      entry={entry}
      trailing={
        onHold ? <Badge label="On hold" /> : <UploadBadge photoId={entry.id} />
      }
    />
  );
});
