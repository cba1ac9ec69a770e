import { CURSOR_NOW, type Deletion, ProblemError } from '@stowshot/data';

import type { Handlers } from '../handlers';
import type { World } from '../world';
import { membersOf } from './members';
import { toReportRun } from './reports';

function tickOf(cursor: string | undefined, world: World): number {
  if (!cursor) return 0;
  if (cursor === CURSOR_NOW) return world.clock.ticks;
  const [epoch, tick] = cursor.split(':');
  if (epoch !== world.epoch) throw new ProblemError('cursor_expired');
  return Number(tick);
}

export const changeCalls: Handlers = {
  // A device that starts afresh asks for these.
  listCustomers: () => ({ items: [], nextCursor: null }),
  listSites: () => ({ items: [], nextCursor: null }),

  listChanges({ cursor }, context) {
    const { world, me, organisation } = context;
    const since = tickOf(cursor, world);
    const deleted = (kind: 'shipment' | 'photo' | 'template'): Deletion[] =>
      context[`${kind}s`].removedIds(since).map(id => ({ kind, id }));
    return {
      me,
      organisation,
      people: membersOf(context, since),
      customers: [],
      sites: [],
      masters: [],
      steps: context.steps.all(since),
      templates: context.templates.all(since),
      shipments: context.shipments.all(since),
      photos: context.photos.all(since),
      reports: context.reports
        .all(since)
        .map(report => toReportRun(context, report)),
      deleted: [
        ...deleted('shipment'),
        ...deleted('photo'),
        ...deleted('template'),
      ],
      withdrawn: [],
      erased: [],
      nextCursor: `${world.epoch}:${world.clock.ticks}`,
      hasMore: false,
      // Polling costs nothing within one page.
      canWait: false,
    };
  },
};
