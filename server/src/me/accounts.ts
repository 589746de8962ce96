import { eq, type SQL } from 'drizzle-orm';

import type { Database, QueryExecutor } from '../db/database';
import { entitlements, users } from '../db/schema';
import { ApiError } from '../http/errors';
import type { Account, UserUpdate } from './schemas';

export interface AccountRows {
  user: typeof users.$inferSelect;
  entitlement: typeof entitlements.$inferSelect;
}

async function selectAccount(db: QueryExecutor, condition: SQL): Promise<AccountRows> {
  const [account] = await db
    .select({ user: users, entitlement: entitlements })
    .from(users)
    .innerJoin(entitlements, eq(entitlements.userId, users.id))
    .where(condition);
  if (!account) throw new ApiError('unauthorized', 'The account no longer exists');
  return account;
}

export function getAccount(db: QueryExecutor, userId: string): Promise<AccountRows> {
  return selectAccount(db, eq(users.id, userId));
}

/** `email` must be verified. `settings` apply only when the account is created. */
export function findOrCreateEmailAccount(
  db: Database,
  email: string,
  settings: UserUpdate,
  now: Date,
): Promise<AccountRows> {
  return db.transaction(async (transaction) => {
    const [createdUser] = await transaction
      .insert(users)
      .values({ ...settings, authSubject: `email:${email}`, email, createdAt: now })
      .onConflictDoNothing()
      .returning({ userId: users.id });
    if (createdUser) await transaction.insert(entitlements).values(createdUser);
    return selectAccount(transaction, eq(users.email, email));
  });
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
