import { addDays, daysUpTo, utcDay } from '@dewprint/core/calendar';
import { labelTextOf, SAMPLE_LABELS } from '@dewprint/dev/samples/labels.ts';
import { RECORDS_PER_PAGE } from '@dewprint/server/domain/records/changes.ts';
import { DAY } from '@dewprint/server/global/time.ts';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, typedScan } from '../server/support/index.ts';
import { Crash, CrashingStore } from './support/CrashingStore.ts';
import { noConnection, Phone } from './support/Phone.ts';
import { anEntry, aStep, SOME_DAY } from './support/records.ts';

let server, account, phone: Phone, tablet: Phone;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  account = await server.createAccount({ pro: true });
  [phone, tablet] = [1, 2].map(() => new Phone(server, account.token));
});

async function syncBoth() {
  for (const device of [phone, tablet, phone]) await device.sync();
  server.advanceClock(5);
}

async function sharedEntry(fields = {}) {
  const entry = anEntry(fields);
  phone.store.save('journal', entry);
  await syncBoth();
  return entry;
}

describe('two devices', () => {
  test('a write made offline survives a restart and reaches the other', async () => {
    phone.network = noConnection;
    phone.store.save('journal', anEntry({ note: 'On the train' }));
    await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });
    phone.restart();
    expect(phone.status.unsent).toBe(1);

    phone.network = phone.deliver;
    await syncBoth();
    expect(phone.status).toMatchObject({ unsent: 0, failure: null });
    expect(tablet.store.list('journal')).toMatchObject([{ note: 'On the train' }]);
  });

  test('a sync with no change is one request, and writes nothing', async () => {
    await sharedEntry();
    const before = [phone.requests + 1, phone.storage.writes];
    await phone.sync();
    expect([phone.requests, phone.storage.writes]).toEqual(before);
  });

  test('a slow clock can still edit what it has seen', async () => {
    const entry = await sharedEntry();
    tablet.clockError = -DAY;
    tablet.store.save('journal', { ...entry, note: 'Edited' });
    await syncBoth();
    expect(phone.store.get('journal', entry.id).note).toBe('Edited');
  });

  test('a fast clock’s write, sent again, does not undo a later edit', async () => {
    const entry = await sharedEntry();
    phone.clockError = DAY;
    phone.store.save('journal', { ...entry, note: 'First' });
    await phone.syncAndLoseReply();
    await tablet.sync();
    tablet.store.save('journal', { ...entry, note: 'Second' });
    await tablet.sync();
    phone.restart();
    await syncBoth();
    expect(phone.store.get('journal', entry.id).note).toBe('Second');
  });

  test('an edit of an entry deleted elsewhere stays in view until it is discarded', async () => {
    const entry = await sharedEntry();
    phone.store.remove('journal', entry.id);
    server.advanceClock(5);
    tablet.store.save('journal', { ...entry, note: 'Typed later' });
    tablet.store.save('steps', aStep());
    await syncBoth();
    tablet.restart();

    expect(phone.store.list('journal')).toEqual([]);
    expect(phone.store.list('steps')).toHaveLength(1);
    const refused = [{ refusal: 'That was deleted on another device' }];
    expect(tablet.status).toMatchObject({ unsent: 0, refused });
    expect(tablet.store.get('journal', entry.id).note).toBe('Typed later');
    tablet.store.discardRefused('journal', entry.id);
    expect(tablet.contents()).toEqual(phone.contents());
  });

  test('a refused write can be tried again', async () => {
    const date = addDays(utcDay(server.services.now()), 3);
    const entry = await sharedEntry({ date });
    expect(phone.status.refused).toMatchObject([{ refusal: 'That date is in the future' }]);
    server.advanceClock(3 * DAY);
    phone.store.retryRefused('journal', entry.id);
    await syncBoth();
    expect(tablet.store.list('journal')).toMatchObject([entry]);
  });

  test('a long history goes up in batches and comes down in pages', async () => {
    const step = aStep();
    await typedScan(account);
    for (const date of daysUpTo(SOME_DAY, RECORDS_PER_PAGE + 1)) {
      phone.store.save('checks', { stepId: step.id, date, done: true });
    }
    await phone.sync();
    expect(phone.requests).toBe(9);
    await typedScan(account);

    tablet.network = (request) => (request.cursor ? noConnection() : tablet.deliver(request));
    await expect(tablet.sync()).rejects.toThrow();
    expect(tablet.status.hasSynced).toBe(false);
    tablet.network = tablet.deliver;
    await syncBoth();
    expect([tablet.requests, tablet.status.hasSynced]).toEqual([3, true]);
    expect(tablet.contents()).toEqual(phone.contents());
  });
});

