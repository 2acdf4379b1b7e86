import { DAY, HOUR, MINUTE } from '@dewprint/server/global/time.ts';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { testReceipt } from '../fake/billing.ts';
import { APPLE_APP_ID, appleTransaction, createAppStore } from './support/appStore.ts';
import { startTestServer, type TestAccount, type TestServer } from './support/index.ts';
import { withTemporaryFile } from './support/temporaryFile.ts';

const appStore = await createAppStore();
const impostor = await createAppStore();
let server: TestServer;

const startTrusting = ({ root }) =>
  withTemporaryFile(root, (APPLE_ROOT_CERT_FILE) =>
    startTestServer({ settings: { APPLE_ROOT_CERT_FILE, APPLE_APP_ID: String(APPLE_APP_ID) } }),
  );

beforeAll(async () => void (server = await startTrusting(appStore)));
afterAll(() => server.stop());

const now = () => server.services.now().getTime();
const stamp = (time: number) => new Date(time).toISOString();
const me = async (user: TestAccount) => (await user.get('/me')).body;

const send = async (user: TestAccount, receipt: string, store = 'apple') =>
  (await user.post('/subscription/verify', { store, receipt })).body.code ?? 'credited';
const claim = async (user: TestAccount, transaction) =>
  send(user, await appStore.sign(transaction));
const post = async (body) => (await server.post('/subscription/notifications/apple', body)).status;
const notify = async (...parts) =>
  expect(await post(await appStore.notification(...parts))).toBe(204);

/** A new account, and its purchase of an hour ago, which the server has not seen. */
async function buyer(fields = {}) {
  const user = await server.createAccount();
  return [user, appleTransaction(now() - HOUR, { appAccountToken: user.id, ...fields })] as const;
}

const renewalOf = ({ expiresDate, originalTransactionId, appAccountToken }) =>
  appleTransaction(expiresDate, { originalTransactionId, appAccountToken });
const refundOf = (transaction, at = now() - MINUTE) => ({
  ...transaction,
  revocationDate: at,
  signedDate: at,
});

describe('a signed transaction', () => {
  it.each(['Production', 'Sandbox'])('from %s gives Pro until it expires', async (environment) => {
    const [user, bought] = await buyer({ environment });
    expect((await user.post('/coach', {})).status).toBe(402);
    expect([await claim(user, bought), await claim(user, bought)]).toEqual([
      'credited',
      'credited',
    ]);

    const proUntil = stamp(bought.expiresDate);
    const subscription = { store: 'apple', status: 'active', currentPeriodEnd: proUntil };
    expect(await me(user)).toMatchObject({ plan: 'pro', proUntil, subscription });
    expect((await user.post('/coach', {})).status).toBe(200);
    expect(
      await server.query('select is_test from subscriptions where user_id = $1', [user.id]),
    ).toEqual([{ is_test: environment === 'Sandbox' }]);

    server.advanceClock(30 * DAY);
    expect(await claim(user, bought)).toBe('ended_receipt');
    expect(await me(user)).toMatchObject({ plan: 'free', subscription: { status: 'expired' } });
  });

  const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  const changed = (fields) => (bought) => appStore.sign({ ...bought, ...fields });
  const forgeries = {
    'under another root': impostor.sign,
    'with a lengthened period': async (bought) =>
      (await appStore.sign(bought)).replace(/\..*\./, `.${encode(renewalOf(bought))}.`),
    'without its signature': async (bought) => (await appStore.sign(bought)).replace(/[^.]*$/, ''),
    'that names no algorithm': (bought) => `${encode({ alg: 'none' })}.${encode(bought)}.`,
    'for another app': changed({ bundleId: 'app.other' }),
    'for another product': changed({ productId: 'app.dewprint.stickers' }),
    'from Xcode': changed({ environment: 'Xcode' }),
    'from local testing': changed({ environment: 'LocalTesting' }),
    'that never expires': changed({ expiresDate: undefined }),
    'older than its certificates': changed({ signedDate: 1 }),
    'from the test store': ({ appAccountToken }) => testReceipt(appAccountToken),
  };

  it.each(Object.entries(forgeries))('%s is refused', async (_name, forge) => {
    const [user, bought] = await buyer();
    expect(await send(user, await forge(bought))).toBe('invalid_receipt');
    expect(await me(user)).toMatchObject({ proUntil: null, subscription: null });
  });

  it("is refused from a certificate that is Apple's but not the App Store's", async () => {
    const developer = await createAppStore({ leafExtensions: [] });
    const trusting = await startTrusting(developer);
    const receipt = await developer.sign(appleTransaction(Date.now()));
    const answer = await send(await trusting.createAccount(), receipt).finally(trusting.stop);
    expect(answer).toBe('invalid_receipt');
  });

  it('is refused, like every receipt, by a server without credentials', async () => {
    const bare = await startTestServer();
    const user = await bare.createAccount();
    const answers = await Promise.all([
      claim(user, appleTransaction(Date.now())),
      send(user, testReceipt(user.id)),
      send(user, 'a-purchase-token', 'google'),
    ]).finally(bare.stop);
    expect(answers).toEqual(Array(3).fill('invalid_receipt'));
  });

  it('that has expired leaves the plan as it was', async () => {
    const user = await server.createAccount({ pro: true });
    const before = await me(user);
    expect(await claim(user, appleTransaction(now() - 31 * DAY))).toBe('ended_receipt');
    expect(await me(user)).toEqual(before);
  });
});

