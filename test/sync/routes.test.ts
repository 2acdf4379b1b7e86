import { randomUUID } from 'node:crypto';
import { addDays, daysUpTo } from '@dewprint/core/calendar';
import { keyOf } from '@dewprint/core/records';
import { MAX_SYNC_WRITES, syncResponseSchema } from '@dewprint/core/sync';
import { loadContext } from '@dewprint/server/domain/records/index.ts';
import { applyWrites, saving } from '@dewprint/server/domain/records/write.ts';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, typedScan } from '../server/support/index.ts';
import { anEntry, aStep, aSuggestion, SOME_DAY, SOME_STAMP } from './support/records.ts';

let server, ann, bea;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  [ann, bea] = await Promise.all([1, 2].map(() => server.createAccount({ pro: true })));
});

const now = () => server.services.now().toISOString();
const today = () => now().slice(0, 10);
const put = (account, kind, record) =>
  account.put(`/${kind}/${keyOf(kind, record)}`, { updatedAt: SOME_STAMP, ...record });
const writeOf = (kind, fields, key = keyOf(kind, fields)) => ({
  kind,
  key,
  fields,
  updatedAt: SOME_STAMP,
  origin: { writer: 'test', sequence: 0 },
});

describe('single records', () => {
  test.each([
    ['profile', { skinType: 'dry', goals: ['barrier'], avoidances: ['Lanolin'] }],
    ['steps', aStep({ note: 'It’s “two” drops\\ 💧' })],
    ['reminders', { slot: 'evening', time: '21:00', enabled: true }],
    ['checks', { stepId: randomUUID(), date: SOME_DAY, done: true }],
    ['journal', anEntry({ note: "'); drop table records; --" })],
    ['suggestions', aSuggestion()],
  ])('%s can be written, read, listed and deleted', async (kind, record) => {
    const path = `/${kind}/${keyOf(kind, record)}`;
    const { status, body: stored } = await put(ann, kind, record);
    expect([status, stored]).toMatchObject([200, record]);
    expect((await ann.get(path)).body).toEqual(stored);
    expect((await bea.get(path)).status).toBe(404);
    const { body: list } = await ann.get(`/${kind}`);

    expect((await ann.delete(path)).status).toBe(204);
    expect((await ann.delete(path)).status).toBe(204);
    expect((await ann.get(path)).status).toBe(404);
    const kept = await server.query('select record from records where user_id = $1', [ann.id]);
    expect(kept).toEqual([{ record: null }]);

    if (kind === 'profile') return;
    expect(list.items).toEqual([stored]);
    const { body: since } = await ann.get(`/${kind}?cursor=${list.cursor}`);
    expect(since).toMatchObject({ items: [], deleted: [keyOf(kind, record)], more: false });
  });

  test('stamps compare as times, whatever their offset', async () => {
    const entry = anEntry();
    await put(ann, 'journal', { ...entry, note: 'later', updatedAt: '2024-03-10T09:00:00Z' });
    const earlier = { ...entry, note: 'earlier', updatedAt: '2024-03-10T10:00:00+02:00' };
    expect((await put(ann, 'journal', earlier)).body.note).toBe('later');
  });

  test('a future stamp is clamped, and its replay does not win afresh', async () => {
    const entry = anEntry({ note: 'fast clock', updatedAt: '2999-01-01T00:00:00Z' });
    expect((await put(ann, 'journal', entry)).body.updatedAt <= now()).toBe(true);
    server.advanceClock(5);
    await put(ann, 'journal', { ...entry, note: 'later', updatedAt: now() });
    expect((await put(ann, 'journal', entry)).body.note).toBe('later');
  });

  test('no write brings back a deleted entry', async () => {
    const entry = anEntry();
    await put(ann, 'journal', entry);
    await ann.delete(`/journal/${entry.id}`);
    server.advanceClock(5);
    for (const updatedAt of [SOME_STAMP, now(), '2999-01-01T00:00:00Z']) {
      expect((await put(ann, 'journal', { ...entry, updatedAt })).status).toBe(409);
    }
    expect((await ann.get('/journal')).body.items).toEqual([]);
  });

  test('of parallel writes to one record the latest wins', async () => {
    for (let round = 0; round < 5; round += 1) {
      const step = aStep();
      const stamps = [5, 4, 3, 2, 1].map((day) => `2024-03-0${day}T09:00:00.000Z`);
      await Promise.all(stamps.map((updatedAt) => put(ann, 'steps', { ...step, updatedAt })));
      expect((await ann.get(`/steps/${step.id}`)).body.updatedAt).toBe(stamps[0]);
    }
  });

  test('an id in capitals names the same record', async () => {
    const step = aStep();
    await put(ann, 'steps', { ...step, id: step.id.toUpperCase() });
    expect((await ann.get(`/steps/${step.id}`)).body).toMatchObject(step);
  });

  test('invalid input is refused with its cause', async () => {
    const refusals = [
      ['journal', anEntry({ kind: 'goodDay' }), 'A good day has no severity'],
      ['journal', anEntry({ severity: null }), 'Choose a severity'],
      ['journal', anEntry({ severity: 6 }), 'severity'],
      ['journal', anEntry({ note: 'x'.repeat(501) }), 'at most 500'],
      ['journal', anEntry({ date: '2023-02-29' }), 'YYYY-MM-DD'],
      ['journal', anEntry({ date: addDays(today(), 3) }), 'in the future'],
      ['journal', anEntry({ updatedAt: 'yesterday' }), 'ISO 8601'],
      ['checks', { stepId: randomUUID(), date: '2999-01-01', done: true }, 'in the future'],
      ['steps', aStep({ name: '  ' }), 'Enter a name'],
      ['reminders', { slot: 'night', time: '24:00', enabled: true }, 'HH:mm'],
    ];
    for (const [kind, record, cause] of refusals) {
      const { status, body } = await put(ann, kind, record);
      expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
    }
    const elsewhere = await ann.put(`/steps/${randomUUID()}`, aStep({ updatedAt: now() }));
    expect(elsewhere.status).toBe(400);
    expect((await ann.get('/steps?cursor=yesterday')).status).toBe(400);
    expect((await put(ann, 'journal', anEntry({ date: addDays(today(), 1) }))).status).toBe(200);
  });

  test('another account’s record can’t be changed or linked', async () => {
    const scan = await typedScan(ann);
    const { body: step } = await put(ann, 'steps', aStep());
    const attempts = await Promise.all([
      put(bea, 'steps', { ...step, name: 'Taken', updatedAt: now() }),
      bea.delete(`/steps/${step.id}`),
      put(bea, 'scans', { id: scan.id, productName: 'Taken', updatedAt: now() }),
      put(bea, 'checks', { stepId: step.id, date: SOME_DAY, done: true }),
      put(bea, 'steps', aStep({ scanId: scan.id })),
      put(bea, 'journal', anEntry({ scanIds: [scan.id] })),
      put(bea, 'suggestions', aSuggestion({ beforeStepId: step.id })),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual(attempts.map(() => 404));
    const { body } = await bea.post('/sync', { writes: [writeOf('scans', null, scan.id)] });
    expect(body).toMatchObject({ changes: [], refused: [{ code: 'not_found' }] });
    expect((await ann.get(`/steps/${step.id}`)).body).toEqual(step);
    expect((await ann.get(`/scans/${scan.id}`)).body).toEqual(scan);
  });

  test('deleting a scan unlinks records without moving their stamps', async () => {
    const scan = await typedScan(ann);
    const { body: step } = await put(ann, 'steps', aStep({ scanId: scan.id }));
    const { body: entry } = await put(ann, 'journal', anEntry({ scanIds: [scan.id] }));
    const { cursor } = (await ann.get('/steps')).body;
    await ann.delete(`/scans/${scan.id}`);

    const since = async (kind) => (await ann.get(`/${kind}?cursor=${cursor}`)).body.items;
    expect(await since('steps')).toEqual([{ ...step, scanId: null }]);
    const formerProducts = [scan.productName];
    expect(await since('journal')).toEqual([{ ...entry, scanIds: [], formerProducts }]);
    const late = await put(ann, 'steps', { ...step, note: 'Kept', updatedAt: now() });
    expect(late.body).toMatchObject({ note: 'Kept', scanId: null });
  });
});

describe('POST /sync', () => {
  test('a refused write blocks no other', async () => {
    await typedScan(ann);
    const writes = [
      writeOf('journal', anEntry({ severity: null })),
      writeOf('scans', null, 'not-an-id'),
      writeOf('steps', aStep()),
    ];
    const { body } = await ann.post('/sync', { writes });
    expect(body.refused.map(({ index }) => index)).toEqual([0, 1]);
    expect(body.changes.map(({ kind }) => kind)).toEqual(['steps', 'scans']);
    expect(syncResponseSchema.parse(body)).toEqual(body);
  });

  test('a page that is full of reports skips no record between them', async () => {
    for (let count = 0; count < 52; count += 1) {
      await ann.post('/scans', { id: randomUUID(), labelText: 'Ingredients: Aqua, Glycerin' });
      if (count >= 48) await put(ann, 'steps', aStep());
    }
    const { body: first } = await ann.post('/sync', {});
    const { body: second } = await ann.post('/sync', { cursor: first.cursor });
    const shapeOf = ({ changes, more }) => [
      changes.length,
      changes.filter(({ report }) => report).length,
      more,
    ];
    expect([first, second].map(shapeOf)).toEqual([
      [52, 50, true],
      [4, 2, false],
    ]);
  });

  test('a batch has a limit', async () => {
    const writes = Array(MAX_SYNC_WRITES + 1).fill(writeOf('steps', aStep()));
    expect((await ann.post('/sync', { writes })).body.message).toContain('at most 250');
  });

  test('a reader that follows its cursor misses none of many parallel commits', async () => {
    const steps = Array.from({ length: 40 }, () => aStep());
    const seen = new Set();
    let cursor = null;
    async function pull() {
      const { body } = await ann.post('/sync', { cursor });
      body.changes.forEach(({ key }) => seen.add(key));
      cursor = body.cursor;
    }

    const waiting = [...steps];
    const writers = [1, 2, 3].map(async () => {
      while (waiting.length) await put(ann, 'steps', waiting.pop());
    });
    while (waiting.length) await pull();
    await Promise.all(writers);
    await pull();
    expect(seen).toEqual(new Set(steps.map(({ id }) => id)));
  });
});

test('a report’s context is the routine and the last 30 days', async () => {
  const scan = await typedScan(ann);
  const [tooOld, oldest] = daysUpTo(SOME_DAY, 31);
  const step = aStep({ scanId: scan.id, createdOn: '2023-01-01' });
  const writes = [
    writeOf('profile', { skinType: 'oily' }),
    writeOf('steps', step),
    writeOf('steps', aStep({ createdOn: '2023-01-01', endedOn: tooOld })),
    ...[tooOld, oldest].flatMap((date) => [
      writeOf('journal', anEntry({ date })),
      writeOf('checks', { stepId: step.id, date, done: true }),
    ]),
  ];
  await ann.post('/sync', { writes });
  await put(bea, 'journal', anEntry());

  expect(await loadContext(server.services.db, ann.id, SOME_DAY)).toMatchObject({
    profile: { skinType: 'oily' },
    products: [{ id: scan.id, ingredients: scan.summary.ingredients }],
    steps: [step],
    checks: [{ date: oldest }],
    journal: [{ date: oldest }],
  });
});

describe('an account with far more steps than the app would add', () => {
  const addSteps = (steps) =>
    server.services.db.transaction((tx) =>
      applyWrites(
        tx,
        ann.id,
        steps.map((step) => saving('steps', step)),
        server.services.now(),
      ),
    );

  test('gives a report 200 of them, and the current ones first', async () => {
    const current = aStep();
    await addSteps([current, ...Array.from({ length: 210 }, () => aStep({ endedOn: SOME_DAY }))]);
    const { steps } = await loadContext(server.services.db, ann.id, SOME_DAY);
    expect(steps).toHaveLength(200);
    expect(steps[0]).toMatchObject(current);
  });

  test('takes no new one past 5,000, and can still edit, delete and write other kinds', async () => {
    const held = Array.from({ length: 4_999 }, () => aStep());
    await addSteps(held);
    const steps = [aStep(), aStep(), { ...held[0], name: 'Rinse' }];
    const writes = [...steps.map((step) => writeOf('steps', step)), writeOf('journal', anEntry())];
    const { body } = await ann.post('/sync', {
      writes: writes.map((write) => ({ ...write, updatedAt: now() })),
    });
    expect(body.refused).toMatchObject([{ index: 1, message: expect.stringContaining('no room') }]);
    expect((await ann.get(`/steps/${held[0].id}`)).body.name).toBe('Rinse');

    expect((await put(ann, 'steps', steps[1])).status).toBe(400);
    await ann.delete(`/steps/${held[1].id}`);
    expect((await put(ann, 'steps', steps[1])).status).toBe(200);
  });
});
