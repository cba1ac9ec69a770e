import type { Handlers } from '../../http/handler';
import { requirePhotoFile } from '../photos/queries';
import { textsOf } from './queries';

export const printedTextRoutes: Handlers<'getPrintedText'> = {
  async getPrintedText({ db, input }) {
    await requirePhotoFile(db, input.id);
    return { texts: await textsOf(db, input.id) };
  },
};
