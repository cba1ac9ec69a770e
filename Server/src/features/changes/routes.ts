import type { Handlers } from '../../http/handler';
import { listChanges } from './service';

export function changeRoutes(epoch: string): Handlers<'listChanges'> {
  return { listChanges: context => listChanges(context, epoch) };
}
