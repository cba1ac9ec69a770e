import { ProblemError, type Session, type User } from '@stowshot/data';

import type { Database } from '../../db/database';
import { secondsFromNow } from '../../db/rows';
import { DAY } from '../../utils/seconds';
import {
  endedSession,
  type LiveSession,
  wasDeviceSession,
} from './device-sessions';
import { findLiveSession } from './queries';
import {
  type Claims,
  sessionNamedBy,
  type TokenKind,
  type Tokens,
} from './tokens';

/** Counted from the last refresh. */
export const SESSION_LIFETIME = 90 * DAY;

// A replaced refresh token still works for this long, for requests that were already on their way with it.
const GRACE_MS = 30_000;

async function issue(
  tokens: Tokens,
  claims: Claims,
  user: User,
): Promise<Session> {
  return {
    accessToken: await tokens.sign('access', claims),
    refreshToken: await tokens.sign('refresh', claims),
    user,
  };
}

/** Without an account, it is for a shared device. */
export async function insertSession(
  db: Database,
  accountId: string | null,
): Promise<string> {
  const { id } = await db
    .insertInto('sessions')
    .values({ accountId, expiresAt: secondsFromNow(SESSION_LIFETIME) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function requireSession(db: Database, id: string): Promise<LiveSession> {
  const session = await findLiveSession(db, id);
  if (!session) throw await endedSession(db, id);
  return session;
}

export async function issueTokensOf(
  db: Database,
  tokens: Tokens,
  sessionId: string,
): Promise<Session> {
  const { generation, user } = await requireSession(db, sessionId);
  return issue(tokens, { sessionId, generation }, user);
}

export async function startSession(
  db: Database,
  tokens: Tokens,
  accountId: string,
): Promise<Session> {
  return issueTokensOf(db, tokens, await insertSession(db, accountId));
}

/**
 * The reply to a refresh can be lost, and the device then be out of reach for hours. So a replaced refresh
 * token stays good until the device shows, by using them, that the new tokens arrived. A token that is ahead
 * of its session is good too: the database has been restored from a backup.
 */
function honoursRefreshToken(
  session: LiveSession,
  { generation }: Claims,
): boolean {
  if (generation !== session.generation - 1)
    return generation >= session.generation;
  const { confirmedAt } = session;
  return !confirmedAt || Date.now() - Date.parse(confirmedAt) < GRACE_MS;
}

/** Refuses a token that does not stand for a live session. */
export async function resumeSession(
  db: Database,
  tokens: Tokens,
  kind: TokenKind,
  token: string | undefined,
): Promise<Claims & { user: User }> {
  const claims = await tokens.read(kind, token);
  if (!claims) throw new ProblemError('not_signed_in');
  const session = await requireSession(db, claims.sessionId);
  if (kind === 'refresh' && !honoursRefreshToken(session, claims))
    throw new ProblemError('not_signed_in');

  const { sessionId, generation } = claims;
  if (generation === session.generation && !session.confirmedAt) {
    await db
      .updateTable('sessions')
      .set({ confirmedAt: new Date().toISOString() })
      .where('id', '=', sessionId)
      .where('generation', '=', generation)
      .execute();
  }
  return { sessionId, generation, user: session.user };
}

/**
 * Lets a shared device tell that the database has lost it. The signature is not checked, since a server that starts
 * afresh may have a new secret too.
 */
async function refuseRefresh(
  db: Database,
  token: string | undefined,
  error: unknown,
): Promise<never> {
  const id = error instanceof ProblemError && token && sessionNamedBy(token);
  if (!id || (await wasDeviceSession(db, id))) throw error;
  throw new ProblemError('not_signed_in', { unknownSession: true });
}

/** Each token has one successor, however often it is sent, so two tabs that refresh at once agree. */
export async function refreshSession(
  db: Database,
  tokens: Tokens,
  refreshToken: string | undefined,
): Promise<Session> {
  const held = await resumeSession(db, tokens, 'refresh', refreshToken).catch(
    (error: unknown) => refuseRefresh(db, refreshToken, error),
  );
  const generation = held.generation + 1;
  await db
    .updateTable('sessions')
    .set({
      generation,
      confirmedAt: null,
      expiresAt: secondsFromNow(SESSION_LIFETIME),
    })
    .where('id', '=', held.sessionId)
    .where('generation', '<=', held.generation)
    .execute();
  return issue(tokens, { sessionId: held.sessionId, generation }, held.user);
}

/**
 * Ends the session that a token names, without checking its signature: a browser deletes part of the token as it signs
 * out. The id is proof enough, since it is random and appears only in tokens.
 */
export async function endSession(db: Database, token: string): Promise<void> {
  const id = sessionNamedBy(token);
  if (id) await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function endSessionsOf(
  db: Database,
  accountId: string,
  sparedSessionId: string | null,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('id', 'is distinct from', sparedSessionId)
    .execute();
}
