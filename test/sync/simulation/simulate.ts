import assert from 'node:assert/strict';
import type { SyncRequest } from '@dewprint/core/sync';
import { startSession } from '@dewprint/server/domain/account/sessions.ts';
import { digest } from '@dewprint/server/global/hash.ts';
import { DAY, MINUTE } from '@dewprint/server/global/time.ts';
import { startTestServer, typedScan, type TestServer } from '../../server/support/index.ts';
import { Crash } from '../support/CrashingStore.ts';
import { noConnection, Phone } from '../support/Phone.ts';
import { createDice } from '../../dice.ts';
import { chooseEdit } from './edits.ts';
import { Referee } from './Referee.ts';

const EVENTS_IN_A_RUN = 90;
const CLOCK_ERRORS = [0, 0, 200, -200, 10 * MINUTE, -10 * MINUTE, 400 * DAY, -400 * DAY];
const PAUSES = [10, 100, MINUTE, 20 * MINUTE];

type Tally = Record<string, number>;

async function simulateRun(server: TestServer, clock: { now: number }, seed: number, tally: Tally) {
  const dice = createDice(seed);
  const referee = new Referee();
  const account = await server.createAccount({ pro: true });
  const scans = [await typedScan(account), await typedScan(account)];
  const signIn = () => startSession(server.services, server.services.db, account);
  const phones = (await Promise.all([1, 2, 3].map(signIn))).map(
    (token) => new Phone(server, token),
  );
  const delayed: (() => Promise<unknown>)[] = [];
  const pause = () => (clock.now += dice.pick(PAUSES));
  let edits = 0;

  async function deliver(phone: Phone, request: SyncRequest) {
    pause();
    const response = await phone.deliver(request);
    request.writes.forEach((write) => referee.noteArrived(write, clock.now));
    return response;
  }

  function edit(phone: Phone) {
    const chosen = chooseEdit(phone.store, dice, `Edit ${(edits += 1)}`);
    if (!chosen) return;
    const { kind, key, record } = chosen;
    if (record) phone.store.save(kind, record);
    else phone.store.remove(kind, key);
    const shown = phone.store.get(kind, key) ?? null;
    assert.deepEqual(shown, record && { ...shown, ...record, updatedAt: shown.updatedAt });
    referee.noteMade(phones.indexOf(phone), phone.store.queuedWrite(kind, key));
  }

  /** Syncs, with the first request handed to `fate` in place of being delivered. */
  function sync(phone: Phone, fate = (send: () => Promise<unknown>) => send()) {
    phone.network = (request) => {
      phone.network = (next) => deliver(phone, next);
      return fate(() => deliver(phone, request));
    };
    return phone.sync();
  }

  const events: Record<string, (phone: Phone) => unknown> = {
    edits: edit,
    syncs: (phone) => sync(phone),
    'edits during a sync': (phone) => sync(phone, (send) => send().finally(() => edit(phone))),
    'lost replies': (phone) => sync(phone, (send) => send().then(noConnection)),
    'repeated requests': (phone) =>
      sync(phone, (send) => {
        delayed.push(send);
        return send();
      }),
    'delayed requests': (phone) =>
      sync(phone, (send) => {
        delayed.push(send);
        return noConnection();
      }),
    restarts: (phone) => {
      const before = phone.contents();
      phone.restart();
      assert.deepEqual(phone.contents(), before);
    },
    'crashes during a sync': (phone) => {
      phone.storage.writesBeforeCrash = dice.between(0, 6);
      return sync(phone).finally(() => phone.restart());
    },
    'clock changes': (phone) => (phone.clockError = dice.pick(CLOCK_ERRORS)),
    'expired sign-ins': async (phone) => {
      const expire = `update sessions set expires_at = '2000-01-01' where token_hash = $1`;
      await server.query(expire, [digest(phone.token)]);
      await assert.rejects(sync(phone), { code: 'signed_out' });
      phone.token = await signIn();
      phone.restart();
    },
    'rebuilt reports': async (phone) => {
      const container = dice.pick(['jar', 'pump']);
      const reply = await account.post(`/scans/${dice.pick(scans).id}/rebuild`, { container });
      if (reply.status === 200) delayed.push(async () => phone.store.receiveScan(reply.body));
    },
  };
  const names = [...Object.keys(events), ...Array(11).fill('edits'), 'syncs'];

  for (const phone of phones) events['clock changes'](phone);
  for (let count = 0; count < EVENTS_IN_A_RUN; count += 1) {
    const name = dice.pick(names);
    tally[name] = (tally[name] ?? 0) + 1;
    pause();
    try {
      await events[name](dice.pick(phones));
    } catch (error) {
      if (!(error instanceof Crash || error.code === 'offline')) throw error;
    }
    if (dice.oneIn(10)) await delayed.shift()?.();
  }

  for (const phone of phones) await sync(phone);
  for (const arrive of delayed) await arrive();
  for (const phone of phones) await sync(phone);

  referee.checkRefusals(phones.flatMap(({ status }) => status.refused));
  const newPhone = new Phone(server, account.token);
  await newPhone.sync();
  referee.checkContents(newPhone.contents());
  for (const phone of phones) {
    phone.status.refused.forEach(({ kind, key }) => phone.store.discardRefused(kind, key));
    assert.equal(phone.status.unsent, 0);
    assert.deepEqual(phone.contents(), newPhone.contents());
  }
}

/** Runs three phones against a real server once for each seed, and counts what befell them. */
export async function simulate(seeds: number[]): Promise<Tally> {
  const clock = { now: Date.now() };
  const server = await startTestServer({ services: { now: () => new Date(clock.now) } });
  const tally = {};
  try {
    for (const seed of seeds) {
      await simulateRun(server, clock, seed, tally).catch((cause) => {
        throw new Error(`The run with seed ${seed} failed`, { cause });
      });
    }
    return tally;
  } finally {
    await server.stop();
  }
}
