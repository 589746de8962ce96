import { eq, or, type SQL } from 'drizzle-orm';

import type { Database, QueryExecutor } from '../db/database';
import { entitlements, users } from '../db/schema';
import { ApiError } from '../http/errors';
import type { Account, UserUpdate } from './schemas';

export interface AccountRows {
  user: Omit<typeof users.$inferSelect, 'authSubject'>;
  entitlement: Omit<typeof entitlements.$inferSelect, 'userId'>;
}

export const ACCOUNT_COLUMNS = {
  user: {
    id: users.id,
    email: users.email,
    createdAt: users.createdAt,
    locale: users.locale,
    unit: users.unit,
    weightKg: users.weightKg,
    caffeineOk: users.caffeineOk,
  },
  entitlement: {
    source: entitlements.source,
    expiresAt: entitlements.expiresAt,
    trialUsed: entitlements.trialUsed,
  },
};

async function selectAccount(db: QueryExecutor, condition: SQL | undefined): Promise<AccountRows> {
  const [account] = await db
    .select(ACCOUNT_COLUMNS)
    .from(users)
    .innerJoin(entitlements, eq(entitlements.userId, users.id))
    .where(condition);
  if (!account) throw new ApiError('unauthorized', 'The account no longer exists');
  return account;
}

export function getAccount(db: QueryExecutor, userId: string): Promise<AccountRows> {
  return selectAccount(db, eq(users.id, userId));
}

/** Returns the account with this `authSubject` or `email`, which must be verified, or creates it. */
export async function findOrCreateAccount(
  transaction: QueryExecutor,
  newUser: typeof users.$inferInsert,
): Promise<AccountRows> {
  const [createdUser] = await transaction
    .insert(users)
    .values(newUser)
    .onConflictDoNothing()
    .returning({ userId: users.id });
  if (createdUser) await transaction.insert(entitlements).values(createdUser);

  const hasEmail = newUser.email ? eq(users.email, newUser.email) : undefined;
  return selectAccount(transaction, or(eq(users.authSubject, newUser.authSubject), hasEmail));
}

export async function updateUser(db: Database, userId: string, update: UserUpdate): Promise<void> {
  // Drizzle rejects an update without columns.
  if (Object.keys(update).length === 0) return;
  await db.update(users).set(update).where(eq(users.id, userId));
}

export function serializeAccount({ user, entitlement }: AccountRows, now: Date): Account {
  const { source, expiresAt, trialUsed } = entitlement;
  return {
    user: {
      id: user.id,
      email: user.email,
      createdAt: user.createdAt.toISOString(),
      locale: user.locale,
      unit: user.unit,
      weightKg: user.weightKg,
      caffeineOk: user.caffeineOk,
    },
    entitlement: {
      tier: expiresAt && expiresAt > now ? 'pro' : 'free',
      source,
      expiresAt: expiresAt?.toISOString() ?? null,
      trialUsed,
    },
    serverTime: now.toISOString(),
  };
}
