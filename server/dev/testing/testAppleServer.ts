import { createHash, generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';

import { Hono } from 'hono';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';

import { startHttpServer } from '../../src/http/httpServer';

const ISSUER = 'https://appleid.apple.com';
const BUNDLE_ID = 'com.example.pacelight';
const TEAM_ID = 'TEAM123456';
const CLIENT_KEY_ID = 'KEY1234567';
const TOKEN_LIFETIME_SEC = 600;

const identityKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export interface CredentialOptions {
  claims?: JWTPayload;
  header?: { alg?: string; kid?: string };
  signingKey?: KeyObject;
}

export interface TestAppleServer {
  /** The `APPLE_*` variables that point an API server at this one. */
  environment: NodeJS.ProcessEnv;
  publicKey: KeyObject;
  /** `keyId` names the signing key; requests to `failingPath` are answered with 500. */
  state: { keyId: string; failingPath?: string };
  refreshTokens: string[];
  revokedTokens: string[];
  /** The body of `POST /auth/apple`, valid unless `options` make it invalid. */
  createCredential(
    options?: CredentialOptions,
  ): Promise<Record<'identityToken' | 'nonce' | 'authorizationCode', string>>;
}

async function isClientValid({ client_id, client_secret }: Record<string, unknown>) {
  const secret = await jwtVerify(String(client_secret), clientKeys.publicKey, {
    algorithms: ['ES256'],
    issuer: TEAM_ID,
    subject: BUNDLE_ID,
    audience: ISSUER,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => undefined);
  return client_id === BUNDLE_ID && secret?.protectedHeader.kid === CLIENT_KEY_ID;
}

function createAppleApp(
  { state, refreshTokens, revokedTokens }: Omit<TestAppleServer, 'environment'>,
  identityTokensByCode: Map<unknown, string>,
): Hono {
  const app = new Hono();
  app.use(async (context, next) =>
    context.req.path === state.failingPath ? context.text('Unavailable', 500) : next(),
  );
  app.get('/auth/keys', (context) => {
    const key = identityKeys.publicKey.export({ format: 'jwk' });
    return context.json({ keys: [{ ...key, kid: state.keyId, alg: 'RS256', use: 'sig' }] });
  });
  app.post('*', async (context, next) =>
    (await isClientValid(await context.req.parseBody()))
      ? next()
      : context.json({ error: 'invalid_client' }, 400),
  );
  app.post('/auth/token', async (context) => {
    const { code, grant_type } = await context.req.parseBody();
    const identityToken = identityTokensByCode.get(code);
    if (!identityToken || grant_type !== 'authorization_code') {
      return context.json({ error: 'invalid_grant' }, 400);
    }
    const refreshToken = randomUUID();
    refreshTokens.push(refreshToken);
    return context.json({ refresh_token: refreshToken, id_token: identityToken });
  });
  app.post('/auth/revoke', async (context) => {
    revokedTokens.push(String((await context.req.parseBody()).token));
    return context.body(null, 200);
  });
  return app;
}

/**
 * Serves Apple's key, token and revocation endpoints on loopback until the current test ends.
 * Unlike Apple it accepts a code repeatedly, so that only the nonce check can refuse a replay.
 */
export async function startTestAppleServer(): Promise<TestAppleServer> {
  const identityTokensByCode = new Map<unknown, string>();
  const apple: Omit<TestAppleServer, 'environment'> = {
    publicKey: identityKeys.publicKey,
    state: { keyId: 'key-1' },
    refreshTokens: [],
    revokedTokens: [],
    async createCredential({ claims, header, signingKey = identityKeys.privateKey } = {}) {
      const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
      const identityToken = await new SignJWT({
        iss: ISSUER,
        aud: BUNDLE_ID,
        sub: '001234.abcdef.0815',
        exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SEC,
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: apple.state.keyId, ...header })
        .sign(signingKey);
      identityTokensByCode.set(authorizationCode, identityToken);
      return { identityToken, nonce, authorizationCode };
    },
  };
  const app = createAppleApp(apple, identityTokensByCode);
  const server = await startHttpServer(app, { HOST: '127.0.0.1', PORT: 0 });
  onTestFinished(server.close);

  const environment = {
    APPLE_BASE_URL: `http://127.0.0.1:${server.port}`,
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_TEAM_ID: TEAM_ID,
    APPLE_KEY_ID: CLIENT_KEY_ID,
    APPLE_PRIVATE_KEY: String(clientKeys.privateKey.export({ format: 'pem', type: 'pkcs8' })),
    APPLE_ENCRYPTION_KEY: 'ab'.repeat(32),
  };
  return { ...apple, environment };
}
