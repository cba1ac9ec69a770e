import type { AxiosInstance } from 'axios';

import { ProblemError, type Session } from '@stowshot/data';

import type { Connection } from '../connection';
import { exchange } from './exchange';

export interface TokenKeeper {
  /** The access token now in hand, if any. */
  peek(): string | undefined;
  /** An access token for this user, other than one that the server has just `refused`. */
  tokenFor(userId: string | undefined, refused?: string): Promise<string>;
  begin(signIn: () => Promise<Session>): Promise<Session>;
  end(): Promise<void>;
}

/** Holds the access token in memory, and the refresh token in the keychain where there is one. */
export function createTokenKeeper(
  client: AxiosInstance,
  connection: Connection,
): TokenKeeper {
  const { secrets, windows } = connection.device;
  let held: Session | undefined;
  let isRevoked = false;

  // A refresh replaces the token that all windows share, so they take turns.
  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
    windows.withLock('session', work);

  async function keep(session: Session | undefined): Promise<void> {
    held = session;
    if (session) connection.onTokenRenewed?.();
    await secrets?.saveRefreshToken(session?.refreshToken ?? null);
  }

  async function storedToken(): Promise<{ refreshToken?: string }> {
    return { refreshToken: (await secrets?.loadRefreshToken()) ?? undefined };
  }

  async function refresh(): Promise<void> {
    try {
      await keep(await exchange(client, 'refresh', await storedToken()));
    } catch (error) {
      // A network error never signs anyone out.
      if (!(error instanceof ProblemError && error.problem.status === 401))
        throw error;
      if (error.problem.unknownSession && connection.onSessionUnknown?.())
        throw error;
      isRevoked ||= error.problem.code === 'device_revoked';
      await keep(undefined);
    }
  }

  return {
    peek: () => held?.accessToken,

    async tokenFor(userId, refused) {
      const usable = (): string | undefined =>
        held?.user.id === userId ? held?.accessToken : undefined;
      if (held?.accessToken === refused) held = undefined;
      const token =
        usable() ??
        (await inTurn(async () => {
          if (!usable() && userId && userId === connection.currentUserId())
            await refresh();
          return usable();
        }));
      if (token) return token;
      if (userId && userId === connection.currentUserId())
        connection.onSessionEnded(isRevoked ? 'revoked' : 'expired');
      throw new ProblemError('not_signed_in');
    },

    begin: signIn =>
      inTurn(async () => {
        const session = await signIn();
        await keep(session);
        return session;
      }),

    end: () =>
      inTurn(async () => {
        // A sign-out that was put off must not end the sign-in of whoever came next.
        if (connection.currentUserId()) return;
        held = undefined;
        // The refresh token stays until the server has heard, or no later attempt could name the sign-in.
        await exchange(client, 'signOut', await storedToken());
        await keep(undefined);
      }),
  };
}
