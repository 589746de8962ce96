import { connect } from 'node:net';

import { describe, expect, it, vi } from 'vitest';

import { startTestAppleServer } from '../dev/testing/testAppleServer';
import { setUpTestServers } from '../dev/testing/testServer';
import { createFakePurchaseVerifier } from '../dev/purchaseVerifier-fake';

const startServer = setUpTestServers();

const ERROR_BODY = { error: { code: expect.any(String), message: expect.any(String) } };
const WELL_FORMED_BODIES = {
  'POST /auth/email/request': { email: 'irmak@example.com', locale: 'tr' },
  'POST /auth/email/verify': { email: 'irmak@example.com', code: '123456', unit: 'km' },
  'POST /auth/apple': { identityToken: 'a.b.c', nonce: 'n'.repeat(16), authorizationCode: 'code' },
  'PATCH /me': { locale: 'tr', unit: 'km', weightKg: 70 },
  'POST /me/purchases': { receipt: 'fake:annual:1' },
};
const MALFORMED_BODIES = [
  '',
  '{"email":',
  'null',
  '[]',
  '1e999',
  '\0',
  '['.repeat(8000) + ']'.repeat(8000),
];
const MALFORMED_JSON_VALUES = [
  ...['null', 'true', '[]', '{}', '""', '-1', '1e999', '9'.repeat(400)],
  ...['"\\u0000"', '"irmak\\u0000@example.com"', '"\\ud800"', `"${'a'.repeat(15_000)}"`],
];

describe.each(Object.entries(WELL_FORMED_BODIES))('%s', (route, wellFormedBody) => {
  it('answers malformed bodies, fields and content types with a 4xx error body', async () => {
    const apple = await startTestAppleServer();
    const purchaseVerifier = createFakePurchaseVerifier({ now: () => new Date() });
    const server = await startServer({
      environment: apple.environment,
      production: { purchaseVerifier },
    });
    const token = await server.signIn();
    const bodiesWithMalformedField = Object.keys(wellFormedBody).flatMap((field) => {
      const template = JSON.stringify({ ...wellFormedBody, [field]: 'VALUE' });
      return MALFORMED_JSON_VALUES.map((value) => template.replace('"VALUE"', value));
    });
    const requests = [
      ...[...MALFORMED_BODIES, ...bodiesWithMalformedField].map((body) => ({ body })),
      ...['text/plain', 'multipart/form-data', ''].map((contentType) => ({
        body: JSON.stringify(wellFormedBody),
        headers: { 'Content-Type': contentType },
      })),
    ];

    for (const request of requests) {
      const { status, body } = await server.send(route, { token, ...request });

      expect([400, 401, 422], request.body.slice(0, 100)).toContain(status);
      expect(body).toEqual(ERROR_BODY);
    }
  });

  it('answers a body over 16 KB with 413', async () => {
    const server = await startServer();

    const response = await server.send(route, { body: { padding: 'a'.repeat(16 * 1024) } });

    expect([response.status, response.body]).toEqual([413, ERROR_BODY]);
  });
});

describe('a chunked body', () => {
  it('over 16 KB is answered with 413', async () => {
    const server = await startServer();
    const request = {
      method: 'POST',
      body: new Blob(['a'.repeat(17 * 1024)]).stream(),
      duplex: 'half',
    } as const;

    const response = await fetch(`${server.url}/auth/email/request`, request);

    expect([response.status, await response.json()]).toEqual([413, ERROR_BODY]);
  });

  it('that the client abandons is logged as a 400', async () => {
    const server = await startServer();

    connect(Number(new URL(server.url).port), '127.0.0.1')
      .end(
        'POST /auth/apple HTTP/1.1\r\nHost: localhost\r\nTransfer-Encoding: chunked\r\n\r\n5\r\n{',
      )
      .resume();
    await vi.waitUntil(() => server.logLines.length > 0, { timeout: 10_000 });

    expect(server.logLines.join()).toContain('"status":400');
  });
});
