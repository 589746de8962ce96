import type { Parsed } from '../input/parsed';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

export type EmailError = 'emailEmpty' | 'emailTooLong' | 'emailInvalid';

export function parseEmail(text: string): Parsed<string, EmailError> {
  // A Turkish keyboard capitalizes `i` as `İ`, whose lower case is `i` plus a combining dot.
  const email = text.trim().replace(/İ/g, 'i').toLowerCase();
  if (email === '') return { error: 'emailEmpty' };
  if (email.length > MAX_EMAIL_LENGTH) return { error: 'emailTooLong' };
  return EMAIL_PATTERN.test(email) ? { value: email } : { error: 'emailInvalid' };
}

/** The digits of a typed or pasted code, such as `123 456` or `123-456`. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '');
}
