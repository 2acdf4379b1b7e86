import { webcrypto, KeyObject, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { renderLabel } from '@dewprint/dev/samples/renderLabel.ts';
import { migrateDatabase } from '@dewprint/server/global/migrate.ts';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from './support/database.ts';
import {
  createClient,
  finishedScan,
  newEmail,
  typedScan,
  until,
  uploadScan,
} from './support/index.ts';
import { spawnServer } from './support/processes.ts';
import { createSurroundings } from './support/surroundings.ts';

const SLOW_START = 180_000;
let surroundings;

beforeAll(async () => {
  surroundings = await createSurroundings({ migrated: false });
});
afterAll(() => surroundings.remove());

function start(settings: Record<string, string>) {
  const server = spawnServer({ ...surroundings.environment, ...settings });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function query(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

async function writeCertificate(folder: string) {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await webcrypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const extensions = [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])];
  const request = { name: 'CN=Test', keys, signingAlgorithm: algorithm, extensions };
  const ca = (await X509CertificateGenerator.createSelfSigned(request, webcrypto)).toString();
  const files = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
  await writeFile(files.TLS_CERT_FILE, ca);
  await writeFile(
    files.TLS_KEY_FILE,
    KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
  );
  return { ca, files };
}

it('migrates once when several start together', async () => {
  const { url, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(url)));
  const runs = 'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash';
  expect(await query(url, runs)).toEqual([{ count: 1 }]);
});

it('serves TLS from certificate files', { timeout: SLOW_START }, async () => {
  const { ca, files } = await writeCertificate(surroundings.environment.IMAGE_DIR);
  const port = await start({ ROLE: 'api', ...files }).started();
  const [response] = await once(get(`https://127.0.0.1:${port}/health`, { ca }), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toContain('max-age');
});

it(
  'scans with the real reader, logs nothing personal, calls nobody else and stops gracefully',
  { timeout: SLOW_START },
  async () => {
    const { environment, mailbox } = surroundings;
    const NODE_OPTIONS = '--require ./test/server/support/logConnections.cjs';
    const [api, worker] = ['api', 'worker'].map((ROLE) => start({ ROLE, NODE_OPTIONS }));
    const url = `http://127.0.0.1:${await api.started()}`;
    await worker.started();

    const [email, password, note] = [newEmail(), 'correct horse', 'Itchy since Tuesday'];
    await createClient(url).post('/auth/signup', { email });
    const code = mailbox.codeFor(email);
    const { token } = (await createClient(url).post('/auth/verify', { email, code, password }))
      .body;
    const user = createClient(url, token);
    await query(environment.DATABASE_URL, `update users set pro_until = now() + interval '1 day'`);

    const ingredients = ['Aqua', 'Glycerin', 'Niacinamide', 'Panthenol', 'Phenoxyethanol'];
    const label = { productName: 'Calm Serum', lines: [], ingredients: ingredients.join(', ') };
    const { id } = (await uploadScan(user, [await renderLabel(label)])).body;
    await until(async () => (await user.get(`/scans/${id}`)).body.status !== 'uploading');
    expect(await worker.stop()).toBe(0);
    expect((await finishedScan(user, id)).summary.ingredients).toEqual(ingredients);

    // The database's errors quote what was being written.
    for (const table of ['records', 'scans']) {
      const check = table === 'scans' ? 'report is null' : 'false';
      await query(environment.DATABASE_URL, `alter table ${table} add check (${check}) not valid`);
    }
    const updatedAt = new Date().toISOString();
    const entry = { kind: 'goodDay', date: updatedAt.slice(0, 10), note, updatedAt };
    expect((await user.put(`/journal/${randomUUID()}`, entry)).status).toBe(500);
    await expect(typedScan(user)).rejects.toThrow('Something went wrong on our side');
    await user.get(`/${email}?token=${token}`);
    expect(await api.stop()).toBe(0);

    const output = api.output() + worker.output();
    expect(output.match(/A request failed/g)).toHaveLength(2);
    for (const personal of [email, password, token, note, 'Calm Serum', ...ingredients]) {
      expect(output).not.toContain(personal);
    }
    const peers = new Set(output.match(/(?<=connecting to ).*/g));
    const database = new pg.Client(environment.DATABASE_URL);
    expect(peers).toEqual(
      new Set([`${database.host}:${database.port}`, new URL(mailbox.url).host]),
    );
  },
);
