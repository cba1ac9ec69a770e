import type { Logger } from 'pino';

import { type Changes, CURSOR_NOW, ProblemError } from '@stowshot/data';

import { audienceOf } from '../../db/announcements';
import type { Database } from '../../db/database';
import { asMember } from '../../db/principal';
import { scopeTo } from '../../db/scope';
import type { Context, Member } from '../../http/handler';
import { inLanguage } from '../../language';
import { endedSession } from '../accounts/device-sessions';
import { findSignedInMembers } from '../accounts/queries';
import { settleEpoch } from './epoch';
import { listenForChanges } from './listener';
import { type FeedPage, type Question, readFeed } from './service';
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
    onChange: audience => rooms.get(audience)?.wake(),
    onListening(isListening) {
      isLive = isListening;
      if (isLive) return;
      for (const room of rooms.values()) room.close();
      rooms.clear();
    },
  });

  /** As any viewer of the member's audience, so that the page can be given to all of it. */
  function readFor(
    { orgId, customerId }: Member,
    question: Question,
  ): Promise<FeedPage> {
    const principal = asMember({ orgId, customerId, role: 'viewer' });
    return readFeed({ principal, db: scopeTo(db, principal) }, question, epoch);
  }

  function roomOf(member: Member): WaitingRoom {
    const { orgId, customerId } = member;
    const audience = audienceOf(orgId, customerId);
    const room: WaitingRoom =
      rooms.get(audience) ??
      openWaitingRoom({
        // One page goes to all who wait, whatever they speak.
        read: question => inLanguage('en', () => readFor(member, question)),
        findMembers: sessionIds => findSignedInMembers(db, orgId, sessionIds),
        onEmpty: () => rooms.get(audience) === room && rooms.delete(audience),
      });
    rooms.set(audience, room);
    return room;
  }

  async function answer(context: Context<'listChanges'>): Promise<Answer> {
    const { user: me, sessionId, signal } = context;
    const { wait, ...question } = context.input;
    if (!wait || !canWait() || question.cursor === CURSOR_NOW)
      return { page: await readFor(me, question), me };

    signal.throwIfAborted();
    held++;
    return roomOf(me)
      .hold({ question, sessionId, me, waitMs: wait * 1000, signal })
      .finally(() => held--)
      .catch(async (error: unknown) => {
        // The room knows that a session has ended, but not why.
        const hasEnded =
          error instanceof ProblemError &&
          error.problem.code === 'not_signed_in';
        if (!hasEnded) throw error;
        throw me.isKey
          ? new ProblemError('key_revoked')
          : await endedSession(db, sessionId);
      });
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
