import { useTranslation } from 'react-i18next';

import { SECONDS_PER_MINUTE } from '@/domain/calendar/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import type { welcome } from '@/i18n/en/welcome';
import { AccountRequestError, type AccountErrorCode } from '@/services/account/accountRequest';

type MessageKey = keyof typeof welcome.errors;

const MESSAGE_KEYS: Partial<Record<AccountErrorCode, MessageKey>> = {
  invalid_email: 'emailInvalid',
  invalid_code: 'wrongCode',
  code_expired: 'expiredCode',
  too_many_attempts: 'lockedCode',
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
  invalid_apple_token: 'appleFailed',
  apple_unavailable: 'appleFailed',
  deletion_pending: 'deletionPending',
  unreachable: 'unreachable',
};

/** `deviceErrorKey` describes a failure that did not come from the server. */
export function useSignInErrorMessage(
  error: Error | null,
  deviceErrorKey: MessageKey = 'storageFailed',
): string | undefined {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  if (!error) return undefined;
  if (!(error instanceof AccountRequestError)) return t(`welcome.errors.${deviceErrorKey}`);
  const retryAfterMin = Math.max(1, Math.ceil(error.retryAfterSec / SECONDS_PER_MINUTE));
  return t(`welcome.errors.${MESSAGE_KEYS[error.code] ?? 'unexpected'}`, {
    duration: formatDuration(retryAfterMin * SECONDS_PER_MINUTE),
  });
}
