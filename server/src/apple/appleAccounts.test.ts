import { createSecretKey, generateKeyPairSync } from 'node:crypto';

import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { startTestAppleServer, type CredentialOptions } from '../../dev/testing/testAppleServer';
import { countOutcomes } from '../../dev/testing/testClient';
import { advanceTime, setUpTestServers } from '../../dev/testing/testServer';

const startServer = setUpTestServers();
const foreignKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const EMAIL = 'irmak@example.com';

async function startServers(environment: NodeJS.ProcessEnv = {}) {
  const apple = await startTestAppleServer();
  const server = await startServer({
    environment: { ...apple.environment, ...environment },
    production: {},
  });
  const submitCredential = (body: object) => server.send('POST /auth/apple', { body });
  const signIn = async (options?: CredentialOptions) =>
    submitCredential(await apple.createCredential(options));
  return { apple, server, submitCredential, signIn };
}

describe('the identity token', () => {
  it.each<[string, CredentialOptions]>([
    ['a signature by another key', { signingKey: foreignKey }],
    ['an unknown kid', { header: { kid: 'unknown' } }],
    ['no kid', { header: { kid: undefined } }],
    ['another audience', { claims: { aud: 'com.example.other' } }],
    ['another issuer', { claims: { iss: 'https://issuer.example' } }],
    ['another nonce', { claims: { nonce: 'ab'.repeat(32) } }],
    ['no nonce', { claims: { nonce: undefined } }],
    ['no expiry', { claims: { exp: undefined } }],
    ['no subject', { claims: { sub: undefined } }],
  ])('is refused with %s', async (_description, options) => {
    const { apple, signIn } = await startServers();

    const { status, outcome } = await signIn(options);

    expect([status, outcome]).toEqual([401, 'invalid_apple_token']);
    expect(apple.refreshTokens).toEqual([]);
  });

  it('is refused once expired', async () => {
    const { apple, submitCredential } = await startServers();
    const credential = await apple.createCredential();
    advanceTime(600);

    expect((await submitCredential(credential)).outcome).toBe('invalid_apple_token');
  });

  it('is refused without a signature', async () => {
    const { apple, submitCredential } = await startServers();
    const credential = await apple.createCredential();
    const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();

    expect((await submitCredential({ ...credential, identityToken })).outcome).toBe(
      'invalid_apple_token',
    );
  });

  it('is refused with an HS256 signature keyed by the public key', async () => {
    const { apple, signIn } = await startServers();
    const pem = apple.publicKey.export({ format: 'pem', type: 'spki' });
    const signingKey = createSecretKey(Buffer.from(pem));

    const { outcome } = await signIn({ header: { alg: 'HS256' }, signingKey });

    expect(outcome).toBe('invalid_apple_token');
  });

  it('is refused with its own nonce claim as the raw nonce', async () => {
    const { apple, submitCredential } = await startServers();
    const credential = await apple.createCredential();
    const { nonce } = decodeJwt(credential.identityToken);

    expect((await submitCredential({ ...credential, nonce })).outcome).toBe('invalid_apple_token');
  });

  it('is accepted in one of 10 concurrent requests', async () => {
    const { apple, submitCredential } = await startServers();
    const credential = await apple.createCredential();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => submitCredential(credential)),
    );

    expect(countOutcomes(responses)).toEqual({ ok: 1, invalid_apple_token: 9 });
  });

  it('is refused when replayed after the deletion of its account', async () => {
    const { apple, server, submitCredential } = await startServers();
    const credential = await apple.createCredential();
    await server.send('DELETE /me', { token: (await submitCredential(credential)).body.token });

    expect((await submitCredential(credential)).outcome).toBe('invalid_apple_token');
  });

  it('is accepted after a key rotation', async () => {
    const { apple, signIn } = await startServers();
    await signIn();
    apple.state.keyId = 'key-2';
    advanceTime(60);

    expect((await signIn()).outcome).toBe('ok');
  });
});

