import { randomBytes } from 'node:crypto';
import { localDatabaseUrl, siblingUrl, withPostgres } from '@dewprint/dev/server/localDatabase.ts';
import { digest } from '@dewprint/server/global/hash.ts';
import { migrateDatabase, MIGRATIONS_FOLDER } from '@dewprint/server/global/migrate.ts';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';

const newName = () => `dewprint_test_${randomBytes(6).toString('hex')}`;
const urlOf = (name: string) => siblingUrl(localDatabaseUrl(), name);

/** Named after its migrations, so that checkouts that differ can test side by side. */
async function ensureTemplate(postgres: pg.Client): Promise<string> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  const template = `dewprint_template_${digest(JSON.stringify(migrations)).slice(0, 12)}`;
  await postgres.query('select pg_advisory_lock(hashtext($1))', [template]);
  const found = await postgres.query('select from pg_database where datname = $1', [template]);
  if (!found.rowCount) {
    // An interrupted run must not leave a half-made template under the real name.
    const draft = newName();
    await postgres.query(`create database ${draft}`);
    await migrateDatabase(urlOf(draft));
    await postgres.query(`alter database ${draft} rename to ${template}`);
  }
  return template;
}

/** A database of the test's own, on the server that `DATABASE_URL` names. */
export async function createTestDatabase({ migrated = true } = {}) {
  const name = newName();
  await withPostgres(localDatabaseUrl(), async (postgres) => {
    const template = migrated ? await ensureTemplate(postgres) : 'template0';
    await postgres.query(`create database ${name} template ${template}`);
  });
  const drop = () =>
    withPostgres(localDatabaseUrl(), (postgres) => postgres.query(`drop database ${name} (force)`));
  return { url: urlOf(name), drop };
}
