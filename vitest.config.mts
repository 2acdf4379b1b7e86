import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], isolate: boolean) => ({
  extends: true as const,
  test: { name, include, isolate },
});

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    unstubEnvs: true,
    // Each worker opens several connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      // These mock device libraries. The others share loaded modules, which saves a third of their time.
      project('app', ['app/src/**/*.test.ts'], true),
      project('node', ['{core,server}/src/**/*.test.ts', '{dev,test}/**/*.test.ts'], false),
    ],
  },
});
