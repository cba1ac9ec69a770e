import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { PhotoTile } from '@app/components/PhotoTile';
import { useUploadState } from '@app/data';

import { PhotoImage } from './PhotoImage';
import { UPLOAD_BADGES, UploadBadge } from './UploadBadge';

interface PhotoThumbProps extends Pick<
  ComponentProps<typeof PhotoTile>,
  'label' | 'onPress' | 'style'
> {
  photoId: string;
  /** If given, takes the queue badge's place once the server has the photo. */
  onceUploaded?: ReactNode;
}

/** One square of a grid, with its queue badge. */
export function PhotoThumb({
  photoId,
  label,
  onceUploaded,
  ...tile
}: PhotoThumbProps): ReactElement {
  const { state } = useUploadState(photoId);
  const tellsState = state !== 'uploaded' || onceUploaded === undefined;
  return (
    <PhotoTile
      {...tile}
      label={tellsState ? `${label}, ${UPLOAD_BADGES[state].label}` : label}
      badge={tellsState ? <UploadBadge photoId={photoId} /> : onceUploaded}
    >
      <PhotoImage photoId={photoId} />
    </PhotoTile>
  );
}
