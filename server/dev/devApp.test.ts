import { describe, expect, it } from 'vitest';

import { setUpTestServers } from './testing/testServer';

const startServer = setUpTestServers();

describe('createDevApp', () => {
  it('serves the latest code of an address', async () => {
    const server = await startServer();
    const code = await server.requestCode('irmak@example.com');
    await server.requestCode('other@example.com');

    const { body } = await server.send('GET /dev/inbox/latest?to=Irmak@example.com');

    expect(body).toEqual({ code });
  });

  it('answers 404 for an address without mail', async () => {
    const server = await startServer();

    expect((await server.send('GET /dev/inbox/latest?to=irmak@example.com')).status).toBe(404);
  });

  it('lists received mail on the inbox page', async () => {
    const server = await startServer();
    const code = await server.requestCode('irmak@example.com');

    const response = await fetch(`${server.url}/dev/inbox`);

    expect(await response.text()).toContain(`${code} is your Pacelight sign-in code`);
  });

  it('signs in with a fake Apple token to the account of its address', async () => {
    const server = await startServer();
    const { body: account } = await server.send('GET /me', { token: await server.signIn() });
    const identityToken = 'fake:apple:runner-1:runner@example.com';

    const { body } = await server.send('POST /auth/apple', {
      body: { identityToken, nonce: 'n'.repeat(16), authorizationCode: 'code' },
    });

    expect(body.account).toEqual(account);
  });

  it.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://example.com', null],
  ])('answers the origin %s with the allowed origin %s', async (origin, expected) => {
    const server = await startServer();

    const { headers } = await server.send('GET /me', { headers: { Origin: origin } });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(expected);
  });
});
