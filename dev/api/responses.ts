import type { components, operations } from '@/api/schema';

type ErrorCode = components['schemas']['ErrorCode'];

export type RequestBody<Id extends keyof operations> = operations[Id] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

export function createJsonResponse(body: unknown, status = 200, headers = {}): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

export function createErrorResponse(status: number, code: ErrorCode, headers = {}): Response {
  return createJsonResponse({ error: { code, message: code } }, status, headers);
}
