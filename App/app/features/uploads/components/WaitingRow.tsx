import { memo, type ReactElement } from 'react';

import { Badge } from '@app/components/Badge';
import type { Entry } from '@app/features/outbox/entry';
import {
  UPLOAD_BADGES,
  UploadBadge,
} from '@app/features/photos/components/UploadBadge';

import { EntryRow } from './EntryRow';

interface WaitingRowProps {
  entry: Entry;
  /** It cannot go until something that needs attention does. */
  onHold: boolean;
}

function badgeOf({ entry, onHold }: WaitingRowProps): ReactElement {
  if (onHold) return <Badge label="On hold" />;
  return entry.kind === 'addPhoto' ? (
    <UploadBadge photoId={entry.photoId} />
  ) : (
    <Badge {...UPLOAD_BADGES.queued} />
  );
}

export const WaitingRow = memo(function WaitingRow(
  props: WaitingRowProps,
): ReactElement {
  return <EntryRow entry={props.entry} trailing={badgeOf(props)} />;
});
