import { userSchema } from '@dewprint/core/api';
import { DAY, MINUTE } from '@dewprint/server/global/time.ts';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createClient, newEmail, startTestServer, type TestServer } from './support/index.ts';

const password = 'correct horse';
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ settings: { TRUSTED_PROXIES: 'loopback' } });
});
afterAll(() => server.stop());

const me = (token: string) => createClient(server.url, token).get('/me');
const signIn = (body: object) => server.post('/auth/signin', body);
const verify = (body: object) => server.post('/auth/verify', body);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const statusesOf = async (count: number, call: (index: number) => Promise<{ status: number }>) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => call(index))))
    .map(({ status }) => status)
    .sort();
const callerAt = (ip: string) =>
  createClient(server.url, undefined, { 'x-forwarded-for': ip, 'x-forwarded-proto': 'https' });

async function askForCode(path: string, email: string) {
  expect((await server.post(path, { email })).status).toBe(200);
  return server.mailbox.codeFor(email);
}

describe('creating an account', () => {
  it('takes a mailed code, and then signs in by password', async () => {
    const email = newEmail();
    const code = await askForCode('/auth/signup', email);
    expect(await server.query('select from users where email = $1', [email])).toEqual([]);

    const { body } = await verify({ email, code, password });
    expect(userSchema.parse((await me(body.token)).body)).toMatchObject({
      email,
      plan: 'free',
      hasPassword: true,
      scansLeft: 60,
    });
    expect((await signIn({ email, password })).status).toBe(200);
  });

  it('takes an address, a code and a password as people type them', async () => {
    const email = newEmail();
    await server.post('/auth/signup', { email: ` ${email.toUpperCase()} ` });
    const code = server.mailbox.codeFor(email).replace(/^.../, ' $& ');
    expect((await verify({ email, code, password: 'cre\u0300me fraiche' })).status).toBe(200);
    expect((await signIn({ email, password: 'cr\u00e8me fraiche' })).status).toBe(200);
  });

  it('says so when the mail server refuses the address', async () => {
    expect(await server.post('/auth/signup', { email: 'slip@dewprint.invalid' })).toMatchObject({
      status: 400,
      body: { message: 'We cannot send mail to that address' },
    });
  });

  it('never happens by signing in', async () => {
    const email = newEmail();
    const notFound = { status: 404, body: { message: 'Account not found' } };
    const signInCode = await askForCode('/auth/signin', email);
    expect(await verify({ email, code: signInCode, password })).toMatchObject(notFound);
    const signUpCode = await askForCode('/auth/signup', email);
    expect(await signIn({ email, code: signUpCode })).toMatchObject(notFound);
  });

  it('opens the account that the address already has, and changes nothing before the code', async () => {
    const { id, email } = await server.createAccount({ password });
    await server.post('/auth/signup', { email, password: 'from a stranger' });
    expect((await signIn({ email, password: 'from a stranger' })).status).toBe(401);
    const { body } = await verify({ email, code: server.mailbox.codeFor(email) });
    expect((await me(body.token)).body.id).toBe(id);
    expect((await signIn({ email, password })).status).toBe(200);
  });
});

it('answers alike for an address with an account and one without', async () => {
  const withPassword = await server.createAccount({ password });
  const withoutPassword = await server.createAccount();
  const repliesFor = async (email: string) =>
    [
      await server.post('/auth/signup', { email }),
      await signIn({ email }),
      await signIn({ email, password: 'not the password' }),
      await verify({ email, code: otherThan(server.mailbox.codeFor(email)) }),
    ].map(({ status, body }) => [status, body.message]);

  const unknown = await repliesFor(newEmail());
  expect(unknown).toEqual([
    [200, 'Check your inbox for the code'],
    [200, 'Check your inbox for the code'],
    [401, 'Wrong email or password'],
    [401, 'That code is wrong or has expired'],
  ]);
  expect(await repliesFor(withPassword.email)).toEqual(unknown);
  expect(await repliesFor(withoutPassword.email)).toEqual(unknown);
});

