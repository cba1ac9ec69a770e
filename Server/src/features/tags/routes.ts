import type { Handlers } from '../../http/handler';
import { requirePhoto } from '../photos/queries';
import { updateTags } from './service';

export const tagRoutes: Handlers<'getTags' | 'updateTags'> = {
  async getTags({ db, input }) {
    const { tags } = await requirePhoto(db, input.id);
    return { tags };
  },
  updateTags: async context => ({ tags: await updateTags(context) }),
};
