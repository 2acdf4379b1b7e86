import { readPage } from './readPage.ts';
import { startThreads } from './threads/startThreads.ts';
import type { Reader } from './types.ts';

export type * from './types.ts';

/** Each thread holds its own copy of the networks, and keeps one core busy while reading. */
const THREAD_COUNT = 2;

export async function createReader(): Promise<Reader> {
  const threads = await startThreads(THREAD_COUNT);
  return {
    read: (jpeg, guide) => readPage(threads, jpeg, guide),
    close: () => threads.close(),
  };
}
