import type { ErrorCode } from '../../src/http/errors';
import type { Account } from '../../src/me/schemas';
import type { TestSmtpServer } from '../testSmtpServer';

interface RequestOptions {
  token?: string;
  /** An object is sent as JSON, and a string as it is. */
  body?: object | string;
  headers?: Record<string, string>;
}

export interface TestResponse {
  status: number;
  headers: Headers;
  body: Partial<Account & { token: string; account: Account; error: { code: ErrorCode } }>;
  /** `ok`, or the error code. */
  outcome: ErrorCode | 'ok';
}

export interface TestClient {
  /** `route` is a method and a path, such as `GET /me`. */
  send(route: string, options?: RequestOptions): Promise<TestResponse>;
  /** Resolves with the code that arrived by SMTP. */
  requestCode(email: string): Promise<string>;
  /** Resolves with the token. */
  signIn(email?: string): Promise<string>;
}

export function countOutcomes(responses: TestResponse[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { outcome } of responses) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function createTestClient(url: string, smtpServer: TestSmtpServer): TestClient {
  async function send(route: string, options: RequestOptions = {}): Promise<TestResponse> {
    const [method, path] = route.split(' ');
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        ...(options.token && { Authorization: `Bearer ${options.token}` }),
        ...(options.body !== undefined && { 'Content-Type': 'application/json' }),
        ...options.headers,
      },
      body: typeof options.body === 'string' ? options.body : JSON.stringify(options.body),
    });
    const body: TestResponse['body'] = JSON.parse((await response.text()) || '{}');
    const outcome = body.error?.code ?? 'ok';
    return { status: response.status, headers: response.headers, body, outcome };
  }

  async function requestCode(email: string): Promise<string> {
    const { outcome } = await send('POST /auth/email/request', { body: { email } });
    const code = smtpServer.findLatestCode(email);
    if (outcome !== 'ok' || !code) throw new Error(`No code was sent to ${email}: ${outcome}`);
    return code;
  }

  async function signIn(email = 'runner@example.com'): Promise<string> {
    const code = await requestCode(email);
    const { body, outcome } = await send('POST /auth/email/verify', { body: { email, code } });
    if (!body.token) throw new Error(`Sign-in failed for ${email}: ${outcome}`);
    return body.token;
  }

  return { send, requestCode, signIn };
}
