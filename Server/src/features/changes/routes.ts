import type { Handlers } from '../../http/handler';
import type { Feed } from './feed';

export function changeRoutes(feed: Feed): Handlers<'listChanges'> {
  return { listChanges: feed.list };
}