describe('scans', () => {
  let scan;
  beforeEach(async () => {
    scan = await typedScan(account);
    await syncBoth();
  });
  const rebuild = async (change = {}) =>
    (await account.post(`/scans/${scan.id}/rebuild`, change)).body;

  test('a report is kept whole, its text once, and read only when asked for', async () => {
    const again = await typedScan(account);
    await phone.sync();
    phone.storage.keysRead.length = 0;
    phone.restart();
    expect(phone.store.list('scans')).toHaveLength(2);
    const tablesRead = new Set(phone.storage.keysRead.map((key) => key.split('/')[0]));
    expect([...tablesRead]).toEqual(['format', 'sync', 'scans']);

    expect(phone.store.readReport(again.id)).toEqual(again.report);
    expect(phone.storage.text.split(scan.report.ingredients[0].whyItMatters)).toHaveLength(2);
  });

  test('a rename made offline and a rebuild on the server both hold', async () => {
    phone.store.save('scans', { id: scan.id, productName: 'Blue bottle' });
    phone.store.receiveScan(await rebuild({ category: 'treatment' }));
    const both = { productName: 'Blue bottle', category: 'treatment' };
    expect(phone.store.get('scans', scan.id)).toMatchObject(both);
    await syncBoth();
    expect(tablet.store.get('scans', scan.id)).toMatchObject(both);
    expect(await rebuild()).toMatchObject(both);
  });

  test('shelving a scan does not undo a name that this phone has not seen', async () => {
    phone.store.save('scans', { ...scan, productName: 'Blue bottle' });
    server.advanceClock(5);
    tablet.store.save('scans', { ...scan, shelf: 'using' });
    tablet.store.save('scans', { id: scan.id, note: 'Light' });
    await syncBoth();
    const all = { productName: 'Blue bottle', shelf: 'using', note: 'Light' };
    expect(phone.store.get('scans', scan.id)).toMatchObject(all);
  });

  test('a late reply neither outdates a scan nor brings it back', async () => {
    const { report } = await rebuild({ container: 'jar' });
    await syncBoth();
    phone.store.receiveScan(scan);
    expect(phone.store.readReport(scan.id)).toEqual(report);

    tablet.store.remove('scans', scan.id);
    await syncBoth();
    phone.store.receiveScan(scan);
    expect(phone.store.list('scans')).toEqual([]);
  });

  test('deleting one offline unlinks at once, and links made elsewhere keep its name', async () => {
    phone.store.save('steps', aStep({ scanId: scan.id }));
    await sharedEntry({ scanIds: [scan.id] });
    const unlinked = { scanIds: [], formerProducts: [scan.productName] };

    phone.store.remove('scans', scan.id);
    expect(phone.store.readReport(scan.id)).toBeUndefined();
    expect(phone.store.list('steps')).toMatchObject([{ name: 'Cleanse', scanId: null }]);
    expect(phone.store.list('journal')).toMatchObject([unlinked]);

    tablet.store.save('journal', anEntry({ scanIds: [scan.id] }));
    await syncBoth();
    expect(tablet.store.list('journal')).toMatchObject([unlinked, unlinked]);
    expect(tablet.contents()).toEqual(phone.contents());
    expect(tablet.storage.text).not.toContain(scan.report.verdict);
  });
});