describe('the account', () => {
  it('is created with the given settings and without an address', async () => {
    const { apple, server, submitCredential } = await startServers();
    const { body } = await submitCredential({
      ...(await apple.createCredential()),
      locale: 'tr',
      unit: 'mi',
    });

    const account = await server.send('GET /me', { token: body.token });

    expect(account.body.user).toMatchObject({ email: null, locale: 'tr', unit: 'mi' });
  });

  it('is found by subject after the address has changed', async () => {
    const { signIn } = await startServers();
    await signIn({ claims: { email: EMAIL, email_verified: true } });

    const { body } = await signIn({ claims: { email: 'new@example.com', email_verified: true } });

    expect(body.account?.user.email).toBe(EMAIL);
  });

  it('is created once by concurrent first sign-ins', async () => {
    const { server, signIn } = await startServers();

    const responses = await Promise.all(Array.from({ length: 5 }, () => signIn()));

    expect(countOutcomes(responses)).toEqual({ ok: 5 });
    expect((await server.db.execute('select from users')).rowCount).toBe(1);
  });

  it.each([
    [true, true],
    ['true', true],
    [false, false],
    ['false', false],
    [undefined, false],
  ])('with email_verified %j joins the e-mail account: %s', async (email_verified, expected) => {
    const { server, signIn } = await startServers();
    const emailAccount = await server.send('GET /me', { token: await server.signIn(EMAIL) });

    const { body } = await signIn({ claims: { email: 'Irmak@Example.com', email_verified } });

    expect(body.account?.user.id === emailAccount.body.user?.id).toBe(expected);
    expect(body.account?.user.email).toBe(expected ? EMAIL : null);
  });

  it('is opened by a later e-mail sign-in with its verified address', async () => {
    const { server, signIn } = await startServers();
    const { body } = await signIn({ claims: { email: EMAIL, email_verified: true } });

    const account = await server.send('GET /me', { token: await server.signIn(EMAIL) });

    expect(account.body).toEqual(body.account);
  });
});

describe('the authorization code', () => {
  it('is refused when Apple rejects it', async () => {
    const { apple, submitCredential } = await startServers();
    const credential = { ...(await apple.createCredential()), authorizationCode: 'unknown' };

    expect((await submitCredential(credential)).outcome).toBe('invalid_apple_token');
  });

  it('is refused when it belongs to another subject', async () => {
    const { apple, submitCredential } = await startServers();
    const { authorizationCode } = await apple.createCredential({ claims: { sub: 'other' } });

    const { outcome } = await submitCredential({
      ...(await apple.createCredential()),
      authorizationCode,
    });

    expect(outcome).toBe('invalid_apple_token');
  });

  it('yields a refresh token that is stored encrypted', async () => {
    const { apple, server, signIn } = await startServers();
    await signIn();

    const { rows } = await server.db.execute('select * from apple_identities');

    expect([rows.length, apple.refreshTokens.length]).toEqual([1, 1]);
    expect(JSON.stringify(rows)).not.toContain(apple.refreshTokens[0]);
  });
});

describe('a failure at Apple', () => {
  it.each(['/auth/keys', '/auth/token'])('on %s gives 503 until it ends', async (path) => {
    const { apple, signIn } = await startServers();
    apple.state.failingPath = path;
    const { status, outcome } = await signIn();
    apple.state.failingPath = undefined;

    expect([status, outcome]).toEqual([503, 'apple_unavailable']);
    expect((await signIn()).outcome).toBe('ok');
  });

  it('is logged with its code when the client secret is refused', async () => {
    const { server, signIn } = await startServers({ APPLE_TEAM_ID: 'OTHERTEAM1' });

    expect((await signIn()).outcome).toBe('apple_unavailable');
    expect(server.logLines.join()).toContain('"code":"invalid_client"');
  });
});

describe('DELETE /me', () => {
  it('revokes the latest refresh token', async () => {
    const { apple, server, signIn } = await startServers();
    await signIn();

    await server.send('DELETE /me', { token: (await signIn()).body.token });

    expect(apple.revokedTokens).toEqual([apple.refreshTokens[1]]);
  });

  it('deletes the account when the revocation fails', async () => {
    const { apple, server, signIn } = await startServers();
    const { token } = (await signIn()).body;
    apple.state.failingPath = '/auth/revoke';

    expect((await server.send('DELETE /me', { token })).status).toBe(204);
    expect((await server.db.execute('select from users')).rowCount).toBe(0);
    expect(server.logLines.join()).toContain('Apple token revocation failed');
  });
});
