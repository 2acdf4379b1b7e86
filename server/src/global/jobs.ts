import { sql } from 'drizzle-orm';
import type { Queries } from './database.ts';
import type { Services } from './services.ts';

export type JobName = 'readScan' | 'eraseAccount';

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
      where locked_at is null and attempts >= max_attempts
    ))`);
}
