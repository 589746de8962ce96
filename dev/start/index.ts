import { concurrently } from 'concurrently';

import { findMissingPackages } from './findMissingPackages';

const PREVIEW_PORT = 8081;
const apiPort = process.env.PORT ?? '8787';
const apiUrl = `http://localhost:${apiPort}`;

// The server's dev entry reports its own failures, such as an unreachable PostgreSQL.
const serverCommand = {
  name: 'api',
  prefixColor: 'cyan',
  command: 'npm run --silent dev',
  cwd: 'server',
  env: { PORT: apiPort },
};

const previewCommand = {
  name: 'app',
  prefixColor: 'green',
  command: `expo start dev/preview --web --port ${PREVIEW_PORT}`,
  env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? apiUrl },
};

const SIGN_IN_MESSAGE = `To sign in, enter any e-mail address. No mail leaves this machine:
the code is printed here and shown at ${apiUrl}/dev/inbox`;

const MISSING_PACKAGES_MESSAGE = `The API server's packages are missing, so signing in will not work.
Run \`npm ci --prefix server\`, then \`npm run dev\` again.
Until then, the scenarios in the dev menu work without the server.`;

const isServerInstalled = findMissingPackages(serverCommand.cwd).length === 0;

console.log(`
Pacelight preview: http://localhost:${PREVIEW_PORT} (the first load takes about a minute)

${isServerInstalled ? SIGN_IN_MESSAGE : MISSING_PACKAGES_MESSAGE}
`);

const commands = isServerInstalled ? [serverCommand, previewCommand] : [previewCommand];
concurrently(commands).result.catch(() => {
  process.exitCode = 1;
});
