import { accountExportSchema } from '@dewprint/server/api/account/exportAccount.ts';
import { keyedHash } from '@dewprint/server/global/hash.ts';
import { DAY, MINUTE } from '@dewprint/server/global/time.ts';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { testStores } from '../fake/stores.ts';
import { createFullAccount, type FullAccount } from './support/fullAccount.ts';
import {
  blankPhoto,
  createClient,
  createScriptedReader,
  startTestServer,
  uploadScan,
  type TestServer,
} from './support/index.ts';

const password = 'correct horse';
const labelReader = createScriptedReader();
let server: TestServer;

beforeAll(async () => {
  const settings = { LOG_LEVEL: 'silent' };
  server = await startTestServer({
    worker: true,
    services: { labelReader, stores: testStores },
    settings,
  });
});
afterAll(() => server.stop());

const signIn = (email: string, typed = password) =>
  server.post('/auth/signin', { email, password: typed });
const otherDevice = async (email: string) =>
  createClient(server.url, (await signIn(email)).body.token);

describe('the password', () => {
  it('changes only with the current one, and signs out every other device', async () => {
    const phone = await server.createAccount({ password });
    const tablet = await otherDevice(phone.email);
    const change = (currentPassword?: string) =>
      phone.put('/account/password', { currentPassword, password: 'a new password' });
    expect((await change()).status).toBe(403);
    expect((await change('a guess')).status).toBe(403);
    expect((await change(password)).status).toBe(204);

    expect((await phone.get('/me')).status).toBe(200);
    expect((await tablet.get('/me')).status).toBe(401);
    expect((await signIn(phone.email)).status).toBe(401);
    expect((await signIn(phone.email, 'a new password')).status).toBe(200);
  });

  it('can be set by someone who has only used codes', async () => {
    const user = await server.createAccount();
    await user.put('/account/password', { password });
    expect((await signIn(user.email)).status).toBe(200);
  });
});

it('exports every kind of record, and no hash', async () => {
  const user = await createFullAccount(server, password);
  const { body } = await user.get('/account/export');
  const { exportedAt, user: me, profile, photos, ...lists } = accountExportSchema.parse(body);
  expect(profile.avoidances).toEqual([user.secret]);
  for (const list of Object.values(lists)) expect(list).toHaveLength(1);
  expect(lists.scans[0].report.subScores).toHaveLength(7);
  const statuses = await Promise.all(photos.map(async (path) => (await user.get(path)).status));
  expect(statuses).toEqual([200, 200]);
  expect(JSON.stringify(body)).not.toContain('argon2');
});

describe('deleting an account', () => {
  /** Every table, the job queue's included, and the image store, where a trace of it is found. */
  async function placesHolding({ id, email, secret, ids, params }: FullAccount) {
    const hashes = [id, email].map((value) => keyedHash(server.services.settings, value));
    const traces = [id, email, secret, params.photoId, ...Object.values(ids), ...hashes].join('|');
    const tables = await server.query(`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`);
    const places = (await server.imageKeys()).join().includes(id) ? ['images'] : [];
    for (const { name } of tables) {
      const rows = await server.query(`select from ${name} as t where t::text ~ $1`, [traces]);
      if (rows.length) places.push(name);
    }
    return places;
  }

  async function letTimePass(span: number) {
    await server.idle();
    server.advanceClock(span);
    await server.sweep();
    await server.idle();
  }

  it('locks it at once and leaves only the marker, even with scans in flight', async () => {
    const user = await createFullAccount(server, password);
    const neighbour = await createFullAccount(server);
    const neighboursPlaces = await placesHolding(neighbour);
    const tablet = await otherDevice(user.email);
    await server.post('/auth/signin', { email: user.email });
    await signIn(user.email, 'a typing slip');
    const held = labelReader.holdNext();
    await uploadScan(user, [await blankPhoto()]);
    await uploadScan(user, [await blankPhoto()]);
    const reading = await held;
    expect(await placesHolding(user)).toEqual(
      expect.arrayContaining([
        'images',
        'public.records',
        'public.mailed_codes',
        'public.rate_limits',
        'public.subscriptions',
      ]),
    );

    expect((await user.delete('/account')).status).toBe(204);
    expect((await tablet.get('/me')).status).toBe(401);
    reading.finish();
    await server.idle();
    expect(await placesHolding(user)).toEqual(['public.deletion_markers']);
    expect(await placesHolding(neighbour)).toEqual(neighboursPlaces);
  });

  it('erases a photo that reaches the store after the account has gone', async () => {
    const user = await createFullAccount(server);
    const { images } = server.services;
    vi.spyOn(images, 'put').mockImplementationOnce(async (key, jpeg) => {
      await user.delete('/account');
      await server.idle();
      await images.put(key, jpeg);
    });
    expect((await uploadScan(user, [await blankPhoto()])).status).toBe(401);
    await server.sweep();
    expect(await placesHolding(user)).toEqual(['public.deletion_markers']);
  });

  it('starts over when its erasure is interrupted, and lets the address sign up meanwhile', async () => {
    const user = await createFullAccount(server, password);
    const { email } = user;
    vi.spyOn(server.services.images, 'eraseFolder').mockRejectedValueOnce(new Error('Cut off'));
    await user.delete('/account');
    await server.idle();
    expect(await placesHolding(user)).toContain('images');

    await server.post('/auth/signup', { email });
    await server.post('/auth/verify', { email, password, code: server.mailbox.codeFor(email) });
    await letTimePass(MINUTE);
    expect(await placesHolding({ ...user, email: user.id })).toEqual([]);
    const { body } = await (await otherDevice(email)).get('/account/export');
    expect(body).toMatchObject({ user: { plan: 'free' }, profile: null, scans: [] });
  });

  it('is told to its own tokens, and not to those of a later account that is signed out or lost', async () => {
    const first = await server.createAccount();
    await first.delete('/account');
    await letTimePass(MINUTE);
    const later = await server.createAccount({ email: first.email });
    const refusalOf = async ({ get }) => (await get('/me')).body.code;
    await later.post('/auth/signout');
    expect(await refusalOf(first)).toBe('account_deleted');
    expect(await refusalOf(later)).toBe('signed_out');

    // As after restoring a backup from before the later account.
    await server.query('delete from users where id = $1', [later.id]);
    expect(await refusalOf(later)).toBe('signed_out');
    await letTimePass(29 * DAY);
    expect(await refusalOf(first)).toBe('signed_out');
  });

  it('tells only the right password that it is gone, for under 30 days', async () => {
    const user = await createFullAccount(server, password);
    await user.delete('/account');
    await letTimePass(28 * DAY);
    expect(await signIn(user.email)).toMatchObject({
      status: 404,
      body: { message: 'Account not found' },
    });
    expect((await signIn(user.email, 'a guess')).status).toBe(401);
    await letTimePass(DAY);
    expect(await placesHolding(user)).toEqual([]);
    expect((await signIn(user.email)).status).toBe(401);
  });
});
