import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { serve } from '@hono/node-server';
import type { Hono } from 'hono';

import type { Config } from '../config';
import type { AppEnvironment } from './environment';

export interface HttpServer {
  port: number;
  /** Resolves once the requests in progress have been answered. */
  close(): Promise<void>;
}

export async function startHttpServer(
  app: Hono<AppEnvironment>,
  config: Config,
): Promise<HttpServer> {
  const server = serve({ fetch: app.fetch, hostname: config.HOST, port: config.PORT });
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: promisify(server.close.bind(server)),
  };
}

/** The listeners stay installed, so a repeated signal does not interrupt the shutdown. */
export function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
