import type { ApiFetch } from '@/api/client';

import {
  createAccountStore,
  type AuthSession,
  type FakeAccountSeed,
} from './api/createAccountStore';
import { createEntitlementHandlers } from './api/createEntitlementHandlers';
import { createSignInHandlers } from './api/createSignInHandlers';
import { createErrorResponse, createJsonResponse, type RequestBody } from './api/responses';

interface FakeApiRequest {
  method: string;
  path: string;
  token: string | null;
  body: unknown;
}

export interface FakeApi {
  fetch: ApiFetch;
  /** `offline` rejects each request; `hang` leaves it pending until the client aborts it. */
  state: { network: 'online' | 'offline' | 'hang' };
  /** Every request in order, including those made while offline. */
  requests: FakeApiRequest[];
  getLastCode(email: string): string | undefined;
  /** Creates a signed-in account. It is Pro while `entitlement.expiresAt` is in the future. */
  seedAccount(seed?: FakeAccountSeed): AuthSession;
  revokeTokens(): void;
  getAccountCount(): number;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectRequest = () => reject(new Error('Request aborted'));
    if (signal.aborted) rejectRequest();
    signal.addEventListener('abort', rejectRequest);
  });
}

/** An in-memory API server. Of the real server's rate limits it has only the resend delay. */
export function createFakeApi({ clock }: { clock: { now(): number } }): FakeApi {
  const state: FakeApi['state'] = { network: 'online' };
  const requests: FakeApiRequest[] = [];
  const store = createAccountStore(clock);
  const { accounts, accountsByToken, serializeAccount } = store;
  const { requestEmailCode, verifyEmailCode, signInWithApple, getLastCode } = createSignInHandlers(
    store,
    clock,
  );
  const { startTrial, submitPurchase } = createEntitlementHandlers(store, clock);

  function routeRequest({ method, path, token, body }: FakeApiRequest): Response {
    const route = `${method} ${path}`;
    if (route === 'POST /auth/email/request') {
      return requestEmailCode(body as RequestBody<'requestEmailCode'>);
    }
    if (route === 'POST /auth/email/verify') {
      return verifyEmailCode(body as RequestBody<'verifyEmailCode'>);
    }
    if (route === 'POST /auth/apple') {
      return signInWithApple(body as RequestBody<'signInWithApple'>);
    }
    const account = token && accountsByToken.get(token);
    if (!account) return createErrorResponse(401, 'unauthorized');

    switch (route) {
      case 'POST /auth/sign-out':
        accountsByToken.delete(token);
        return new Response(null, { status: 204 });
      case 'GET /me':
        return createJsonResponse(serializeAccount(account));
      case 'PATCH /me':
        Object.assign(account.user, body);
        return createJsonResponse(serializeAccount(account));
      case 'DELETE /me':
        store.deleteAccount(account);
        return new Response(null, { status: 204 });
      case 'POST /me/trial':
        return startTrial(account);
      case 'POST /me/purchases':
        return submitPurchase(account, body as RequestBody<'submitPurchase'>);
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  const fetch: ApiFetch = async (request, { signal }) => {
    const bodyText = await request.text();
    const recordedRequest: FakeApiRequest = {
      method: request.method,
      path: new URL(request.url).pathname,
      token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    requests.push(recordedRequest);
    if (state.network === 'offline') throw new TypeError('Network request failed');
    if (state.network === 'hang') return rejectOnAbort(signal);
    return routeRequest(recordedRequest);
  };

  return {
    fetch,
    state,
    requests,
    getLastCode,
    seedAccount: (seed = {}) => store.createAuthSession(store.createAccount(seed)),
    revokeTokens: () => accountsByToken.clear(),
    getAccountCount: () => accounts.size,
  };
}
