import { describe, expect, it } from 'vitest';

import { setUpTestServers } from '../../dev/testing/testServer';

const startServer = setUpTestServers();

describe('the limit per client', () => {
  it.each([
    ['ignores X-Forwarded-For without a trusted proxy', 0, ['192.0.2.1', '192.0.2.2'], 429],
    ['separates the clients of a trusted proxy', 1, ['192.0.2.1', '192.0.2.2'], 200],
    ['ignores entries written by the client', 1, ['a, 192.0.2.1', 'b, 192.0.2.1'], 429],
    ['skips the second trusted proxy', 2, ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'], 200],
    ['joins the addresses of one IPv6 /64', 1, ['2001:db8::1', '2001:db8::2'], 429],
    ['separates IPv4-mapped addresses', 1, ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], 200],
  ])('%s', async (_name, proxyCount, headerValues, expectedStatus) => {
    const server = await startServer({
      environment: { CLIENT_HOURLY_AUTH_LIMIT: '1', TRUSTED_PROXY_COUNT: String(proxyCount) },
    });

    const statuses = [];
    for (const [index, headerValue] of headerValues.entries()) {
      const response = await server.send('POST /auth/email/request', {
        body: { email: `runner${index}@example.com` },
        headers: { 'X-Forwarded-For': headerValue },
      });
      statuses.push(response.status);
    }

    expect(statuses).toEqual([200, expectedStatus]);
  });

  it('counts verifications too', async () => {
    const server = await startServer({ environment: { CLIENT_HOURLY_AUTH_LIMIT: '1' } });

    await expect(server.signIn()).rejects.toThrow(/Sign-in failed.*rate_limited/);
  });
});
