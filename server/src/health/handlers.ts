import type { RouteHandler } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';

import type { AppEnvironment } from '../http/environment';
import { ApiError } from '../http/errors';
import type { getHealthRoute } from './routes';

export const handleGetHealth: RouteHandler<typeof getHealthRoute, AppEnvironment> = async (
  context,
) => {
  try {
    await context.var.services.db.execute(sql`select 1`);
  } catch (cause) {
    throw new ApiError('database_unavailable', 'The database did not answer', { cause });
  }
  return context.json({ status: 'ok' as const }, 200);
};
