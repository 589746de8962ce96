import { parseDatabaseUrl } from './config';
import { createLogger } from './logger';
import { migrateDatabase } from './migrateDatabase';

await migrateDatabase(parseDatabaseUrl(process.env));
createLogger('info').info('Migrations applied');
