import { describe, expect, it, vi } from 'vitest';

import { createTemporaryDatabaseUrl } from '../../dev/databases';
import { setUpTestServers } from '../../dev/testing/testServer';
import { openDatabase } from '../db/database';
import { createLogger } from '../logger';

const startServer = setUpTestServers();

describe('GET /health', () => {
  it('answers 503 when the database does not exist', async () => {
    const db = openDatabase(createTemporaryDatabaseUrl().href, createLogger('silent'));
    const server = await startServer({ production: { db } });

    const { status, outcome } = await server.send('GET /health');

    expect([status, outcome]).toEqual([503, 'database_unavailable']);
  });

  it('answers 200 again after PostgreSQL has closed an idle connection', async () => {
    const [server, otherServer] = [await startServer(), await startServer()];
    const { rows } = await server.db.$client.query('select pg_backend_pid() as pid');

    await otherServer.db.$client.query('select pg_terminate_backend($1)', [rows[0].pid]);
    await vi.waitUntil(() => server.db.$client.totalCount === 0, { timeout: 10_000 });

    expect((await server.send('GET /health')).body).toEqual({ status: 'ok' });
  });
});
