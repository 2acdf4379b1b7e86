import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, runTaskList, type Task, type TaskList, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { openPool } from './database.ts';
import type { JobName } from './jobs.ts';
import type { Log } from './log.ts';
import type { Services } from './services.ts';
import { SECOND } from './time.ts';

type Jobs = Record<JobName, (services: Services, id: string) => Promise<void>>;

/** One connection listens for new jobs and the other fetches them. */
const QUEUE_POOL_SIZE = 2;
const RESTART_DELAY = SECOND;

/** Failures are caught here, because the queue would store their messages. */
function asTasks(services: Services, jobs: Jobs): TaskList {
  const tasks = Object.entries(jobs).map(([job, perform]): [string, Task] => [
    job,
    (payload) =>
      perform(services, (payload as { id: string }).id).catch((error: unknown) =>
        services.log.error({ error, job }, 'A job failed'),
      ),
  ]);
  return Object.fromEntries(tasks);
}

/** Works until told to stop, or until a database error: the queue does not recover from them all. */
async function workShift(tasks: TaskList, pgPool: pg.Pool, log: Log, stopping: AbortSignal) {
  const events: WorkerEvents = new EventEmitter();
  const options = {
    events,
    concurrency: 1,
    noHandleSignals: true,
    // Unbatched, a job's end that cannot be recorded would be an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, _message, meta) => {
      if (level === 'error') log.warn({ error: meta?.error }, 'The job queue met an error');
    }),
  };
  const workers = runTaskList(options, tasks, pgPool);
  const end = () => void workers.gracefulShutdown();
  events.once('worker:getJob:error', end);
  stopping.addEventListener('abort', end);
  await Promise.allSettled([workers.promise]);
  stopping.removeEventListener('abort', end);
}

/** Runs jobs one at a time. The function returned waits for the current one and stops. */
export function runJobs(services: Services, jobs: Jobs): () => Promise<void> {
  const { settings, log } = services;
  const stopper = new AbortController();
  const { signal } = stopper;

  async function keepWorking() {
    const pgPool = openPool(settings.DATABASE_URL, QUEUE_POOL_SIZE, log);
    while (!signal.aborted) {
      await workShift(asTasks(services, jobs), pgPool, log, signal);
      await Promise.allSettled([sleep(RESTART_DELAY, null, { signal })]);
    }
    await pgPool.end();
  }

  const working = keepWorking();
  return () => {
    stopper.abort();
    return working;
  };
}
