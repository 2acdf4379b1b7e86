import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './scans.ts';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs the production entry as `npm start` does, with these settings and no others. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: ROOT,
    env: {
      PATH: process.env.PATH,
      PGPASSWORD: process.env.PGPASSWORD,
      ...environment,
      LOG_LEVEL: 'info',
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    pid: child.pid,
    exitCode,
    output: () => output,
    /** Resolves, once it is serving, to its port if it has one. */
    async started(): Promise<number | undefined> {
      const line = await until(
        () => {
          if (child.exitCode !== null) throw new Error(output);
          return output.match(/.*"msg":"Started".*/)?.[0];
        },
        { timeout: 120_000 },
      );
      return JSON.parse(line).port;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = ReturnType<typeof spawnServer>;
