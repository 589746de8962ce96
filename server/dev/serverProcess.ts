import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  logLines: string[];
  /** Sends `SIGTERM` and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** Runs Node with `nodeArguments` in server/, and resolves once it has logged its port. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('..', import.meta.url),
    env: { ...environment, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const logLines: string[] = [];
  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const loggedPort = /"port":(\d+)/.exec(line)?.[1];
      if (loggedPort) resolve(loggedPort);
    });
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}`)), reject);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    logLines,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
