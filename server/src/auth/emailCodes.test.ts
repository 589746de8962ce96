import { describe, expect, it } from 'vitest';

import { advanceTime, setUpTestServers, type TestServer } from '../../dev/testing/testServer';

const startServer = setUpTestServers();
const EMAIL = 'irmak@example.com';

function sendCodeRequest(server: TestServer, body: object = { email: EMAIL }) {
  return server.send('POST /auth/email/request', { body });
}

function verifyCode(server: TestServer, code: string, fields: object = {}) {
  return server.send('POST /auth/email/verify', { body: { email: EMAIL, code, ...fields } });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function submitWrongCodes(server: TestServer, code: string, attemptCount: number) {
  const outcomes = [];
  for (let index = 0; index < attemptCount; index += 1) {
    outcomes.push((await verifyCode(server, getWrongCode(code))).outcome);
  }
  return outcomes;
}

describe('POST /auth/email/request', () => {
  it('answers a known and an unknown address alike', async () => {
    const server = await startServer();
    await server.signIn(EMAIL);
    advanceTime(60);

    for (const email of [EMAIL, 'unknown@example.com']) {
      const { status, body } = await sendCodeRequest(server, { email });
      expect([status, body]).toEqual([200, { expiresInSec: 600, resendAfterSec: 60 }]);
    }
  });

  it.each([
    ['en', /^\d{6} is your Pacelight sign-in code$/, 'for the next 10 minutes'],
    ['tr', /^Pacelight giriş kodun: \d{6}$/, '10 dakika geçerli'],
  ])('sends text and HTML in locale %s', async (locale, subject, sentence) => {
    const server = await startServer();

    await sendCodeRequest(server, { email: EMAIL, locale });

    const [message] = server.smtpServer.messages;
    expect(message?.subject).toMatch(subject);
    expect(message?.text).toContain(sentence);
    expect(message?.html).toContain(sentence);
    expect(message?.html).toContain(`>${server.smtpServer.findLatestCode(EMAIL)}<`);
  });

  it.each([
    '',
    'irmak',
    'irmak@example',
    'ir mak@example.com',
    'a@example.com, b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects the address %#', async (email) => {
    const server = await startServer();

    expect((await sendCodeRequest(server, { email })).outcome).toBe('invalid_email');
  });

  it('refuses a resend within 60 s and reports the remaining delay', async () => {
    const server = await startServer();
    await server.requestCode(EMAIL);
    advanceTime(45);

    const { status, outcome, headers } = await sendCodeRequest(server);

    expect([status, outcome, headers.get('Retry-After')]).toEqual([429, 'rate_limited', '15']);
  });

  it('sends one message for concurrent requests to two servers', async () => {
    const servers = [await startServer(), await startServer()];

    await Promise.all([...servers, ...servers].map((server) => sendCodeRequest(server)));

    expect(servers.flatMap((server) => server.smtpServer.messages)).toHaveLength(1);
  });

  it('refuses a sixth send until the hour has passed', async () => {
    const server = await startServer();
    for (let index = 0; index < 5; index += 1) {
      await server.requestCode(EMAIL);
      advanceTime(60);
    }

    expect((await sendCodeRequest(server)).headers.get('Retry-After')).toBe('3300');
    advanceTime(3300);
    expect((await sendCodeRequest(server)).outcome).toBe('ok');
  });

  it('does not count messages that the SMTP server refused', async () => {
    const server = await startServer();
    server.smtpServer.isRefusing = true;
    for (let index = 0; index < 5; index += 1) {
      expect((await sendCodeRequest(server)).outcome).toBe('mail_unavailable');
    }
    server.smtpServer.isRefusing = false;

    expect((await sendCodeRequest(server)).outcome).toBe('ok');
  });

  it('keeps the previous code valid when the SMTP server refuses a resend', async () => {
    const server = await startServer();
    const code = await server.requestCode(EMAIL);
    advanceTime(60);
    server.smtpServer.isRefusing = true;
    await sendCodeRequest(server);

    expect((await verifyCode(server, code)).outcome).toBe('ok');
  });

  it('stores neither the code nor the address', async () => {
    const server = await startServer();
    const code = await server.requestCode(EMAIL);

    const { rows } = await server.db.execute(
      'select email_hmac, code_hmac, key from email_codes, rate_limits',
    );

    expect(rows).toHaveLength(3);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${EMAIL}|127.0.0.1`));
  });
});

describe('POST /auth/email/verify', () => {
  it('accepts an address and a code typed with spaces and capitals', async () => {
    const server = await startServer();
    const email = ' Irmak@Example.com ';
    await sendCodeRequest(server, { email, locale: 'tr' });
    const code = server.smtpServer.findLatestCode(EMAIL) ?? '';

    const { body } = await verifyCode(server, `${code.slice(0, 3)} ${code.slice(3)}`, { email });

    expect(body.account?.user.email).toBe('irmak@example.com');
  });

  it('applies locale and unit to a new account only', async () => {
    const server = await startServer();
    const firstCode = await server.requestCode(EMAIL);
    const first = await verifyCode(server, firstCode, { locale: 'tr', unit: 'mi' });
    advanceTime(60);
    const secondCode = await server.requestCode(EMAIL);

    const second = await verifyCode(server, secondCode, { locale: 'en', unit: 'km' });

    const expected = { id: first.body.account?.user.id, locale: 'tr', unit: 'mi' };
    expect(second.body.account?.user).toMatchObject(expected);
  });

  it.each([
    [599, 'ok'],
    [600, 'code_expired'],
  ])('answers a code aged %i s with %s', async (ageSec, expected) => {
    const server = await startServer();
    const code = await server.requestCode(EMAIL);
    advanceTime(ageSec);

    expect((await verifyCode(server, code)).outcome).toBe(expected);
  });

  it.each(['12345', '1234567', '12345a'])('rejects the malformed code %s', async (code) => {
    const server = await startServer();

    expect((await verifyCode(server, code)).outcome).toBe('invalid_request');
  });

  it('rejects the code of another address', async () => {
    const server = await startServer();
    const code = await server.requestCode('other@example.com');

    expect((await verifyCode(server, code)).outcome).toBe('code_expired');
  });

  it('rejects the previous code after a resend', async () => {
    const server = await startServer();
    const previousCode = await server.requestCode(EMAIL);
    advanceTime(60);
    await server.requestCode(EMAIL);

    expect((await verifyCode(server, previousCode)).outcome).toBe('invalid_code');
  });

  it('accepts exactly one of concurrent verifications', async () => {
    const server = await startServer();
    const code = await server.requestCode(EMAIL);

    const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(server, code)));

    expect(responses.filter(({ outcome }) => outcome === 'ok')).toHaveLength(1);
    advanceTime(60);
    expect((await sendCodeRequest(server)).outcome).toBe('ok');
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const server = await startServer();
    const code = await server.requestCode(EMAIL);
    await submitWrongCodes(server, code, 4);

    expect((await verifyCode(server, code)).outcome).toBe('ok');
  });

  it('invalidates the code on the fifth failure', async () => {
    const server = await startServer();
    const code = await server.requestCode(EMAIL);

    const outcomes = await submitWrongCodes(server, code, 5);

    expect(outcomes.slice(3)).toEqual(['invalid_code', 'too_many_attempts']);
    expect((await verifyCode(server, code)).outcome).toBe('too_many_attempts');
  });

  it('counts concurrent failures against the attempt limit', async () => {
    const server = await startServer();
    const wrongCode = getWrongCode(await server.requestCode(EMAIL));

    const responses = await Promise.all(
      Array.from({ length: 9 }, () => verifyCode(server, wrongCode)),
    );

    expect(responses.filter(({ outcome }) => outcome === 'invalid_code')).toHaveLength(4);
  });

  it('blocks the address for the rest of the day after 10 failures', async () => {
    const server = await startServer();
    let code = '';
    for (const attemptCount of [4, 4, 2]) {
      code = await server.requestCode(EMAIL);
      await submitWrongCodes(server, code, attemptCount);
      advanceTime(60);
    }

    expect((await verifyCode(server, code)).headers.get('Retry-After')).toBe('86220');
    expect((await sendCodeRequest(server)).outcome).toBe('rate_limited');
    advanceTime(86_220);
    expect((await verifyCode(server, await server.requestCode(EMAIL))).outcome).toBe('ok');
  });
});
