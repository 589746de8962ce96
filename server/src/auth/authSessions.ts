import { hash, randomBytes } from 'node:crypto';

import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';

import type { Database, QueryExecutor } from '../db/database';
import { authSessions, entitlements, users } from '../db/schema';
import { ACCOUNT_COLUMNS, type AccountRows } from '../me/accounts';
import { addSeconds, DAY_SEC } from '../time';

const TOKEN_BYTE_COUNT = 32;
const TOKEN_LIFETIME_SEC = 180 * DAY_SEC;
const TOKEN_RENEWAL_INTERVAL_SEC = DAY_SEC;
const MAX_LOOKUP_BATCH_SIZE = 100;

export interface AuthSession extends AccountRows {
  tokenHash: string;
  expiresAt: Date;
}

export type AuthSessionLookup = (token: string) => Promise<AuthSession | undefined>;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function generateAuthSession(
  userId: string,
  now: Date,
): { token: string; row: typeof authSessions.$inferInsert } {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addSeconds(now, TOKEN_LIFETIME_SEC);
  return { token, row: { tokenHash: hashToken(token), userId, expiresAt } };
}

/** Returns the token. Only its hash is stored. */
export async function createAuthSession(
  db: QueryExecutor,
  userId: string,
  now: Date,
): Promise<string> {
  const { token, row } = generateAuthSession(userId, now);
  await db.insert(authSessions).values(row);
  return token;
}

function prepareAuthSessionQuery(
  db: Database,
): (tokenHashes: readonly string[]) => Promise<AuthSession[]> {
  // The subquery hides the array's length from PostgreSQL, which would otherwise plan the join
  // again for each short array instead of reusing its generic plan.
  const tokenHashArray = sql`array(select unnest(${sql.placeholder('tokenHashes')}::text[]))`;
  const statement = db
    .select({
      tokenHash: authSessions.tokenHash,
      expiresAt: authSessions.expiresAt,
      ...ACCOUNT_COLUMNS,
    })
    .from(authSessions)
    .innerJoin(users, eq(users.id, authSessions.userId))
    .innerJoin(entitlements, eq(entitlements.userId, authSessions.userId))
    .where(eq(authSessions.tokenHash, sql`any(${tokenHashArray})`))
    .prepare('find_auth_sessions');
  return (tokenHashes) => statement.execute({ tokenHashes });
}

/**
 * Runs on every authenticated request, and the database round trip is most of its cost, so the
 * requests of one event loop iteration share a query. Nothing is cached: each query starts after
 * its requests have arrived, so it sees every earlier revocation.
 */
export function prepareAuthSessionLookup(db: Database): AuthSessionLookup {
  const selectAuthSessions = prepareAuthSessionQuery(db);
  const loader = new DataLoader<string, AuthSession | undefined>(
    async (tokenHashes) => {
      const rows = await selectAuthSessions(tokenHashes);
      return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
    },
    { cache: false, maxBatchSize: MAX_LOOKUP_BATCH_SIZE, batchScheduleFn: setImmediate },
  );
  return (token) => loader.load(hashToken(token));
}

/** Slides the expiry forward, with at most one write per renewal interval. */
export async function renewAuthSession(
  db: Database,
  authSession: AuthSession,
  now: Date,
): Promise<void> {
  const expiresAt = addSeconds(now, TOKEN_LIFETIME_SEC);
  if (expiresAt < addSeconds(authSession.expiresAt, TOKEN_RENEWAL_INTERVAL_SEC)) return;
  await db
    .update(authSessions)
    .set({ expiresAt })
    .where(eq(authSessions.tokenHash, authSession.tokenHash));
}

export async function revokeAuthSession(db: Database, { tokenHash }: AuthSession): Promise<void> {
  await db.delete(authSessions).where(eq(authSessions.tokenHash, tokenHash));
}
