import { readPage } from './readPage.ts';
import { startThreads } from './threads/startThreads.ts';
import type { Reader } from './types.ts';

export type * from './types.ts';

/** Each thread holds its own copy of the networks, and keeps one core busy while reading. */
export async function createReader({ threadCount = 2 } = {}): Promise<Reader> {
  const threads = await startThreads(threadCount);
  return {
    read: (jpeg, guide) => readPage(threads, jpeg, guide),
    close: () => threads.close(),
  };
}
