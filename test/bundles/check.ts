// Exports the iOS and Android bundles as a release would, and checks what went into them.
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '@dewprint/dev/server/expo.ts';

const NOT_FOR_PHONES =
  /^\/?(\.\.\/)*(dev|test|server)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

const folder = await mkdtemp(join(tmpdir(), 'dewprint-bundles-'));
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await runExpo('app', ['export', '--source-maps', '--output-dir', folder, ...bytecode], {
  DEWPRINT_API_URL: 'https://api.dewprint.example',
});

for (const platform of ['ios', 'android']) {
  const scripts = join(folder, '_expo/static/js', platform);
  const map = (await readdir(scripts)).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(join(scripts, map), 'utf8'));
  assert(sources.includes('/app/src/app/App.tsx'), `The ${platform} bundle lacks the app`);
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_PHONES.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or server/`);
}
await rm(folder, { recursive: true });
