import { sql } from 'drizzle-orm';
import {
  Logger,
  runTaskList,
  type Task,
  type WorkerPool,
  type WorkerPoolOptions,
} from 'graphile-worker';
import { openPool, type Queries } from './database.ts';
import type { Log } from './log.ts';
import type { Services } from './services.ts';

export type JobName = 'readScan' | 'eraseAccount';
export type Jobs = Record<JobName, (services: Services, id: string) => Promise<void>>;

/** One connection listens for new jobs and the other fetches them. */
const QUEUE_POOL_SIZE = 2;

/**
 * A job carries only an id and runs once. The row that it names says what is left to do, and a
 * sweep queues it again until that is done. A job that is already waiting keeps its place.
 */
export async function enqueue(db: Queries, name: JobName, id: string): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify({ id })}::json,
      max_attempts => 1, job_key => ${`${name}:${id}`}, job_key_mode => 'preserve_run_at'
    )`);
}

/** A killed worker's job is never run again, and would stay in the queue for ever. */
export async function dropAbandonedJobs({ db }: Services): Promise<void> {
  await db.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where key is null and locked_at is null and attempts >= max_attempts
    ))`);
}

const queueOptions = (log: Log): WorkerPoolOptions => ({
  concurrency: 1,
  noHandleSignals: true,
  // Unbatched, a job's end that cannot be recorded is an unhandled rejection. Batched, it only
  // ends the pool.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  logger: new Logger(() => (level: string, _message, meta) => {
    if (level === 'error') log.warn({ error: meta?.error }, 'The job queue met an error');
  }),
});

/** Runs jobs one at a time. The function returned waits for the current one and stops. */
export function runJobs(services: Services, jobs: Jobs): () => Promise<void> {
  const { settings, log } = services;
  const tasks = Object.entries(jobs).map(([job, perform]): [string, Task] => [
    job,
    (payload) =>
      perform(services, (payload as { id: string }).id).catch((error: unknown) =>
        log.error({ error, job }, 'A job failed'),
      ),
  ]);
  const pgPool = openPool(settings.DATABASE_URL, QUEUE_POOL_SIZE, log);
  let workers: WorkerPool;
  let isWanted = true;

  /** A database outage can end the pool, so another takes its place. */
  async function keepRunning() {
    while (isWanted) {
      workers = runTaskList(queueOptions(log), Object.fromEntries(tasks), pgPool);
      await workers.promise.catch((error: unknown) => log.warn({ error }, 'The job queue stopped'));
    }
    await pgPool.end();
  }

  const running = keepRunning();
  return async () => {
    isWanted = false;
    await Promise.allSettled([workers.gracefulShutdown(), running]);
  };
}
