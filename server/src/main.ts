import { createApp } from './app';
import { parseConfig } from './config';
import { startCleanup } from './db/expiredRows';
import { createDependencies } from './dependencies';
import { startHttpServer, waitForTerminationSignal } from './http/httpServer';
import { createLogger } from './logger';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const termination = waitForTerminationSignal();

const dependencies = createDependencies(config, logger);
const server = await startHttpServer(createApp(dependencies), config);
const stopCleanup = startCleanup(dependencies);
logger.info({ port: server.port }, 'Listening');

logger.info({ signal: await termination }, 'Shutting down');
await Promise.all([server.close(), stopCleanup()]);
await dependencies.db.$client.end();
