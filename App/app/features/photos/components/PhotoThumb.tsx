import type { ComponentProps, ReactElement } from 'react';

import { PhotoTile } from '@app/components/PhotoTile';
import { useUploadState } from '@app/data';

import { PhotoImage } from './PhotoImage';
import { UPLOAD_BADGES, UploadBadge } from './UploadBadge';

interface PhotoThumbProps extends Pick<
  ComponentProps<typeof PhotoTile>,
  'label' | 'onPress' | 'style'
> {
  photoId: string;
}

/** One square of a grid, with its queue badge. */
export function PhotoThumb({
  photoId,
  label,
  ...tile
}: PhotoThumbProps): ReactElement {
  const { state } = useUploadState(photoId);
  return (
    <PhotoTile
      {...tile}
      label={`${label}, ${UPLOAD_BADGES[state].label}`}
      badge={<UploadBadge photoId={photoId} />}
    >
      <PhotoImage photoId={photoId} />
    </PhotoTile>
  );
}
