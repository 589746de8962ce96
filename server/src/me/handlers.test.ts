import { describe, expect, it } from 'vitest';

import { setUpTestServers } from '../../dev/testing/testServer';

const startServer = setUpTestServers();

describe('GET /me', () => {
  it('returns a new account as free, with the default settings', async () => {
    const server = await startServer();

    const { body } = await server.send('GET /me', { token: await server.signIn() });

    expect(body).toEqual({
      user: {
        id: expect.stringMatching(/^[\da-f-]{36}$/),
        email: 'runner@example.com',
        createdAt: '2027-01-11T08:00:00.000Z',
        locale: 'en',
        unit: 'km',
        weightKg: null,
        caffeineOk: false,
      },
      entitlement: { tier: 'free', source: null, expiresAt: null, trialUsed: false },
      serverTime: '2027-01-11T08:00:00.000Z',
    });
  });
});

describe('PATCH /me', () => {
  it('changes the given settings and keeps the others', async () => {
    const server = await startServer();
    const token = await server.signIn();
    await server.send('PATCH /me', { token, body: { weightKg: 70.5, caffeineOk: true } });

    const { body } = await server.send('PATCH /me', { token, body: { unit: 'mi' } });

    expect(body.user).toMatchObject({ weightKg: 70.5, caffeineOk: true, unit: 'mi', locale: 'en' });
  });

  it('leaves other accounts unchanged', async () => {
    const server = await startServer();
    const otherToken = await server.signIn('other@example.com');

    await server.send('PATCH /me', { token: await server.signIn(), body: { locale: 'tr' } });

    expect((await server.send('GET /me', { token: otherToken })).body.user?.locale).toBe('en');
  });

  it.each([
    [{}, 'ok'],
    [{ weightKg: 30 }, 'ok'],
    [{ weightKg: 200 }, 'ok'],
    [{ weightKg: 29.9 }, 'invalid_request'],
    [{ weightKg: 200.1 }, 'invalid_request'],
    [{ weightKg: '70' }, 'invalid_request'],
    [{ locale: 'de' }, 'invalid_request'],
    [{ email: 'other@example.com' }, 'invalid_request'],
    [{ tier: 'pro' }, 'invalid_request'],
  ])('answers %j with %s', async (body, expected) => {
    const server = await startServer();

    const { outcome } = await server.send('PATCH /me', { token: await server.signIn(), body });

    expect(outcome).toBe(expected);
  });
});
