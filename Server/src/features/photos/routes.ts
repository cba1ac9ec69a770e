import { extname } from 'node:path';

import type { PhotoSize } from '@stowshot/data';

import type { Context, FileReply, Handlers } from '../../http/handler';
import { keyOfSize } from '../../images/stored-photos';
import { awaitedBy } from '../../jobs/turns';
import type { Services } from '../../services';
import { setDamage } from './damage';
import { setDrawing } from './drawing';
import { finishFromPieces, uploadPiece } from './pieces';
import { requirePhoto, requirePhotoFile } from './queries';
import { listPhotos } from './search';
import { deletePhoto, movePhoto } from './service';
import { updateTags } from './tags';
import { textsOf } from './text-queries';
import { uploadPhoto } from './upload';

export function photoRoutes({
  files,
}: Services): Handlers<
  | 'uploadPhoto'
  | 'uploadPiece'
  | 'listPhotos'
  | 'getPhoto'
  | 'movePhoto'
  | 'deletePhoto'
  | 'getTags'
  | 'updateTags'
  | 'getPrintedText'
  | 'markDamage'
  | 'clearDamage'
  | 'setDrawing'
  | 'clearDrawing'
  | 'getPhotoThumb'
  | 'getPhotoPreview'
  | 'getPhotoOriginal'
> {
  const serving =
    (size: PhotoSize) =>
    async ({
      db,
      user,
      input,
      signal,
    }: Context<'getPhoto'>): Promise<FileReply> => {
      const { storagePath, mediaType } = await requirePhotoFile(db, input.id);
      const asker = awaitedBy(user.orgId, signal);
      const key = await keyOfSize(files, storagePath, size, asker);
      return {
        key,
        mediaType: size === 'original' ? mediaType : 'image/jpeg',
        fileName: `${input.id}${extname(key)}`,
      };
    };

  return {
    uploadPhoto: {
      ownTransaction: upload =>
        (upload.input.offset > 0 ? finishFromPieces : uploadPhoto)(
          upload,
          files,
        ),
    },
    uploadPiece: { ownTransaction: uploadPiece },
    listPhotos: ({ db, input }) => listPhotos(db, input),
    getPhoto: ({ db, input }) => requirePhoto(db, input.id),
    movePhoto,
    deletePhoto,
    async getTags({ db, input }) {
      const { tags } = await requirePhoto(db, input.id);
      return { tags };
    },
    updateTags,
    async getPrintedText({ db, input }) {
      await requirePhotoFile(db, input.id);
      return { texts: await textsOf(db, input.id) };
    },
    markDamage: context => setDamage(context, context.input),
    clearDamage: context => setDamage(context, null),
    setDrawing: context => setDrawing(context, context.input.drawing),
    clearDrawing: context => setDrawing(context, null),
    getPhotoThumb: serving('thumb'),
    getPhotoPreview: serving('preview'),
    getPhotoOriginal: serving('original'),
  };
}
