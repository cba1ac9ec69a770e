import type { ComponentProps, ReactElement } from 'react';

import { usePhotoSource } from '@app/data';
import { FillNote } from '@app/features/reading/components/FillNote';

type NoteProps = Omit<ComponentProps<typeof FillNote>, 'image'>;

/** Opens the photo only once a tool has read it, and without redrawing the form. */
export function PhotoFillNote({
  photoId,
  ...note
}: NoteProps & { photoId: string }): ReactElement {
  return <FillNote {...note} image={usePhotoSource(photoId, 'preview')} />;
}
