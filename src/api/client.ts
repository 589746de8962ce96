import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

export type ApiFetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

interface ApiClientOptions {
  baseUrl: string;
  fetch?: ApiFetch;
  timeoutMs?: number;
}

/**
 * A call resolves with `{ data }` or `{ error }` when the server answers, and rejects when the
 * server is unreachable or the response is not complete within `timeoutMs`.
 */
export function createApiClient({
  baseUrl,
  fetch = globalThis.fetch,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    // React Native lacks AbortSignal.timeout; Expo's runtime installs it.
    fetch: (request) => fetch(request, { signal: AbortSignal.timeout(timeoutMs) }),
  });
}
