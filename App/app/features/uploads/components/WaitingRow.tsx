import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { type Entry, isUpload } from '@app/data';
import {
  UploadBadge,
  uploadBadgeOf,
} from '@app/features/photos/components/UploadBadge';
import { memo } from '@app/language';

import { EntryRow } from './EntryRow';

interface WaitingRowProps {
  entry: Entry;
  /** It cannot go until something that needs attention does. */
  onHold: boolean;
}

function badgeOf({ entry, onHold }: WaitingRowProps): ReactElement {
  if (onHold)
    return (
      <Badge
        label={i18n.t({
          id: 'Held back [a change that cannot be sent yet]',
          message: 'Held back',
        })}
      />
    );
  return isUpload(entry) ? (
    <UploadBadge photoId={entry.photoId} />
  ) : (
    <Badge {...uploadBadgeOf('queued')} />
  );
}

export const WaitingRow = memo(function WaitingRow(
  props: WaitingRowProps,
): ReactElement {
  const { entry } = props;
  const photoId = isUpload(entry) ? entry.photoId : undefined;
  return <EntryRow entry={entry} photoId={photoId} trailing={badgeOf(props)} />;
});
