import { obtain } from '@dewprint/core/caching';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from './log.ts';
import type { Settings } from './settings.ts';
import { SECOND } from './time.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queries = Database | Transaction;

const CONNECT_TIMEOUT = 10 * SECOND;
const QUERY_TIMEOUT = 30 * SECOND;

export function openPool(url: string, size: number, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    query_timeout: QUERY_TIMEOUT,
    // A process that vanishes mid-transaction must not hold an account's lock for long.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT,
  });
  // A lost connection that nobody listens to ends the process.
  const noteLoss = (error: Error) => log.warn({ error }, 'Lost a database connection');
  return pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
}

export function openDatabase(settings: Settings, log: Log): Database {
  const pool = openPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  const db = drizzle(pool);
  const connections = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle never returns a connection on which BEGIN fails, so outages would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await obtain(connections, client, () => drizzle(client)).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** For the queries of every request, where building one costs more than running it. */
export function builtOnce<Query>(prepare: (db: Queries) => Query): (db: Queries) => Query {
  const queries = new WeakMap<object, Query>();
  return (db) => obtain(queries, db._.session, () => prepare(db));
}

// Network failures, and PostgreSQL's classes for connection, resource and shutdown errors.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_|EHOST|ENET|08|53|57P)/;
// The driver's own connection errors carry no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has enc)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message) || isDatabaseOutage(error.cause)
  );
}

/** The row of a statement that always returns one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
