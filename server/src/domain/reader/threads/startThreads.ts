import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { range } from '../numbers.ts';
import type { Tasks } from './tasks.ts';

export interface Threads extends Tasks {
  close(): Promise<void>;
}

/** Runs each task on the next free thread. */
export async function startThreads(count: number): Promise<Threads> {
  const entry = new URL('./thread.mjs', import.meta.url);
  const idle = range(count).map(() => new Worker(entry, { execArgv: [] }));
  await Promise.all(idle.map((worker) => once(worker, 'message')));
  const waiting: ((worker: Worker) => void)[] = [];
  const take = async () => idle.pop() ?? new Promise<Worker>((resolve) => waiting.push(resolve));

  async function run<Output>(name: keyof Tasks, input: unknown[]): Promise<Output> {
    const worker = await take();
    worker.postMessage({ name, input });
    const [reply] = (await once(worker, 'message')) as [{ output: Output; error?: Error }];
    if (waiting.length) waiting.shift()!(worker);
    else idle.push(worker);
    if (reply.error) throw reply.error;
    return reply.output;
  }

  return {
    decode: (...input) => run('decode', input),
    detect: (...input) => run('detect', input),
    recognise: (...input) => run('recognise', input),
    close: async () => {
      await Promise.all(range(count).map(async () => (await take()).terminate()));
    },
  };
}