describe('one purchase', () => {
  it('goes to the account that it names, whoever sends it', async () => {
    const [owner, bought] = await buyer();
    const other = await server.createAccount();
    expect(await claim(other, bought)).toBe('receipt_in_use');
    expect([(await me(owner)).plan, (await me(other)).plan]).toEqual(['pro', 'free']);
  });

  it('that names no account serves one of those that claim it at once', async () => {
    const users = await Promise.all(Array.from({ length: 8 }, () => server.createAccount()));
    const receipt = await appStore.sign(appleTransaction(now()));
    const answers = await Promise.all(users.map((user) => send(user, receipt)));
    expect(answers.toSorted()).toEqual(['credited', ...Array(7).fill('receipt_in_use')]);
    const plans = await Promise.all(users.map(async (user) => (await me(user)).plan));
    expect(plans).toEqual(answers.map((answer) => (answer === 'credited' ? 'pro' : 'free')));
  });

  it('can be restored, once, after its account is deleted, and renews there', async () => {
    const [deleted, bought] = await buyer();
    await claim(deleted, bought);
    await deleted.delete('/account');
    const fresh = await server.createAccount({ email: deleted.email });
    expect(await claim(fresh, bought)).toBe('credited');
    expect(await claim(await server.createAccount(), bought)).toBe('receipt_in_use');
    await notify(renewalOf(bought));
    expect((await me(fresh)).proUntil).toBe(stamp(renewalOf(bought).expiresDate));
  });

  it('moves to the account that subscribes again, and an old receipt cannot take it back', async () => {
    const [first, bought] = await buyer();
    await claim(first, bought);
    server.advanceClock(31 * DAY);
    const [second, again] = await buyer({ originalTransactionId: bought.originalTransactionId });
    expect(await claim(second, again)).toBe('credited');
    expect(await claim(first, bought)).toBe('receipt_in_use');
    expect([(await me(first)).plan, (await me(second)).plan]).toEqual(['free', 'pro']);
  });
});

describe('a notification', () => {
  it('credits a purchase that the phone never sent, and follows its cancellation', async () => {
    const [user, bought] = await buyer();
    await notify(bought);
    await claim(user, { ...bought, signedDate: now() });
    await notify({ ...bought, signedDate: now() - MINUTE }, { autoRenewStatus: 0 });
    expect(await me(user)).toMatchObject({
      plan: 'pro',
      proUntil: stamp(bought.expiresDate),
      subscription: { status: 'cancelled' },
    });
  });

  it('keeps Pro through a grace period', async () => {
    const [user, bought] = await buyer();
    await claim(user, bought);
    server.advanceClock(30 * DAY);
    const grace = { isInBillingRetryPeriod: true, gracePeriodExpiresDate: now() + 16 * DAY };
    await notify({ ...bought, signedDate: now() - MINUTE }, grace);
    expect(await claim(user, { ...bought, signedDate: now() })).toBe('credited');
    expect((await me(user)).proUntil).toBe(stamp(grace.gracePeriodExpiresDate));
  });

  it('of a refund ends Pro, which only a later word from Apple brings back', async () => {
    const [user, bought] = await buyer();
    await claim(user, bought);
    await notify(refundOf(bought));
    expect(await claim(user, bought)).toBe('ended_receipt');
    await notify(bought);
    expect(await me(user)).toMatchObject({ plan: 'free', subscription: { status: 'expired' } });

    await notify({ ...bought, signedDate: now() });
    expect(await claim(user, bought)).toBe('credited');
  });

  it('of a refund holds against a new account, until the refunded month ends', async () => {
    const [user, bought] = await buyer();
    await claim(user, bought);
    await notify(refundOf(bought));
    await server.query('delete from users where id = $1', [user.id]);
    expect(await claim(await server.createAccount(), bought)).toBe('ended_receipt');

    server.advanceClock(30 * DAY);
    await server.sweep();
    expect(await server.query('select * from refunds')).toEqual([]);
  });

  it('gives the same plan in any order, with repeats', async () => {
    const orders = fc.shuffledSubarray([0, 1, 2, 3, 4, 0, 2], { minLength: 7 });
    const property = fc.asyncProperty(orders, async (order) => {
      const user = await server.createAccount();
      const first = appleTransaction(now() - 40 * DAY, { appAccountToken: user.id });
      const second = renewalOf(first);
      const events = [
        () => notify(first),
        () => notify(second),
        () => notify(refundOf(first, now() - 2 * DAY)),
        () => notify({ ...second, signedDate: now() - DAY }, { autoRenewStatus: 0 }),
        () => claim(user, { ...second, signedDate: now() }),
      ];
      for (const index of order) await events[index]();
      expect(await me(user)).toMatchObject({
        proUntil: stamp(second.expiresDate),
        subscription: { status: 'cancelled' },
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });

  it('is refused when forged or for another app, and taken when it is only a test', async () => {
    const [user, bought] = await buyer();
    const withData = async (data) => post(await appStore.notification(bought, {}, data));
    expect(await post(await impostor.notification(bought))).toBe(400);
    expect(await withData({ signedTransactionInfo: await impostor.sign(bought) })).toBe(400);
    expect(await withData({ appAppleId: 1 })).toBe(400);
    expect(await withData({ signedTransactionInfo: undefined })).toBe(204);
    expect((await me(user)).plan).toBe('free');
  });
});
