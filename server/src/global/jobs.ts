import { sql } from 'drizzle-orm';
import { Logger, run, type Task } from 'graphile-worker';
import { openPool, type Queries } from './database.ts';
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

/** Runs jobs one at a time. The function returned waits for the current one and stops. */
export async function runJobs(services: Services, jobs: Jobs): Promise<() => Promise<void>> {
  const { settings, log } = services;
  const tasks = Object.entries(jobs).map(([job, perform]): [string, Task] => [
    job,
    (payload) =>
      perform(services, (payload as { id: string }).id).catch((error: unknown) =>
        log.error({ error, job }, 'A job failed'),
      ),
  ]);
  const pgPool = openPool(settings.DATABASE_URL, QUEUE_POOL_SIZE, log);
  const runner = await run({
    pgPool,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: [],
    concurrency: 1,
    noHandleSignals: true,
    // Only in batches does the queue retry its bookkeeping through a database outage.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, _message, meta) => {
      if (level === 'error') log.warn({ error: meta?.error }, 'The job queue met an error');
    }),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
