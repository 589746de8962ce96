import { createRoute, z } from '@hono/zod-openapi';

import { defineErrorResponses, defineJsonResponse } from '../http/openApiDefinitions';

export const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the database answers',
  responses: {
    200: defineJsonResponse(z.object({ status: z.literal('ok') }), 'The database answered'),
    ...defineErrorResponses('database_unavailable'),
  },
});
