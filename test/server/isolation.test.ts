import { randomUUID } from 'node:crypto';
import { ROUTES } from '@dewprint/server/api/routes.ts';
import type { Route } from '@dewprint/server/global/http/route.ts';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { testStores } from '../fake/stores.ts';
import { createFullAccount, type FullAccount } from './support/fullAccount.ts';
import {
  blankPhoto,
  createScriptedReader,
  LABEL_TEXT,
  photoForm,
  startTestServer,
  type TestServer,
} from './support/index.ts';

const photo = await blankPhoto();
let server: TestServer;
let owner: FullAccount;
let stranger: FullAccount;
let ownersData: unknown;

async function readOwnersData() {
  const { exportedAt, ...data } = (await owner.get('/account/export')).body;
  await server.query('delete from rate_limits');
  const photos = await Promise.all(data.photos.map(async (path) => (await owner.get(path)).body));
  return { ...data, photos };
}

beforeAll(async () => {
  server = await startTestServer({
    worker: true,
    services: { labelReader: createScriptedReader(), stores: testStores },
  });
  owner = await createFullAccount(server);
  stranger = await createFullAccount(server);
  ownersData = await readOwnersData();
});
afterEach(async () => expect(await readOwnersData()).toEqual(ownersData));
afterAll(() => server.stop());

const stamped = (fields: object) => ({ ...fields, updatedAt: new Date().toISOString() });

/** A call that is valid for the owner: each parameter and link in it names a record of theirs. */
function callAimedAtOwner({ method, path: pattern, photos }: Route) {
  const values = { ...owner.params, id: owner.ids[pattern.split('/')[1]] };
  const path = pattern.replace(/:(\w+)/g, (_, name) => values[name]);
  if (photos) return [method, path, photoForm([photo], { id: values.id })] as const;
  const fields = JSON.parse(
    JSON.stringify(owner.records[path] ?? {}).replaceAll(owner.secret, 'Mine'),
  );
  return [method, path, method === 'get' ? undefined : stamped(fields)] as const;
}

const privateRoutes = ROUTES.filter(({ access }) => access !== 'public');

it.each(privateRoutes)(
  '$method $path shows and changes nothing of another account',
  async (route) => {
    const call = callAimedAtOwner(route);
    expect((await server.call(...call)).status).toBe(401);

    const newcomer = await server.createAccount({ pro: true });
    const { status, body } = await newcomer.call(...call);
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`${owner.secret}|${owner.id}`));
    const linksToStep = route.method === 'put' && route.path.includes(':stepId');
    if (route.path.includes(':id') || route.photos || linksToStep) expect(status).toBe(404);
    else expect(status).toBeLessThan(500);
  },
);

it("refuses a typed list under another account's scan id", async () => {
  const request = { id: owner.ids.scans, labelText: LABEL_TEXT };
  expect((await stranger.post('/scans', request)).status).toBe(404);
});

it.each([
  ['steps', 'scanId', () => owner.ids.scans],
  ['journal', 'scanIds', () => [stranger.ids.scans, owner.ids.scans]],
  ['suggestions', 'scanId', () => owner.ids.scans],
  ['suggestions', 'stepId', () => owner.ids.steps],
  ['suggestions', 'beforeStepId', () => owner.ids.steps],
])("refuses %s whose %s is another account's", async (kind, field, link) => {
  const path = `/${kind}/${stranger.ids[kind]}`;
  const linked = stamped({ ...stranger.records[path], [field]: link() });
  expect((await stranger.put(path, linked)).status).toBe(404);
});

it("neither serves nor replaces another account's photo that an entry names", async () => {
  const path = `/journal/${stranger.ids.journal}`;
  const { photoId } = owner.params;
  await stranger.put(path, stamped({ ...stranger.records[path], photoIds: [photoId] }));
  expect((await stranger.get(`${path}/photos/${photoId}`)).status).toBe(404);
  await stranger.put(`${path}/photos/${photoId}`, photoForm([photo]));
  await stranger.delete(path);
  await server.sweep();
});

it("refuses each write of a batch that edits or deletes another account's record", async () => {
  const origin = { writer: randomUUID(), sequence: 0 };
  const writes = Object.entries(owner.ids).flatMap(([kind, key]) =>
    [{ ...owner.records[`/${kind}/${key}`], id: key }, null].map((fields) =>
      stamped({ kind, key, fields, origin }),
    ),
  );
  const { body } = await stranger.post('/sync', { writes });
  expect(body.refused.map(({ code }) => code)).toEqual(writes.map(() => 'not_found'));
  expect(JSON.stringify(body)).not.toContain(owner.secret);
});
