import type { ApiFetch } from '@/api/client';
import type { components, operations } from '@/api/schema';

type Account = components['schemas']['Account'];
type AuthSession = components['schemas']['AuthSession'];
type Entitlement = components['schemas']['Entitlement'];
type ErrorCode = components['schemas']['ErrorCode'];
type User = components['schemas']['User'];

type RequestBody<Id extends keyof operations> = operations[Id] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

type StoredEntitlement = Omit<Entitlement, 'tier'>;

interface StoredAccount {
  user: User;
  entitlement: StoredEntitlement;
  appleSubject?: string;
}

interface FakeApiRequest {
  method: string;
  path: string;
  token: string | null;
  body: unknown;
}

interface FakeAccountSeed extends Partial<User> {
  entitlement?: Partial<StoredEntitlement>;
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

const DAY_MS = 86_400_000;
const CODE_LIFETIME_SEC = 600;
const RESEND_DELAY_SEC = 60;
const MAX_CODE_ATTEMPT_COUNT = 5;
const PRO_DAY_COUNTS = { trial: 7, monthly: 30, annual: 365 };

/** `fake:apple:<subject>` or `fake:apple:<subject>:<verified e-mail>`, as in server/dev. */
const APPLE_TOKEN_PATTERN = /^fake:apple:([\w.-]+)(?::(.+@.+))?$/;

function createJsonResponse(body: unknown, status = 200, headers = {}): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

function createErrorResponse(status: number, code: ErrorCode, headers = {}): Response {
  return createJsonResponse({ error: { code, message: code } }, status, headers);
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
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
  const accounts = new Set<StoredAccount>();
  const accountsByToken = new Map<string, StoredAccount>();
  const accountsByReceipt = new Map<string, StoredAccount>();
  const sentCodes = new Map<
    string,
    { code: string; sentAt: number; failedAttemptCount: number; isUsed: boolean }
  >();
  const usedNonces = new Set<string>();
  let createdAccountCount = 0;
  let tokenCount = 0;

  function findAccountByEmail(email: string | null): StoredAccount | undefined {
    return email === null ? undefined : [...accounts].find(({ user }) => user.email === email);
  }

  function isPro({ entitlement }: StoredAccount): boolean {
    return entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) > clock.now();
  }

  function serializeAccount(account: StoredAccount): Account {
    return {
      user: { ...account.user },
      entitlement: { ...account.entitlement, tier: isPro(account) ? 'pro' : 'free' },
      serverTime: new Date(clock.now()).toISOString(),
    };
  }

  function createAccount({ entitlement, ...user }: FakeAccountSeed): StoredAccount {
    createdAccountCount += 1;
    const account: StoredAccount = {
      user: {
        id: `account-${createdAccountCount}`,
        email: 'runner@example.com',
        createdAt: new Date(clock.now()).toISOString(),
        locale: 'en',
        unit: 'km',
        weightKg: null,
        caffeineOk: false,
        ...user,
      },
      entitlement: { source: null, expiresAt: null, trialUsed: false, ...entitlement },
    };
    accounts.add(account);
    return account;
  }

  function createAuthSession(account: StoredAccount): AuthSession {
    tokenCount += 1;
    const token = `token-${tokenCount}`;
    accountsByToken.set(token, account);
    return { token, account: serializeAccount(account) };
  }

  function requestEmailCode(body: RequestBody<'requestEmailCode'>): Response {
    const email = normalizeEmail(body.email);
    if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) return createErrorResponse(400, 'invalid_email');

