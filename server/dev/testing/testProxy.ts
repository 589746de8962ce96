import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';

import { Client } from 'pg';
import { onTestFinished } from 'vitest';

export interface TestProxy {
  port: number;
  /** A client chunk that contains `dropText` closes its connection; `stallText`, is discarded. */
  faults: { dropText?: string; stallText?: string };
  /** Closes every connection and refuses new ones. */
  stop(): Promise<void>;
  resume(): Promise<void>;
}

/** A loopback TCP proxy that causes outages, until the current test ends. */
export async function startTestProxy(target: NetConnectOpts): Promise<TestProxy> {
  const faults: TestProxy['faults'] = {};
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect(target).setNoDelay();
    const closeSockets = () => [client, upstream].forEach((socket) => socket.destroy());
    sockets.add(client.on('error', closeSockets).on('close', closeSockets));
    upstream.on('error', closeSockets).pipe(client);
    client.on('data', (chunk) => {
      if (faults.dropText && chunk.includes(faults.dropText)) closeSockets();
      else if (!faults.stallText || !chunk.includes(faults.stallText)) upstream.write(chunk);
    });
  });

  async function listen(port: number): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  async function stop(): Promise<void> {
    sockets.forEach((socket) => socket.destroy());
    await once(server.close(), 'close');
  }

  await listen(0);
  onTestFinished(stop);
  const { port } = server.address() as AddressInfo;
  return { port, faults, stop, resume: () => listen(port) };
}

/** `url` reaches the database of `databaseUrl` through the proxy, unencrypted. */
export async function startDatabaseProxy(databaseUrl: URL): Promise<TestProxy & { url: string }> {
  const { host, port } = new Client({ connectionString: databaseUrl.href });
  const isUnixSocket = host.startsWith('/');
  const proxy = await startTestProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxy.port));
  return { ...proxy, url: url.href };
}
