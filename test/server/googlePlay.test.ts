import { randomUUID } from 'node:crypto';
import { APP_ID, PRO_PRODUCT_ID } from '@dewprint/core/billing';
import { createPlayApi } from '@dewprint/server/domain/subscription/playApi.ts';
import { DAY, HOUR, MINUTE } from '@dewprint/server/global/time.ts';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { startGooglePlay } from './support/googlePlay.ts';
import { startTestServer, type TestAccount, type TestServer } from './support/index.ts';
import { withTemporaryFile } from './support/temporaryFile.ts';

const play = await startGooglePlay();
const GOOGLE_NOTIFICATION_KEY = randomUUID();
let server: TestServer;

beforeAll(async () => {
  const settings = { GOOGLE_API_URL: play.url, GOOGLE_NOTIFICATION_KEY, LOG_LEVEL: 'silent' };
  server = await withTemporaryFile(JSON.stringify(play.key), (GOOGLE_KEY_FILE) =>
    startTestServer({ settings: { ...settings, GOOGLE_KEY_FILE } }),
  );
});
afterEach(() => server.query('delete from subscriptions'));
afterAll(() => server.stop().finally(play.stop));

const fromNow = (span: number) => new Date(server.services.now().getTime() + span).toISOString();
const me = async (user: TestAccount) => (await user.get('/me')).body;
const claim = async (user: TestAccount, receipt: string) =>
  (await user.post('/subscription/verify', { store: 'google', receipt })).body.code ?? 'credited';
const isAcknowledged = (token: string) =>
  play.purchases.get(token).acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

/** Google leaves out a field that is false. */
const standing = (state: string, expiresIn: number, productId = PRO_PRODUCT_ID) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [
    {
      productId,
      expiryTime: fromNow(expiresIn),
      autoRenewingPlan: ['CANCELED', 'EXPIRED'].includes(state) ? {} : { autoRenewEnabled: true },
    },
  ],
});

function sell(user: TestAccount | null, fields = {}) {
  const token = `${randomUUID()}.AO-J1O_x`;
  play.purchases.set(token, {
    startTime: fromNow(0),
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: user ? { obfuscatedExternalAccountId: user.id } : undefined,
    ...standing('ACTIVE', 30 * DAY),
    ...fields,
  });
  return token;
}

/** Returns the new expiry time. */
const change = (token: string, state: string, expiresIn: number) =>
  Object.assign(play.purchases.get(token), standing(state, expiresIn)).lineItems[0].expiryTime;

async function subscriber() {
  const user = await server.createAccount();
  const token = sell(user);
  expect(await claim(user, token)).toBe('credited');
  return { user, token };
}

async function letPass(span: number) {
  server.advanceClock(span);
  await server.sweep();
}

describe('a purchase token', () => {
  it('gives Pro to its own account alone and is acknowledged, on one sign-in to Google', async () => {
    const { user, token } = await subscriber();
    expect(await me(user)).toMatchObject({
      proUntil: play.purchases.get(token).lineItems[0].expiryTime,
      subscription: { store: 'google', status: 'active' },
    });
    expect(isAcknowledged(token)).toBe(true);
    expect(await claim(await server.createAccount(), token)).toBe('receipt_in_use');
    expect(play.state.grants).toBe(1);
  });

  it.each([
    ['IN_GRACE_PERIOD', DAY, 'credited'],
    ['CANCELED', DAY, 'credited'],
    ['CANCELED', -DAY, 'ended_receipt'],
    ['ON_HOLD', DAY, 'ended_receipt'],
    ['PAUSED', DAY, 'ended_receipt'],
    ['EXPIRED', DAY, 'ended_receipt'],
  ])('that is %s and expires in %i ms is %s', async (state, expiresIn, answer) => {
    const user = await server.createAccount();
    const token = sell(user, standing(state, expiresIn));
    expect(await claim(user, token)).toBe(answer);
    expect((await me(user)).plan).toBe(answer === 'credited' ? 'pro' : 'free');
    expect(isAcknowledged(token)).toBe(answer === 'credited');
  });

  it('is refused when pending, for another product, unknown to this app or malformed', async () => {
    const user = await server.createAccount();
    const real = sell(null);
    const tokens = [
      sell(user, { ...standing('PENDING', DAY), startTime: undefined }),
      sell(user, standing('ACTIVE', DAY, 'app.dewprint.stickers')),
      'a-token-of-another-app',
      `${real}?again`,
      `x/../${real}`,
      `${real}\u0000`,
      '\ud800'.repeat(10),
    ];
    for (const token of tokens) expect(await claim(user, token)).toBe('invalid_receipt');
    expect((await me(user)).proUntil).toBeNull();
  });

  it('can be sent again after Google has failed or withdrawn its access token', async () => {
    const { user, token } = await subscriber();
    play.purchases.set('a-token-in-an-outage', 500);
    expect(await claim(user, 'a-token-in-an-outage')).toBe('unavailable');
    play.state.accessToken = 'withdrawn';
    expect([await claim(user, token), await claim(user, token)]).toEqual([
      'unavailable',
      'credited',
    ]);
  });

  it('retires the one that it is linked to, in whichever order they come', async () => {
    const { user, token } = await subscriber();
    const other = await server.createAccount();
    expect(await claim(other, sell(other, { linkedPurchaseToken: token }))).toBe('credited');
    expect(await claim(user, token)).toBe('ended_receipt');

    const unseen = sell(user);
    await claim(other, sell(other, { linkedPurchaseToken: unseen }));
    expect(await claim(user, unseen)).toBe('ended_receipt');
    await letPass(DAY);
    expect([(await me(user)).plan, (await me(other)).plan]).toEqual(['free', 'pro']);
  });

  it('can be restored after its account is deleted', async () => {
    const { user, token } = await subscriber();
    await user.delete('/account');
    expect(await claim(await server.createAccount({ email: user.email }), token)).toBe('credited');
  });
});

