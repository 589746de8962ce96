import { MS_PER_SECOND } from '@/domain/calendar/localDate';
import type { Clock } from '@/types/clock';

import type { AccountStore } from './createAccountStore';
import { createErrorResponse, createJsonResponse, type RequestBody } from './responses';

interface SentCode {
  code: string;
  sentAt: number;
  failedAttemptCount: number;
  isUsed: boolean;
}

interface SignInHandlers {
  requestEmailCode(body: RequestBody<'requestEmailCode'>): Response;
  verifyEmailCode(body: RequestBody<'verifyEmailCode'>): Response;
  signInWithApple(body: RequestBody<'signInWithApple'>): Response;
  getLastCode(email: string): string | undefined;
}

const CODE_LIFETIME_SEC = 600;
const RESEND_DELAY_SEC = 60;
const MAX_CODE_ATTEMPT_COUNT = 5;

/** `fake:apple:<subject>` or `fake:apple:<subject>:<verified e-mail>`, as in server/dev. */
const APPLE_TOKEN_PATTERN = /^fake:apple:([\w.-]+)(?::(.+@.+))?$/;

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createSignInHandlers(
  { accounts, findAccountByEmail, createAccount, createAuthSession }: AccountStore,
  clock: Pick<Clock, 'now'>,
): SignInHandlers {
  const sentCodes = new Map<string, SentCode>();
  const usedNonces = new Set<string>();

  function requestEmailCode(body: RequestBody<'requestEmailCode'>): Response {
    const email = normalizeEmail(body.email);
    if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) return createErrorResponse(400, 'invalid_email');

    const lastSentAt = sentCodes.get(email)?.sentAt ?? -Infinity;
    const retryAfterSec = Math.ceil(RESEND_DELAY_SEC - (clock.now() - lastSentAt) / MS_PER_SECOND);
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
    if (
      !sentCode ||
      sentCode.isUsed ||
      clock.now() >= sentCode.sentAt + CODE_LIFETIME_SEC * MS_PER_SECOND
    ) {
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

  return {
    requestEmailCode,
    verifyEmailCode,
    signInWithApple,
    getLastCode: (email) => sentCodes.get(normalizeEmail(email))?.code,
  };
}
