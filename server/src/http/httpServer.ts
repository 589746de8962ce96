import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import type { Config } from '../config';
import type { AppEnvironment } from './environment';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Resolves once the requests in progress have been answered, or the timeout has passed. */
  close(): Promise<void>;
}

/** `close` alone leaves a keep-alive connection open when it had a request in progress. */
async function closeServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

export async function startHttpServer(
  app: Pick<Hono<AppEnvironment>, 'fetch'>,
  config: Pick<Config, 'HOST' | 'PORT'>,
): Promise<HttpServer> {
  const server = createServer(getRequestListener(app.fetch)).listen(config.PORT, config.HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => closeServer(server),
  };
}

/** The listeners stay installed, so a repeated signal does not interrupt the shutdown. */
export function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
