import { Piscina } from 'piscina';
// sharp must be loaded here first, or its libraries are unloaded under a thread that still runs.
import 'sharp';
import { importRuntime } from '../networks/runtime.ts';
import { range } from '../numbers.ts';
import type { Tasks } from './tasks.ts';

interface Threads extends Tasks {
  close(): Promise<void>;
}

/** Runs each task on the next free thread. */
export async function startThreads(count: number): Promise<Threads> {
  // Only the main thread's environment reaches native code, so telemetry is turned off from here.
  await importRuntime();
  const pool = new Piscina({
    filename: new URL('./thread.mjs', import.meta.url).href,
    minThreads: count,
    maxThreads: count,
    execArgv: [],
    // A small heap is swept often, which frees the pixels of finished photos sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 192 },
  });
  const remote = <Name extends keyof Tasks>(name: Name) =>
    ((...input: unknown[]) => pool.run({ name, input })) as Tasks[Name];
  const ready = remote('ready');
  await Promise.all(range(count).map(() => ready()));
  return {
    ready,
    findPrint: remote('findPrint'),
    decode: remote('decode'),
    detect: remote('detect'),
    recognise: remote('recognise'),
    close: () => pool.close(),
  };
}