describe('the periodic check', () => {
  it('finds a late renewal within a minute, then a cancellation and a refund', async () => {
    const { user, token } = await subscriber();
    await letPass(30 * DAY);
    const proUntil = change(token, 'ACTIVE', 30 * DAY);
    await letPass(MINUTE);
    expect(await me(user)).toMatchObject({ plan: 'pro', proUntil });

    change(token, 'CANCELED', 30 * DAY);
    await letPass(12 * HOUR);
    expect(await me(user)).toMatchObject({ plan: 'pro', subscription: { status: 'cancelled' } });

    change(token, 'EXPIRED', 0);
    await letPass(12 * HOUR);
    expect((await me(user)).plan).toBe('free');
    expect(await server.query('select check_at from subscriptions')).toEqual([{ check_at: null }]);
  });

  it('follows a subscription through an account hold', async () => {
    const { user, token } = await subscriber();
    change(token, 'ON_HOLD', 30 * DAY);
    await letPass(40 * DAY);
    change(token, 'ACTIVE', 30 * DAY);
    await letPass(12 * HOUR);
    expect((await me(user)).plan).toBe('pro');
  });

  it('repeats an acknowledgement that failed', async () => {
    play.state.takesAcknowledgements = false;
    const { token } = await subscriber();
    expect(isAcknowledged(token)).toBe(false);
    play.state.takesAcknowledgements = true;
    await letPass(12 * HOUR);
    expect(isAcknowledged(token)).toBe(true);
  });

  it('takes nothing away in an outage, and stops once Google has forgotten the token', async () => {
    const { user, token } = await subscriber();
    const checked = () => server.query('select from subscriptions where check_at is not null');
    play.purchases.set(token, 503);
    await letPass(DAY);
    expect((await me(user)).plan).toBe('pro');
    expect(await checked()).toHaveLength(1);
    play.purchases.set(token, 410);
    await letPass(5 * MINUTE);
    expect(await checked()).toHaveLength(0);
  });
});

describe('a notification', () => {
  async function notify(notice: object, key = GOOGLE_NOTIFICATION_KEY) {
    const data = btoa(JSON.stringify({ version: '1.0', packageName: APP_ID, ...notice }));
    const path = `/subscription/notifications/google?key=${key}`;
    return (await server.post(path, { message: { data } })).status;
  }
  const about = (purchaseToken: string) => ({ subscriptionNotification: { purchaseToken } });

  it('credits and acknowledges a purchase that the phone never sent, and its refund', async () => {
    const user = await server.createAccount();
    const token = sell(user);
    expect(await notify(about(token), 'a guess')).toBe(404);
    expect((await me(user)).plan).toBe('free');
    await notify(about(token));
    expect([(await me(user)).plan, isAcknowledged(token)]).toEqual(['pro', true]);

    change(token, 'EXPIRED', 0);
    await notify({ voidedPurchaseNotification: { purchaseToken: token } });
    expect((await me(user)).plan).toBe('free');
  });

  it('gives a purchase that names no account to the holder of its linked token', async () => {
    const { user, token } = await subscriber();
    const successor = sell(null, { linkedPurchaseToken: token });
    const proUntil = change(successor, 'ACTIVE', 45 * DAY);
    await notify(about(successor));
    expect(await me(user)).toMatchObject({ proUntil, subscription: { status: 'active' } });
  });

  it('is asked for again only in an outage', async () => {
    const nobodys = sell(null);
    play.purchases.set('a-token-in-an-outage', 503);
    expect(await notify({ testNotification: {} })).toBe(204);
    expect(await notify(about('an-unknown-token'))).toBe(204);
    expect([await notify(about(nobodys)), isAcknowledged(nobodys)]).toEqual([204, false]);
    expect(await notify(about('a-token-in-an-outage'))).toBe(503);
  });
});

it('names a broken key file without quoting it', async () => {
  await expect(
    withTemporaryFile('a secret', (file) => createPlayApi(file, play.url)),
  ).rejects.toThrow(/^GOOGLE_KEY_FILE must be a service account's JSON key$/);
});
