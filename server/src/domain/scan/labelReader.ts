import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { MINUTE } from '#server/global/time.ts';
import type { LabelOutcome } from '../label/types.ts';

/** Reads one scan's photos at a time. */
export interface LabelReader {
  /** Loads the models, so that the first scan need not wait for them. */
  start(): Promise<void>;
  read(jpegs: Buffer[]): Promise<LabelOutcome>;
  close(): Promise<void>;
}

const LONGEST_READING = MINUTE;
const ENTRY = new URL('./labelReaderProcess.ts', import.meta.url);
const TYPESCRIPT_LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

async function nextReply<Reply>(child: ChildProcess): Promise<Reply> {
  const waiting = new AbortController();
  const { signal } = waiting;
  const deadline = setTimeout(() => child.kill('SIGKILL'), LONGEST_READING);
  try {
    const [reply] = (await Promise.race([
      once(child, 'message', { signal }),
      once(child, 'exit', { signal }).then(() => [new Error('The label reader has ended')]),
    ])) as [Reply | Error];
    if (reply instanceof Error) throw reply;
    return reply;
  } finally {
    clearTimeout(deadline);
    waiting.abort();
  }
}

/**
 * Reads in a child process, so that a photo which crashes or stalls the reader takes nothing else
 * with it and requests never wait behind one. After any failure the next read starts a new process.
 */
export function createLabelReader(): LabelReader {
  let child: ChildProcess | undefined;

  async function runningChild() {
    if (child?.connected) return child;
    child = fork(ENTRY, { execArgv: ['--import', TYPESCRIPT_LOADER], serialization: 'advanced' });
    await nextReply(child).catch(closeAndThrow);
    return child;
  }

  async function close() {
    if (child?.kill('SIGKILL')) await once(child, 'exit');
    child = undefined;
  }

  async function closeAndThrow(error: unknown): Promise<never> {
    await close();
    throw error;
  }

  return {
    async start() {
      await runningChild();
    },
    async read(jpegs) {
      const reader = await runningChild();
      reader.send(jpegs);
      return nextReply<LabelOutcome>(reader).catch(closeAndThrow);
    },
    close,
  };
}