test('the routine and the journal on the phone feed the next report', async () => {
  const labelOf = (key: string) => labelTextOf(SAMPLE_LABELS.find((label) => label.key === key));
  async function scoreOf(product: string, subScore: string) {
    const { report } = await typedScan(account, labelOf(product));
    return report.subScores.find(({ key }) => key === subScore).score;
  }
  phone.store.save('steps', aStep());
  await phone.sync();
  const fit = await scoreOf('retinolSerum', 'routineFit');
  const gentleness = await scoreOf('retinolSerum', 'irritation');

  const peel = await typedScan(account, labelOf('acidPeel'));
  phone.store.save('steps', aStep({ slot: 'evening', scanId: peel.id }));
  await phone.sync();
  expect(await scoreOf('retinolSerum', 'routineFit')).toBeLessThan(fit);

  for (const date of daysUpTo(utcDay(server.services.now()), 3)) {
    phone.store.save('journal', anEntry({ kind: 'drySpell', date, note: 'Stinging and peeling' }));
  }
  await phone.sync();
  expect(await scoreOf('retinolSerum', 'irritation')).toBeLessThan(gentleness);
});

test('a crash between any two key writes of a sync loses nothing', async () => {
  const doomed = await typedScan(account, 'Ingredients: Aqua, Squalane, Tocopherol');
  await sharedEntry({ scanIds: [doomed.id] });
  await typedScan(account, 'Ingredients: Aqua, Glycerin, Panthenol');
  phone.store.save('steps', aStep());
  phone.store.remove('scans', doomed.id);
  const before = new Map(phone.storage.values);
  phone.storage.writes = 0;
  await phone.sync();

  for (let allowed = 0; allowed < phone.storage.writes; allowed += 1) {
    tablet.storage = new CrashingStore(new Map(before));
    tablet.restart();
    tablet.storage.writesBeforeCrash = allowed;
    await expect(tablet.sync()).rejects.toThrow(Crash);
    tablet.restart();
    expect(tablet.store.list('steps')).toHaveLength(1);
    for (const { id } of tablet.store.list('scans')) {
      expect(tablet.store.readReport(id)).toEqual(phone.store.readReport(id));
    }
    await tablet.sync();
    expect(tablet.contents()).toEqual(phone.contents());
  }
});

describe('after the server is restored from a backup', () => {
  const TABLES = ['records', 'revision_marks', 'scans'];

  async function backUp() {
    const id = [account.id];
    const [{ revision }] = await server.query('select revision from users where id = $1', id);
    const dump = (table) => `select json_agg(t)::text as rows from ${table} t where user_id = $1`;
    const dumps = await Promise.all(TABLES.map((table) => server.query(dump(table), id)));
    return async function restore() {
      await server.query('update users set revision = $2 where id = $1', [...id, revision]);
      for (const [index, table] of TABLES.entries()) {
        await server.query(`delete from ${table} where user_id = $1`, id);
        const load = `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`;
        await server.query(load, [dumps[index][0].rows]);
      }
    };
  }

  test.each([0, 30])('phones give back what it lost, %i revisions later', async (count) => {
    const deleted = await sharedEntry();
    const scan = await typedScan(account);
    await syncBoth();
    const restore = await backUp();
    const lostScan = await typedScan(account);
    await phone.sync();
    phone.store.remove('journal', deleted.id);
    phone.store.save('journal', anEntry({ note: 'After the backup', scanIds: [lostScan.id] }));
    phone.store.save('scans', { id: scan.id, productName: 'Blue bottle' });
    await phone.sync();

    await restore();
    for (let added = 0; added < count; added += 1) tablet.store.save('steps', aStep());
    await tablet.sync();
    await syncBoth();

    expect(phone.store.list('steps')).toHaveLength(count);
    expect(tablet.store.list('journal')).toMatchObject([
      { note: 'After the backup', formerProducts: [lostScan.productName] },
    ]);
    expect(tablet.store.list('scans')).toMatchObject([{ productName: 'Blue bottle' }]);
    expect(phone.contents()).toEqual(tablet.contents());
  });
});
