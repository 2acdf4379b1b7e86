import { createServer, type Server } from '@dewprint/server/createServer.ts';
import { createServices, type Services } from '@dewprint/server/global/services.ts';
import { readSettings } from '@dewprint/server/global/settings.ts';
import { sweep } from '@dewprint/server/worker.ts';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createAccount } from './support/accounts.ts';
import {
  blankPhoto,
  createScriptedReader,
  finishedScan,
  typedScan,
  uploadScan,
  type TestAccount,
} from './support/index.ts';
import { startRelay } from './support/relay.ts';
import { createSurroundings } from './support/surroundings.ts';

const labelReader = createScriptedReader();
let surroundings, database, mail;
let services: Services;
let server: Server;
let user: TestAccount;

beforeAll(async () => {
  // The job queue prints a trace of its own when it loses the database while shutting down.
  vi.spyOn(console, 'trace').mockImplementation(() => {});
  surroundings = await createSurroundings();
  const { environment } = surroundings;
  database = await startRelay(environment.DATABASE_URL);
  mail = await startRelay(environment.SMTP_URL);
  const relayed = { DATABASE_URL: database.url, SMTP_URL: mail.url, LOG_LEVEL: 'silent' };
  services = await createServices(readSettings({ ...environment, ...relayed }), { labelReader });
  server = createServer(services);
  await server.startWorker();
  user = await createAccount(services, `http://127.0.0.1:${await server.listen()}`, { pro: true });
});
afterAll(async () => {
  await server.stop();
  await Promise.all([database.stop(), mail.stop()]);
  await surroundings.remove();
});

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

it('answers 503 while the database is cut, and finishes the interrupted scan afterwards', async () => {
  const held = labelReader.holdNext();
  const { id } = (await uploadScan(user, [await blankPhoto()])).body;
  const reading = await held;
  database.cut();
  reading.finish();
  expect(await user.get('/health')).toMatchObject(UNAVAILABLE);
  expect(await user.get('/me')).toMatchObject(UNAVAILABLE);

  database.mend();
  await services.db.$client.query(
    `update scans set heartbeat_at = heartbeat_at - interval '1 minute'`,
  );
  await sweep(services);
  expect((await finishedScan(user, id)).status).toBe('ready');
});

it('loses no connection to transactions that an outage stops from beginning', async () => {
  for (let outage = 0; outage < services.settings.DATABASE_POOL_SIZE; outage++) {
    await user.get('/health');
    database.cut();
    await expect(services.db.transaction(async () => {})).rejects.toThrow();
    database.mend();
  }
  expect((await typedScan(user)).status).toBe('ready');
});

it('answers 503 while mail is cut, and neither voids the last code nor counts the try', async () => {
  const { email } = user;
  await user.post('/auth/signin', { email });
  mail.cut();
  for (let tries = 0; tries < 11; tries++) {
    expect(await user.post('/auth/signin', { email })).toMatchObject(UNAVAILABLE);
  }
  const code = surroundings.mailbox.codeFor(email);
  expect((await user.post('/auth/verify', { email, code })).status).toBe(200);
});
