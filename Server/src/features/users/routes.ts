import type { Handlers } from '../../http/handler';
import { listMembers, toPerson } from './queries';
import { updateMember } from './service';

export const userRoutes: Handlers<
  'listPeople' | 'listUsers' | 'updateUser' | 'removeUser'
> = {
  async listPeople({ db, input }) {
    const page = await listMembers(db, input, { withKeys: true });
    return { ...page, items: page.items.map(toPerson) };
  },
  listUsers: ({ db, input }) => listMembers(db, input),
  updateUser: ({ db, input }) => updateMember(db, input),
  async removeUser({ db, input }) {
    await updateMember(db, { id: input.id, active: false });
  },
};
