import { createRoute } from '@hono/zod-openapi';

import { requireAuthSession } from '../auth/requireAuthSession';
import {
  BEARER_SECURITY,
  defineErrorResponses,
  defineJsonBody,
  defineJsonResponse,
} from '../http/openApiDefinitions';
import { accountSchema, userUpdateSchema } from './schemas';

export const getAccountRoute = createRoute({
  method: 'get',
  path: '/me',
  operationId: 'getAccount',
  summary: 'Read the user, the entitlement and the server time',
  security: BEARER_SECURITY,
  middleware: [requireAuthSession] as const,
  responses: {
    200: defineJsonResponse(accountSchema, 'The account'),
    ...defineErrorResponses('unauthorized'),
  },
});

export const updateUserRoute = createRoute({
  method: 'patch',
  path: '/me',
  operationId: 'updateUser',
  summary: 'Change the given settings and keep the others',
  security: BEARER_SECURITY,
  middleware: [requireAuthSession] as const,
  request: { body: defineJsonBody(userUpdateSchema) },
  responses: {
    200: defineJsonResponse(accountSchema, 'The updated account'),
    ...defineErrorResponses('invalid_request', 'unauthorized'),
  },
});

export const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/me',
  operationId: 'deleteAccount',
  summary: 'Delete the account and revoke its tokens. A retry after success answers 401.',
  security: BEARER_SECURITY,
  middleware: [requireAuthSession] as const,
  responses: { 204: { description: 'Deleted' }, ...defineErrorResponses('unauthorized') },
});
