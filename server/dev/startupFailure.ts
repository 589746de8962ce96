import { userInfo } from 'node:os';

import { DatabaseError } from 'pg';

const AUTHORIZATION_SQLSTATE_CLASS = '28';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';
const UNREACHABLE_ERROR_CODES = ['ECONNREFUSED', 'ENOENT', 'ENOTFOUND', 'EHOSTUNREACH'];

const OTHER_SERVER_ADVICE = [
  'For another server or role:',
  "  export DATABASE_URL='postgres://USER:PASSWORD@HOST:5432/pacelight_dev'",
];

function getDebianAdvice(): string[] {
  return [
    'On Debian and Ubuntu, create a role and connect through the socket:',
    `  sudo -u postgres createuser --createdb ${userInfo().username}`,
    "  export DATABASE_URL='postgres:///pacelight_dev?host=/var/run/postgresql'",
  ];
}

function getAdvice(error: Error): string[] {
  const code = 'code' in error ? String(error.code) : '';
  if (code === 'EADDRINUSE') {
    return [`${error.message}.`, 'Stop the process on that port, or set PORT to a free one.'];
  }
  if (code === 'ERR_INVALID_URL') return ['DATABASE_URL is not a URL.', ...OTHER_SERVER_ADVICE];

  // pg gives no code to a connection timeout, nor to a password that is required but missing.
  if (UNREACHABLE_ERROR_CODES.includes(code) || error.message === 'timeout expired') {
    return [
      `PostgreSQL is unreachable (${error.message || code}).`,
      'Install and start it:',
      '  macOS:          brew install postgresql@17 && brew services start postgresql@17',
      '  Debian, Ubuntu: sudo apt install postgresql && sudo service postgresql start',
      ...getDebianAdvice(),
      ...OTHER_SERVER_ADVICE,
    ];
  }
  if (code.startsWith(AUTHORIZATION_SQLSTATE_CLASS) || error.message.startsWith('SASL:')) {
    const reason = error instanceof DatabaseError ? error.message : 'it requires a password';
    return [
      `PostgreSQL refused the user (${reason}).`,
      ...getDebianAdvice(),
      ...OTHER_SERVER_ADVICE,
    ];
  }
  if (code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return [
      `PostgreSQL refused the user (${error.message}).`,
      'Let the role create databases, as a superuser:',
      "  sudo -u postgres psql -c 'alter role ROLE_NAME createdb'",
      ...OTHER_SERVER_ADVICE,
    ];
  }
  return [error.stack ?? error.message];
}

/** One message that names the cause and the commands that resolve it. */
export function describeStartupFailure(error: unknown): string {
  const advice = error instanceof Error ? getAdvice(error) : [String(error)];
  return [
    'The API server did not start, so signing in will not work.',
    ...advice,
    'Then run the command again. Until then, the scenarios in the dev menu work without it.',
  ].join('\n');
}
