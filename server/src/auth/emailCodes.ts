import { randomInt, timingSafeEqual } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { runTransaction } from '../db/database';
import { emailCodes } from '../db/schema';
import type { Services } from '../http/environment';
import { ApiError } from '../http/errors';
import { renderSignInCodeMail } from '../mail/signInCodeMail';
import type { Locale } from '../me/schemas';
import { addSeconds, MINUTE_SEC } from '../time';
import { computeHmac } from './hmac';
import { assertPointAvailable, consumePoint } from './rateLimits';

export const CODE_DIGIT_COUNT = 6;
export const CODE_LIFETIME_SEC = 10 * MINUTE_SEC;
const MAX_CODE_ATTEMPT_COUNT = 5;

type CodeCheck = 'accepted' | 'expired' | 'wrong' | 'wrong_last_attempt' | 'exhausted';

function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

function computeCodeHmac({ config }: Services, email: string, code: string): string {
  return computeHmac(config, `${email} ${code}`);
}

/** Replaces the address's previous code, unless the SMTP server refuses the message. */
export async function sendEmailCode(
  services: Services,
  email: string,
  locale: Locale,
): Promise<void> {
  const { config, db, clock, mailer, rateLimiters } = services;
  const emailHmac = computeHmac(config, email);
  await assertPointAvailable(rateLimiters.dailyFailures, emailHmac);
  await assertPointAvailable(rateLimiters.hourlySends, emailHmac);
  await consumePoint(rateLimiters.resend, emailHmac);
  await consumePoint(rateLimiters.hourlySends, emailHmac);

  const code = generateCode();
  try {
    await mailer.sendMail(
      email,
      renderSignInCodeMail(locale, code, CODE_LIFETIME_SEC / MINUTE_SEC),
    );
  } catch (cause) {
    await rateLimiters.resend.delete(emailHmac);
    await rateLimiters.hourlySends.reward(emailHmac);
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', { cause });
  }

  const values = {
    codeHmac: computeCodeHmac(services, email, code),
    expiresAt: addSeconds(clock.now(), CODE_LIFETIME_SEC),
    failedAttemptCount: 0,
  };
  await db
    .insert(emailCodes)
    .values({ emailHmac, ...values })
    .onConflictDoUpdate({ target: emailCodes.emailHmac, set: values });
}

/** Returns failures instead of throwing them, so that the attempt count is committed. */
function checkCode({ db, clock }: Services, emailHmac: string, codeHmac: string) {
  const isAddressRow = eq(emailCodes.emailHmac, emailHmac);
  return runTransaction(db, async (transaction): Promise<CodeCheck> => {
    const [row] = await transaction.select().from(emailCodes).where(isAddressRow).for('update');
    if (!row || row.expiresAt <= clock.now()) return 'expired';
    if (row.failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) return 'exhausted';

    if (timingSafeEqual(Buffer.from(row.codeHmac), Buffer.from(codeHmac))) {
      await transaction.delete(emailCodes).where(isAddressRow);
      return 'accepted';
    }
    const failedAttemptCount = row.failedAttemptCount + 1;
    await transaction.update(emailCodes).set({ failedAttemptCount }).where(isAddressRow);
    return failedAttemptCount < MAX_CODE_ATTEMPT_COUNT ? 'wrong' : 'wrong_last_attempt';
  });
}

/** Resolves for exactly one caller with the correct code, and throws `ApiError` for all others. */
export async function redeemEmailCode(
  services: Services,
  email: string,
  code: string,
): Promise<void> {
  const { dailyFailures } = services.rateLimiters;
  const emailHmac = computeHmac(services.config, email);

  // Counted before the comparison and refunded after it, so concurrent guesses obey the limit.
  await consumePoint(dailyFailures, emailHmac);
  const result = await checkCode(services, emailHmac, computeCodeHmac(services, email, code));
  if (result !== 'wrong' && result !== 'wrong_last_attempt') await dailyFailures.reward(emailHmac);

  switch (result) {
    case 'accepted':
      return;
    case 'expired':
      throw new ApiError('code_expired', 'email has no unexpired, unused code');
    case 'wrong':
      throw new ApiError('invalid_code', 'code does not match the latest code sent to email');
    case 'wrong_last_attempt':
    case 'exhausted':
      throw new ApiError(
        'too_many_attempts',
        `The code was invalidated after ${MAX_CODE_ATTEMPT_COUNT} failed attempts`,
      );
  }
}
