import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { i18n, isRetryable, LIMITS, ProblemError } from '@stowshot/data';

import { fingerprint } from '../utils/fingerprint';
import { MINUTE } from '../utils/seconds';

const WINDOW = 15 * MINUTE;

/** Attempts allowed in one window. A whole warehouse shares one network address, so that limit is the wider. */
const ALLOWANCES = {
  password: { account: 10, address: 100, counts: 'failures' },
  code: { account: 10, address: 50, counts: 'failures' },
  // By the device, so that nobody tries a few PINs under every name. Each person also has a delay of their own.
  pin: { account: 100, address: 100, counts: 'failures' },
  mail: { account: 5, address: 300, counts: 'all' },
  invitation: { account: 200, address: 1000, counts: 'all' },
  linkMail: { account: 200, address: 1000, counts: 'all' },
  // By organisation.
  mailOnSubmit: { account: 1000, address: 1000, counts: 'all' },
  linkGuess: { account: 30, address: 30, counts: 'failures' },
  // By the version of a shipment, so that visitors cannot have a PDF that fails tried for ever.
  linkPdf: { account: 5, address: 5, counts: 'failures' },
} as const;

type Activity = keyof typeof ALLOWANCES;
type Counted = 'address' | 'account';
/** `sharer` is one of several people who use the account. */
type Source = Partial<Record<Counted | 'sharer', string | undefined>>;

/** No more of one sharer's failures count in a window, so that nobody can lock the others out. */
const SHARE = 5;

export interface RateLimits {
  /** Runs an attempt, unless its account or its network address has made too many. */
  attempt<Result>(
    activity: Activity,
    source: Source,
    work: () => Promise<Result>,
  ): Promise<Result>;
  /** Forgets an account's attempts. */
  forgive(activity: Activity, account: string): Promise<void>;
  /** Counts a request of an API key, and refuses one too many. */
  countKeyRequest(keyId: string): Promise<void>;
}

/** A limiter rejects with the time that is left, or with the database's error. */
function secondsToWait(outcome: unknown): number {
  if (!(outcome instanceof RateLimiterRes)) throw outcome;
  return Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
}

function refuseKey(outcome: unknown): never {
  throw new ProblemError('too_often', {
    waitSeconds: secondsToWait(outcome),
    detail: i18n.t('An API key can make {most, number} requests a minute', {
      most: LIMITS.keyRequestsPerMinute,
    }),
  });
}

function refuse(outcome: unknown): never {
  const waitSeconds = secondsToWait(outcome);
  const minutes = Math.ceil(waitSeconds / MINUTE);
  throw new ProblemError('too_often', {
    detail: i18n.t(
      '{minutes, plural, one {Too many attempts. Try again in a minute.} other {Too many attempts. Try again in # minutes.}}',
      { minutes },
    ),
    waitSeconds,
  });
}

/** Counts in PostgreSQL, so that several servers share one allowance. */
export function createRateLimits(pool: Pool): RateLimits {
  const limiters = new Map<string, RateLimiterPostgres>();
  const store = {
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  };
  const ofKeys = new RateLimiterPostgres({
    ...store,
    keyPrefix: 'apiKey',
    points: LIMITS.keyRequestsPerMinute,
    duration: MINUTE,
    // A program that does not stop at the limit then causes no more writes.
    inMemoryBlockOnConsumed: LIMITS.keyRequestsPerMinute,
  });

  function limiterOf(activity: Activity, by: Counted): RateLimiterPostgres {
    const keyPrefix = `${activity}-${by}`;
    const limiter =
      limiters.get(keyPrefix) ??
      new RateLimiterPostgres({
        ...store,
        keyPrefix,
        points: ALLOWANCES[activity][by],
        duration: WINDOW,
      });
    limiters.set(keyPrefix, limiter);
    return limiter;
  }

  /** Counts a sharer's failure, and tells whether it is beyond their share. */
  async function isBeyondShare(
    activity: Activity,
    { account, sharer }: Source,
  ): Promise<boolean> {
    if (!sharer) return false;
    const key = fingerprint([account, sharer]);
    const counted = await limiterOf(activity, 'account').penalty(key);
    return counted.consumedPoints > SHARE;
  }

  return {
    async attempt(activity, source, work) {
      // The account comes first, so that one locked-out person cannot use up their colleagues' allowance.
      const counters = (['account', 'address'] as const)
        .filter(by => source[by])
        .map(by => [limiterOf(activity, by), fingerprint(source[by])] as const);

      // Counted first and refunded later, or a burst would pass before its first failure was known.
      for (const [limiter, key] of counters)
        await limiter.consume(key).catch(refuse);
      async function refund(): Promise<void> {
        for (const [limiter, key] of counters) await limiter.reward(key);
      }

      const result = await work().catch(async (error: unknown) => {
        // Someone who is told to try again must not be locked out for doing so.
        const isPassing =
          error instanceof ProblemError && isRetryable(error.problem);
        if (isPassing || (await isBeyondShare(activity, source)))
          await refund();
        throw error;
      });
      if (ALLOWANCES[activity].counts === 'failures') await refund();
      return result;
    },

    async forgive(activity, account) {
      await limiterOf(activity, 'account').delete(fingerprint(account));
    },

    async countKeyRequest(keyId) {
      await ofKeys.consume(keyId).catch(refuseKey);
    },
  };
}
