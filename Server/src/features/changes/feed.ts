import type { Logger } from 'pino';

import { type Changes, CURSOR_NOW } from '@stowshot/data';

import type { Database } from '../../db/database';
import { scopeTo } from '../../db/scope';
import type { Context } from '../../http/handler';
import { findSignedInMembers } from '../accounts/queries';
import { settleEpoch } from './epoch';
import { listenForChanges } from './listener';
import { readFeed } from './service';
import { type Answer, openWaitingRoom, type WaitingRoom } from './waiting-room';

/** Beyond this, a request is answered at once, and its device polls. */
const MOST_HELD = 5000;

export interface Feed {
  list: (context: Context<'listChanges'>) => Promise<Changes>;
  /** Whether this server hears of changes as they happen. */
  isLive: () => boolean;
  /** Answers the held requests, and holds no more. */
  stop: () => void;
}

export async function startFeed(
  db: Database,
  databaseUrl: string,
  logger: Logger,
): Promise<Feed> {
  const epoch = await settleEpoch(db);
  const rooms = new Map<string, WaitingRoom>();
  let isLive = false;
  let held = 0;
  const canWait = (): boolean => isLive && held < MOST_HELD;

  const stop = await listenForChanges(databaseUrl, logger, {
    onChange: orgId => rooms.get(orgId)?.wake(),
    onListening(isListening) {
      isLive = isListening;
      if (isLive) return;
      for (const room of rooms.values()) room.close();
      rooms.clear();
    },
  });

  function roomOf(orgId: string): WaitingRoom {
    const room: WaitingRoom =
      rooms.get(orgId) ??
      openWaitingRoom({
        read: question => readFeed(scopeTo(db, orgId), question, epoch),
        findMembers: sessionIds => findSignedInMembers(db, orgId, sessionIds),
        onEmpty: () => rooms.get(orgId) === room && rooms.delete(orgId),
      });
    rooms.set(orgId, room);
    return room;
  }

  async function answer(context: Context<'listChanges'>): Promise<Answer> {
    const { user: me, sessionId, signal } = context;
    const { wait, ...question } = context.input;
    if (!wait || !canWait() || question.cursor === CURSOR_NOW)
      return { page: await readFeed(context.db, question, epoch), me };

    signal.throwIfAborted();
    held++;
    return roomOf(me.orgId)
      .hold({ question, sessionId, me, waitMs: wait * 1000, signal })
      .finally(() => held--);
  }

  return {
    async list(context) {
      const { page, me } = await answer(context);
      return { me, ...page.content, canWait: canWait() };
    },
    isLive: () => isLive,
    stop,
  };
}
