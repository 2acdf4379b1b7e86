import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or a database on this computer. Without a user in it, the one running this. */
export function localDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/dewprint');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

/** Another database on the same server. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

function missingPostgres(url: string, cause: NodeJS.ErrnoException): Error {
  const problem = `PostgreSQL cannot be used at ${new URL(url).host} (${cause.message || cause.code})`;
  const advice =
    'install and start it, or set DATABASE_URL to postgres://user:password@host:5432/dewprint for a user who may create databases';
  return new Error(`${problem}: ${advice}.`);
}

/** Runs `work` connected to the server's maintenance database, from which others are created. */
export async function withPostgres<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(siblingUrl(url, 'postgres'));
  await client.connect().catch((error: Error) => Promise.reject(missingPostgres(url, error)));
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Rejects with one sentence of advice when PostgreSQL is missing or turns us away. */
export async function createDatabaseIfMissing(url: string): Promise<void> {
  const probe = new pg.Client(url);
  try {
    await probe.connect();
  } catch (error) {
    const cause = error as NodeJS.ErrnoException;
    if (cause.code !== NO_SUCH_DATABASE) throw missingPostgres(url, cause);
    await withPostgres(url, (client) =>
      client
        .query(`create database ${pg.escapeIdentifier(probe.database ?? '')}`)
        .catch((refusal: Error) => Promise.reject(missingPostgres(url, refusal))),
    );
  } finally {
    await probe.end();
  }
}
