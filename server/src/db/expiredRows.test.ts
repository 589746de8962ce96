import { describe, expect, it } from 'vitest';

import { advanceTime, setUpTestServers } from '../../dev/testing/testServer';
import { DAY_SEC } from '../time';
import { deleteExpiredRows } from './expiredRows';
import { appleNonces, authSessions, emailCodes, rateLimits, users } from './schema';

const startServer = setUpTestServers();

describe('deleteExpiredRows', () => {
  it('deletes expired tokens, codes and limits, and keeps valid ones and all accounts', async () => {
    const { db, signIn, requestCode } = await startServer();
    await signIn('expired@example.com');
    await requestCode('expired-code@example.com');
    advanceTime(181 * DAY_SEC);
    await signIn('valid@example.com');
    await requestCode('valid-code@example.com');

    await deleteExpiredRows(db, new Date());

    const tables = [users, authSessions, emailCodes, rateLimits];
    expect(await Promise.all(tables.map((table) => db.$count(table)))).toEqual([2, 1, 1, 6]);
  });

  it('keeps a nonce for an hour after its token has expired', async () => {
    const { db } = await startServer();
    await db.insert(appleNonces).values({ nonceHash: 'hash', expiresAt: new Date() });

    advanceTime(3600);
    expect(await deleteExpiredRows(db, new Date())).toBe(0);
    advanceTime(1);
    expect(await deleteExpiredRows(db, new Date())).toBe(1);
  });

  it('deletes each of 3,500 rows once when two servers run it together', async () => {
    const [first, second] = [await startServer(), await startServer()];
    await first.db.execute(
      "insert into apple_nonces select number, '2020-01-01' from generate_series(1, 3500) number",
    );

    const [firstCount, secondCount] = await Promise.all([
      deleteExpiredRows(first.db, new Date()),
      deleteExpiredRows(second.db, new Date()),
    ]);

    expect(firstCount + secondCount).toBe(3500);
  });
});
