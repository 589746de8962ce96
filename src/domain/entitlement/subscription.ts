import { MS_PER_HOUR } from '../calendar/localDate';
import type { Entitlement, EntitlementSource, Purchase } from './types';

export const TRIAL_DAY_COUNT = 7;
const OFFLINE_GRACE_MS = 72 * MS_PER_HOUR;

interface ProSubscription {
  /** `grace` is past `expiresAt`, with no answer from the server about a renewal. */
  status: 'active' | 'grace';
  source: EntitlementSource;
  expiresAt: number;
  graceEndsAt: number;
}

export type Subscription = ProSubscription | { status: 'free' | 'lapsed' };

function evaluateTerm(source: EntitlementSource, expiresAt: number, now: number): Subscription {
  const graceEndsAt = expiresAt + OFFLINE_GRACE_MS;
  if (now >= graceEndsAt) return { status: 'lapsed' };
  return { status: now < expiresAt ? 'active' : 'grace', source, expiresAt, graceEndsAt };
}

/**
 * The server reports the free tier from `expiresAt` on, so a cached Pro tier past that instant
 * means that it has not been reached since. A purchase counts until the server accepts or refuses it.
 */
export function computeSubscription(
  entitlement: Entitlement,
  unreportedPurchase: Purchase | null,
  trustedNow: number,
): Subscription {
  const { tier, source, expiresAt } = entitlement;
  const confirmedExpiresAt = tier === 'pro' ? expiresAt : null;
  if (unreportedPurchase && unreportedPurchase.expiresAt > (confirmedExpiresAt ?? 0)) {
    return evaluateTerm(unreportedPurchase.period, unreportedPurchase.expiresAt, trustedNow);
  }
  if (source !== null && confirmedExpiresAt !== null) {
    return evaluateTerm(source, confirmedExpiresAt, trustedNow);
  }
  return { status: expiresAt === null ? 'free' : 'lapsed' };
}

export function grantsPro(subscription: Subscription): subscription is ProSubscription {
  return subscription.status === 'active' || subscription.status === 'grace';
}

/** Whether the store goes on charging until the runner cancels there. */
export function isPaidSubscription(subscription: Subscription): boolean {
  return grantsPro(subscription) && subscription.source !== 'trial';
}

/** Returns `expiresAt` where Pro comes from the trial, which does not renew. */
export function getTrialExpiry(subscription: Subscription): number | null {
  return grantsPro(subscription) && subscription.source === 'trial' ? subscription.expiresAt : null;
}
