import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

type Project = 'app' | 'dev';

/** Runs Expo's command line in one of the two Expo projects, with no call to Expo's services. */
export function startExpo(
  project: Project,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: fileURLToPath(new URL(`../../${project}`, import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function runExpo(
  project: Project,
  args: string[],
  env?: NodeJS.ProcessEnv,
): Promise<void> {
  const expo = startExpo(project, args, env);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed in ${project}/`);
}
