import { parseArgs } from 'node:util';

import { createDependencies } from '../src/dependencies';
import { startHttpServer, waitForTerminationSignal } from '../src/http/httpServer';
import { createLogger } from '../src/logger';
import {
  createTemporaryDatabaseUrl,
  dropDatabase,
  getDevDatabaseUrl,
  prepareDatabase,
} from './databases';
import { createDevApp } from './devApp';
import { createDevConfig } from './devConfig';
import { describeStartupFailure } from './startupFailure';
import { startTestSmtpServer } from './testSmtpServer';

async function serveUntil(termination: Promise<unknown>, databaseUrl: URL): Promise<void> {
  const smtpServer = await startTestSmtpServer(({ recipient, subject }) => {
    console.log(`Mail to ${recipient}: ${subject}`);
  });
  const config = createDevConfig(databaseUrl, smtpServer.url, process.env);
  const dependencies = createDependencies(config, createLogger(config.LOG_LEVEL));
  const server = await startHttpServer(createDevApp(dependencies, smtpServer), config);
  console.log(`API server ready. Sign-in codes: http://localhost:${server.port}/dev/inbox`);

  await termination;
  await server.close();
  await Promise.all([dependencies.db.$client.end(), smtpServer.close()]);
}

async function runDevServer(): Promise<void> {
  const { values } = parseArgs({ options: { 'temporary-database': { type: 'boolean' } } });
  const isTemporary = values['temporary-database'];
  const databaseUrl = isTemporary ? createTemporaryDatabaseUrl() : getDevDatabaseUrl();
  const termination = waitForTerminationSignal();

  await prepareDatabase(databaseUrl);
  try {
    await serveUntil(termination, databaseUrl);
  } finally {
    if (isTemporary) await dropDatabase(databaseUrl);
  }
}

try {
  await runDevServer();
} catch (error) {
  console.error(describeStartupFailure(error));
  process.exit(1);
}
