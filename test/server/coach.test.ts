import { randomUUID } from 'node:crypto';
import { countTowards } from '@dewprint/server/api/accountLimits.ts';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { sample } from '../report/support.ts';
import { startTestServer, typedScan } from './support/index.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const stamp = () => new Date(Date.now() + 1).toISOString();
const review = async (account) => (await account.post('/coach')).body.suggestions;
const sunscreenIn = (suggestions) => suggestions.find(({ slot }) => slot === 'morning');

it('is for Pro only', async () => {
  const free = await server.createAccount({ pro: false });
  expect((await free.post('/coach')).status).toBe(402);
});

it('stores each suggestion once, under parallel calls too, and drops an outdated one', async () => {
  const ann = await server.createAccount({ pro: true });
  const [first, second] = await Promise.all([review(ann), review(ann)]);
  expect(second).toEqual(first);
  expect((await ann.get('/suggestions')).body.items).toHaveLength(first.length);
  expect(sunscreenIn(first)).toMatchObject({ action: 'add', status: 'open' });

  const step = { slot: 'morning', order: 0, name: 'SPF 50', createdOn: '2026-01-01' };
  await ann.put(`/steps/${randomUUID()}`, { ...step, updatedAt: stamp() });
  expect(sunscreenIn(await review(ann))).toBeUndefined();
  expect(sunscreenIn((await ann.get('/suggestions')).body.items)).toBeUndefined();
});

it('remembers a reaction from long ago, and a product shelved as unsuited', async () => {
  const ann = await server.createAccount({ pro: true });
  const proposed = async () => sunscreenIn(await review(ann)).scanId;
  await typedScan(ann, sample('mineralSunscreen'));
  await typedScan(ann, sample('drugFactsSunscreen'));

  const first = await proposed();
  const entry = { kind: 'reaction', date: '2025-01-01', severity: 3, scanIds: [first] };
  await ann.put(`/journal/${randomUUID()}`, { ...entry, createdAt: stamp(), updatedAt: stamp() });
  const second = await proposed();
  expect([first, null]).not.toContain(second);

  await ann.put(`/scans/${second}`, { shelf: 'unsuited', updatedAt: stamp() });
  expect(await proposed()).toBeNull();
});

it('reviews a routine 60 times a minute at most', async () => {
  const ann = await server.createAccount({ pro: true });
  for (let made = 0; made < 59; made++) await countTowards(server.services, 'reviews', ann.id);
  expect((await ann.post('/coach')).status).toBe(200);
  expect((await ann.post('/coach')).body.code).toBe('too_many_tries');
});
