import { randomUUID } from 'node:crypto';
import { NewerFormatError, upgradeFormat } from '@dewprint/app/store/records/format.ts';
import { RecordStore } from '@dewprint/app/store/records/RecordStore.ts';
import { startSyncLoop } from '@dewprint/app/store/records/syncLoop.ts';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Crash, CrashingStore } from './support/CrashingStore.ts';
import { anEntry, aStep, SOME_DAY } from './support/records.ts';

const NO_CHANGE = { changes: [], refused: [], cursor: '0.0.', more: false, restarted: false };

let storage: CrashingStore, store: RecordStore, sync;
const open = () => new RecordStore({ storage, sync, now: () => new Date(), newId: randomUUID });
const tick = () => store.save('checks', { stepId: randomUUID(), date: SOME_DAY, done: true });

beforeEach(() => {
  storage = new CrashingStore();
  sync = vi.fn().mockResolvedValue(NO_CHANGE);
  store = open();
});

describe('the store', () => {
  test('a tick writes one key, and leaves other kinds and records the same objects', () => {
    store.save('steps', aStep());
    tick();
    const [steps, [check], { writes }] = [store.list('steps'), store.list('checks'), storage];
    tick();
    expect(storage.writes).toBe(writes + 1);
    expect(store.list('steps')).toBe(steps);
    expect(store.list('checks')).toHaveLength(2);
    expect(store.list('checks')).toContain(check);
  });

  test('a failed save changes nothing', () => {
    expect(() => store.save('journal', anEntry({ kind: 'goodDay' }))).toThrow('no severity');
    storage.writesBeforeCrash = 0;
    expect(() => store.save('journal', anEntry())).toThrow(Crash);
    expect([store.list('journal'), store.status.getState().unsent]).toEqual([[], 0]);
  });

  test('local values are kept apart from records', () => {
    tick();
    store.local.set('draft', 'Half a note');
    expect(open().local.getAllKeys()).toEqual(['draft']);
  });

  test('a store from a newer version is left untouched', () => {
    tick();
    storage.set('format', '99');
    const before = storage.text;
    expect(open).toThrow(NewerFormatError);
    expect(storage.text).toBe(before);
  });

  test('migrations run once each, and resume after a crash', () => {
    const first = vi.fn();
    const second = vi.fn().mockImplementationOnce(() => {
      throw new Crash();
    });
    expect(() => upgradeFormat(storage, [first, second])).toThrow(Crash);
    upgradeFormat(storage, [first, second]);
    upgradeFormat(storage, [first, second]);
    expect([first, second].map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
    expect(storage.getString('format')).toBe('3');
  });

  test('callers during a sync share one more, which starts after it', async () => {
    await Promise.all([store.syncNow(), store.syncNow(), store.syncNow()]);
    expect(sync).toHaveBeenCalledTimes(2);
  });
});

describe('the sync loop', () => {
  let loop;
  async function requestsIn(ms: number) {
    sync.mockClear();
    await vi.advanceTimersByTimeAsync(ms);
    return sync.mock.calls.length;
  }

  beforeEach(async () => {
    vi.useFakeTimers();
    loop = startSyncLoop(store);
    await vi.advanceTimersByTimeAsync(0);
  });
  afterEach(() => {
    loop.stop();
    vi.useRealTimers();
  });

  test('sends a run of ticks together, and then looks in once a minute', async () => {
    tick();
    tick();
    expect(await requestsIn(1_000)).toBe(1);
    expect(sync.mock.lastCall[0].writes).toHaveLength(2);
    expect(await requestsIn(180_000)).toBe(3);
  });

  test('pulls often while a scan is in progress', async () => {
    store.receiveScan({ id: randomUUID(), status: 'processing', revision: 1, report: null });
    expect(await requestsIn(6_000)).toBe(4);
  });

  test('backs off to a ceiling whatever is written meanwhile, and a wake starts afresh', async () => {
    sync.mockRejectedValue(new Error('No connection'));
    tick();
    expect(await requestsIn(2_500)).toBe(2);
    expect(await requestsIn(600_000)).toBeLessThan(16);
    expect(await requestsIn(120_000)).toBeGreaterThan(0);
    await vi.advanceTimersToNextTimerAsync();
    tick();
    expect(await requestsIn(59_000)).toBe(0);

    loop.wake();
    expect(await requestsIn(2_000)).toBe(1);
  });

  test('once stopped it sends nothing, and a late reply writes nothing', async () => {
    tick();
    loop.wake();
    loop.wake();
    loop.stop();
    const { writes } = storage;
    expect(await requestsIn(600_000)).toBe(0);
    expect(storage.writes).toBe(writes);
  });
});