    const lastSentAt = sentCodes.get(email)?.sentAt ?? -Infinity;
    const retryAfterSec = Math.ceil(RESEND_DELAY_SEC - (clock.now() - lastSentAt) / 1000);
    if (retryAfterSec > 0) {
      return createErrorResponse(429, 'rate_limited', { 'Retry-After': String(retryAfterSec) });
    }
    const code = String(Math.floor(100_000 + Math.random() * 900_000));
    sentCodes.set(email, { code, sentAt: clock.now(), failedAttemptCount: 0, isUsed: false });
    return createJsonResponse({
      expiresInSec: CODE_LIFETIME_SEC,
      resendAfterSec: RESEND_DELAY_SEC,
    });
  }

  function verifyEmailCode(body: RequestBody<'verifyEmailCode'>): Response {
    const { locale = 'en', unit = 'km' } = body;
    const email = normalizeEmail(body.email);
    const sentCode = sentCodes.get(email);
    if (!sentCode || sentCode.isUsed || clock.now() >= sentCode.sentAt + CODE_LIFETIME_SEC * 1000) {
      return createErrorResponse(401, 'code_expired');
    }
    if (body.code.replace(/[\s-]/g, '') !== sentCode.code) {
      sentCode.failedAttemptCount += 1;
      if (sentCode.failedAttemptCount < MAX_CODE_ATTEMPT_COUNT) {
        return createErrorResponse(401, 'invalid_code');
      }
    }
    if (sentCode.failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) {
      return createErrorResponse(401, 'too_many_attempts');
    }
    sentCode.isUsed = true;
    const account = findAccountByEmail(email) ?? createAccount({ email, locale, unit });
    return createJsonResponse(createAuthSession(account));
  }

  function signInWithApple(body: RequestBody<'signInWithApple'>): Response {
    const { identityToken, nonce, locale = 'en', unit = 'km' } = body;
    const [, subject, appleEmail] = APPLE_TOKEN_PATTERN.exec(identityToken) ?? [];
    if (!subject || usedNonces.has(nonce)) return createErrorResponse(401, 'invalid_apple_token');
    usedNonces.add(nonce);

    const email = appleEmail ? normalizeEmail(appleEmail) : null;
    const account =
      [...accounts].find(({ appleSubject }) => appleSubject === subject) ??
      findAccountByEmail(email) ??
      createAccount({ email, locale, unit });
    account.appleSubject = subject;
    return createJsonResponse(createAuthSession(account));
  }

  function deleteAccount(account: StoredAccount): Response {
    accounts.delete(account);
    for (const index of [accountsByToken, accountsByReceipt]) {
      for (const [key, owner] of index) if (owner === account) index.delete(key);
    }
    return new Response(null, { status: 204 });
  }

  function grantPro({ entitlement }: StoredAccount, source: keyof typeof PRO_DAY_COUNTS): void {
    const expiresAt = new Date(clock.now() + PRO_DAY_COUNTS[source] * DAY_MS).toISOString();
    if (expiresAt > (entitlement.expiresAt ?? ''))
      Object.assign(entitlement, { source, expiresAt });
  }

  function startTrial(account: StoredAccount): Response {
    if (account.entitlement.trialUsed) return createErrorResponse(409, 'trial_already_used');
    if (isPro(account)) return createErrorResponse(409, 'already_subscribed');
    account.entitlement.trialUsed = true;
    grantPro(account, 'trial');
    return createJsonResponse(serializeAccount(account));
  }

  function submitPurchase(
    account: StoredAccount,
    { receipt }: RequestBody<'submitPurchase'>,
  ): Response {
    const period = /^fake:(monthly|annual):.+$/.exec(receipt)?.[1];
    if (period !== 'monthly' && period !== 'annual') {
      return createErrorResponse(422, 'invalid_receipt');
    }
    const owner = accountsByReceipt.get(receipt);
    if (owner && owner !== account) return createErrorResponse(409, 'receipt_already_used');
    if (!owner) grantPro(account, period);
    accountsByReceipt.set(receipt, account);
    return createJsonResponse(serializeAccount(account));
  }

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
        return deleteAccount(account);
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
    getLastCode: (email) => sentCodes.get(normalizeEmail(email))?.code,
    seedAccount: (seed = {}) => createAuthSession(createAccount(seed)),
    revokeTokens: () => accountsByToken.clear(),
    getAccountCount: () => accounts.size,
  };
}
