import { readFileSync } from 'node:fs';
import { ROUTES } from '@dewprint/server/api/routes.ts';
import { expect, it } from 'vitest';
import { describeApi, OPENAPI_FILE } from './describeApi.ts';

const published = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

it('is current in docs/openapi.json, which `npm run openapi` rewrites', () => {
  expect(published).toEqual(describeApi());
});

it('describes every route once, with each parameter of its path', () => {
  const described = Object.entries(published.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [] }]) =>
      parameters.reduce((text, { name }) => text.replace(`{${name}}`, `:${name}`), method + path),
    ),
  );
  expect(described.sort()).toEqual(ROUTES.map(({ method, path }) => method + path).sort());
});
