import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { describe, expect, it } from 'vitest';

import { createTemporaryDatabaseUrl, prepareDatabase } from './databases';
import { describeStartupFailure } from './startupFailure';

async function findClosedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

describe('describeStartupFailure', () => {
  it('reports the start command for an unreachable PostgreSQL', async () => {
    const databaseUrl = new URL(`postgres://runner@127.0.0.1:${await findClosedPort()}/pacelight`);

    const message = await prepareDatabase(databaseUrl).catch(describeStartupFailure);

    expect(message).toMatch(/PostgreSQL is unreachable.*service postgresql start/s);
  });

  it('gives the Debian role and socket when PostgreSQL refuses the user', async () => {
    const databaseUrl = createTemporaryDatabaseUrl();
    databaseUrl.searchParams.set('user', 'pacelight_missing_role');

    const message = await prepareDatabase(databaseUrl).catch(describeStartupFailure);

    expect(message).toMatch(/refused the user.*createuser --createdb.*\/var\/run\/postgresql/s);
  });
});
