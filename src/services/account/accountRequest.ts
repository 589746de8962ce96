import type { components } from '@/api/schema';

export type ServerAccount = components['schemas']['Account'];
export type AccountErrorCode =
  components['schemas']['ErrorCode'] | 'unreachable' | 'deletion_pending';

interface ApiResult<Data> {
  data?: Data;
  error?: Partial<components['schemas']['ErrorBody']>;
  response: Response;
}

export class AccountRequestError extends Error {
  constructor(
    readonly code: AccountErrorCode,
    readonly retryAfterSec = 0,
  ) {
    super(`The account request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: AccountErrorCode[]): boolean {
  return error instanceof AccountRequestError && codes.includes(error.code);
}

export function createAuthHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** A proxy or a captive portal responds without the server's error shape. */
export function getErrorCode(errorBody: ApiResult<unknown>['error']): AccountErrorCode {
  return errorBody?.error?.code ?? 'unreachable';
}

/** Returns the response body, or throws an `AccountRequestError`. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch(() => {
    throw new AccountRequestError('unreachable');
  });
  if (data !== undefined) return data;
  throw new AccountRequestError(
    getErrorCode(error),
    Number(response.headers.get('Retry-After')) || 0,
  );
}