describe('a code', () => {
  it('works once, also when sent several times together', async () => {
    const { email } = await server.createAccount();
    const code = await askForCode('/auth/signin', email);
    expect(await statusesOf(4, () => signIn({ email, code }))).toEqual([200, 401, 401, 401]);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries gets %i', async (tries, status) => {
    const { email } = await server.createAccount();
    const code = await askForCode('/auth/signin', email);
    await statusesOf(tries, () => verify({ email, code: otherThan(code) }));
    expect((await verify({ email, code })).status).toBe(status);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes gets %i', async (minutes, status) => {
    const { email } = await server.createAccount();
    const code = await askForCode('/auth/signin', email);
    server.advanceClock(minutes * MINUTE);
    expect((await verify({ email, code })).status).toBe(status);
  });

  it('serves only its own address, and survives a password that is too short', async () => {
    const [{ email }, other] = [await server.createAccount(), await server.createAccount()];
    const code = await askForCode('/auth/signin', email);
    expect((await verify({ email: other.email, code })).status).toBe(401);
    expect((await verify({ email, code, password: 'short' })).status).toBe(400);
    expect((await verify({ email, code, password })).status).toBe(200);
  });
});

describe('a token', () => {
  it('is revoked by signing out, on that device alone', async () => {
    const phone = await server.createAccount({ password });
    const tablet = (await signIn({ email: phone.email, password })).body;
    expect((await phone.post('/auth/signout')).status).toBe(204);
    expect(await me(phone.token)).toMatchObject({ status: 401, body: { code: 'signed_out' } });
    expect((await me(tablet.token)).status).toBe(200);
  });

  it('is revoked when a forgotten password is reset', async () => {
    const { email, token } = await server.createAccount({ password });
    const code = await askForCode('/auth/signin', email);
    const { body } = await verify({ email, code, password: 'a new password' });
    expect((await me(token)).status).toBe(401);
    expect((await me(body.token)).status).toBe(200);
    expect((await signIn({ email, password })).status).toBe(401);
  });

  it('expires 90 days after its last use', async () => {
    const [used, idle] = [await server.createAccount(), await server.createAccount()];
    server.advanceClock(60 * DAY);
    await me(used.token);
    server.advanceClock(31 * DAY);
    expect((await me(used.token)).status).toBe(200);
    expect((await me(idle.token)).status).toBe(401);
  });
});

it('stores passwords, tokens and codes only as hashes', async () => {
  const { id, email, token } = await server.createAccount({ password });
  const code = await askForCode('/auth/signin', email);
  const [user] = await server.query('select * from users where id = $1', [id]);
  expect(user.password_hash).toMatch(/^\$argon2id\$/);
  const stored = JSON.stringify([
    await server.query('select * from sessions'),
    await server.query('select * from mailed_codes'),
    await server.query('select * from rate_limits'),
  ]);
  for (const secret of [token, `"${code}"`, email]) expect(stored).not.toContain(secret);
});

describe('rate limits', () => {
  it('stop a stranger guessing passwords, and leave the owner free', async () => {
    const { email } = await server.createAccount({ password });
    const guess = (index: number) =>
      callerAt(`2001:db8::${index + 1}`).post('/auth/signin', { email, password: 'a guess' });
    expect(await statusesOf(12, guess)).toEqual([...Array(10).fill(401), 429, 429]);

    const refused = await callerAt('2001:db8::ff').post('/auth/signin', { email, password });
    expect(refused).toMatchObject({ status: 429, body: { resetAt: expect.any(String) } });
    expect((await signIn({ email, password })).status).toBe(200);
  });

  it('stop a stranger flooding an inbox, and leave the owner free', async () => {
    const { email } = await server.createAccount();
    await statusesOf(40, () => callerAt('192.0.2.1').post('/auth/signin', { email }));
    expect(server.mailbox.messages.filter(({ to }) => to === email)).toHaveLength(10);
    const code = await askForCode('/auth/signin', email);
    expect((await signIn({ email, code })).status).toBe(200);
  });

  it('never count a sign-in that succeeds', async () => {
    const { email } = await server.createAccount({ password });
    expect(await statusesOf(12, () => signIn({ email, password }))).toEqual(Array(12).fill(200));
    for (let round = 0; round < 12; round++) {
      const code = await askForCode('/auth/signin', email);
      expect((await signIn({ email, code })).status).toBe(200);
    }
  });
});
