import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimits } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { RateLimitError } from '../http/errors';
import { DAY_SEC, HOUR_SEC } from '../time';

export const RESEND_DELAY_SEC = 60;
const MAX_HOURLY_SEND_COUNT = 5;
const MAX_DAILY_FAILURE_COUNT = 10;

/** `client` is keyed by the HMAC of the client address, the others by that of the e-mail. */
export type AuthRateLimiters = Record<
  'client' | 'resend' | 'hourlySends' | 'dailyFailures',
  RateLimiterPostgres
>;

export function createAuthRateLimiters({ db, config }: Dependencies): AuthRateLimiters {
  const createLimiter = (keyPrefix: string, points: number, durationSec: number) =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      // deleteExpiredRows cleans the table once for all limiters.
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration: durationSec,
    });
  return {
    client: createLimiter('client', config.CLIENT_HOURLY_AUTH_LIMIT, HOUR_SEC),
    resend: createLimiter('resend', 1, RESEND_DELAY_SEC),
    hourlySends: createLimiter('hourly_sends', MAX_HOURLY_SEND_COUNT, HOUR_SEC),
    dailyFailures: createLimiter('daily_failures', MAX_DAILY_FAILURE_COUNT, DAY_SEC),
  };
}

/** The primary keys of the rows that limit one address. */
export function getEmailRateLimitKeys(limiters: AuthRateLimiters, emailHmac: string): string[] {
  const { resend, hourlySends, dailyFailures } = limiters;
  return [resend, hourlySends, dailyFailures].map((limiter) => limiter.getKey(emailHmac));
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): RateLimitError {
  return new RateLimitError(Math.max(1, Math.ceil(msBeforeNext / 1000)));
}

/** Counts one use, or throws `RateLimitError` and leaves the count unchanged. */
export async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    await limiter.reward(key);
    throw createRateLimitError(rejection);
  }
}

/** Throws `RateLimitError` when `key` has no point left, without consuming one. */
export async function assertPointAvailable(
  limiter: RateLimiterPostgres,
  key: string,
): Promise<void> {
  const usage = await limiter.get(key);
  if (usage?.remainingPoints === 0) throw createRateLimitError(usage);
}
