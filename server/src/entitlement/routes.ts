import { createRoute, z } from '@hono/zod-openapi';

import { requireAuthSession } from '../auth/requireAuthSession';
import {
  BEARER_SECURITY,
  defineErrorResponses,
  defineJsonBody,
  defineJsonResponse,
} from '../http/openApiDefinitions';
import { accountSchema } from '../me/schemas';

export const startTrialRoute = createRoute({
  method: 'post',
  path: '/me/trial',
  operationId: 'startTrial',
  summary: 'Start the Pro trial, once per account',
  security: BEARER_SECURITY,
  middleware: [requireAuthSession] as const,
  responses: {
    200: defineJsonResponse(accountSchema, 'The account with the trial applied'),
    ...defineErrorResponses('unauthorized', 'trial_already_used', 'already_subscribed'),
  },
});

export const submitPurchaseRoute = createRoute({
  method: 'post',
  path: '/me/purchases',
  operationId: 'submitPurchase',
  summary: 'Verify a store receipt. Submitting it again succeeds and changes nothing.',
  security: BEARER_SECURITY,
  middleware: [requireAuthSession] as const,
  request: { body: defineJsonBody(z.object({ receipt: z.string().min(1) })) },
  responses: {
    200: defineJsonResponse(accountSchema, 'The account with the purchase applied'),
    ...defineErrorResponses(
      'invalid_request',
      'unauthorized',
      'receipt_already_used',
      'invalid_receipt',
      'billing_unavailable',
    ),
  },
});
