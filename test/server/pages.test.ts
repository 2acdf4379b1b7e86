import { PRIVACY, TERMS } from '@dewprint/core/legal';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newEmail, startTestServer, type TestServer } from './support/index.ts';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ settings: { CONTACT: 'Help <help@dewprint.test>' } });
});
afterAll(() => server.stop());

async function submit(path: string, fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  return (await fetch(`${server.url}/delete-account${path}`, { method: 'POST', body })).text();
}
const askForCode = (email: string) => submit('', { email });
const confirm = (email: string, code = server.mailbox.codeFor(email)) =>
  submit('/confirm', { email, code });

it.each([
  ['/privacy', PRIVACY],
  ['/terms', TERMS],
])('serves %s to anyone, with the contact and nothing from elsewhere', async (path, text) => {
  const { headers, body } = await server.get(path);
  expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
  for (const paragraph of text.sections.flatMap(({ paragraphs }) => paragraphs)) {
    expect(String(body)).toContain(paragraph);
  }
  expect(String(body)).toContain('Help &lt;help@dewprint.test&gt;');
  expect(String(body)).not.toMatch(/https?:|<script/);
});

it('deletes an account only with a code that was mailed for that', async () => {
  const user = await server.createAccount();
  await server.post('/auth/signin', { email: user.email });
  expect(await confirm(user.email)).toContain('That code is wrong or has expired');
  await askForCode(` ${user.email.toUpperCase()} `);
  const code = server.mailbox.codeFor(user.email);
  expect((await server.post('/auth/verify', { email: user.email, code })).status).toBe(401);
  expect((await user.get('/me')).status).toBe(200);

  expect(await confirm(user.email, code.replace(/.../, '$& '))).toContain('has been deleted');
  expect((await user.get('/me')).status).toBe(401);
});

it('shows who has an account only to the holder of the code', async () => {
  const [{ email: member }, stranger] = [await server.createAccount(), newEmail()];
  const pageFor = async (email: string) => (await askForCode(email)).replace(email, '');
  expect(await pageFor(stranger)).toBe(await pageFor(member));
  expect(await confirm(stranger)).toContain('Account not found');
});

it('shows a mistake or a limit on the form, and typed text as text', async () => {
  const typed = '"><script>alert(1)</script>{{contact}}';
  for (const page of [await askForCode(typed), await confirm(typed, '123456')]) {
    expect(page).toContain('Enter an email address such as');
    expect(page).toMatch(/value="&quot;&gt;&lt;script&gt;[^"<]*{{contact}}"/);
  }
  const email = newEmail();
  await Promise.all(Array.from({ length: 10 }, () => askForCode(email)));
  expect(await askForCode(email)).toMatch(/role="alert">Too many tries/);
});
