import { createApp } from './app';
import { parseConfig } from './config';
import { migrateDatabase } from './db/database';
import { createDependencies } from './dependencies';
import { startHttpServer, waitForTerminationSignal } from './http/httpServer';
import { createLogger } from './logger';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
await migrateDatabase(config.DATABASE_URL);

const dependencies = createDependencies(config, logger);
const server = await startHttpServer(createApp(dependencies), config);
logger.info({ port: server.port }, 'Listening');

logger.info({ signal: await waitForTerminationSignal() }, 'Shutting down');
await server.close();
await dependencies.db.$client.end();
