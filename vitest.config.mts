import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app}/src/**/*.test.ts', '{dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
