import { OpenAPIHono } from '@hono/zod-openapi';

import {
  handleRequestEmailCode,
  handleSignInWithApple,
  handleSignOut,
  handleVerifyEmailCode,
} from './auth/handlers';
import {
  requestEmailCodeRoute,
  signInWithAppleRoute,
  signOutRoute,
  verifyEmailCodeRoute,
} from './auth/routes';
import { handleStartTrial, handleSubmitPurchase } from './entitlement/handlers';
import { startTrialRoute, submitPurchaseRoute } from './entitlement/routes';
import { handleGetHealth } from './health/handlers';
import { getHealthRoute } from './health/routes';
import type { AppEnvironment } from './http/environment';
import { createValidationError } from './http/handleError';
import { handleDeleteAccount, handleGetAccount, handleUpdateUser } from './me/handlers';
import { deleteAccountRoute, getAccountRoute, updateUserRoute } from './me/routes';

/** Handlers read their services from the context, so the OpenAPI file needs no database. */
export function createRouter(): OpenAPIHono<AppEnvironment> {
  const router = new OpenAPIHono<AppEnvironment>({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
  router.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  router.openapi(requestEmailCodeRoute, handleRequestEmailCode);
  router.openapi(verifyEmailCodeRoute, handleVerifyEmailCode);
  router.openapi(signInWithAppleRoute, handleSignInWithApple);
  router.openapi(signOutRoute, handleSignOut);
  router.openapi(getAccountRoute, handleGetAccount);
  router.openapi(updateUserRoute, handleUpdateUser);
  router.openapi(deleteAccountRoute, handleDeleteAccount);
  router.openapi(startTrialRoute, handleStartTrial);
  router.openapi(submitPurchaseRoute, handleSubmitPurchase);
  router.openapi(getHealthRoute, handleGetHealth);
  return router;
}

export function createOpenApiDocument(): object {
  return createRouter().getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Pacelight API', version: '1.0.0' },
  });
}
