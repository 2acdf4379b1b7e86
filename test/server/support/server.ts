import { createServer } from '@dewprint/server/createServer.ts';
import { createServices, type Services } from '@dewprint/server/global/services.ts';
import { readSettings } from '@dewprint/server/global/settings.ts';
import { sweep } from '@dewprint/server/worker.ts';
import type { Express } from 'express';
import { createAccount, type AccountOptions } from './accounts.ts';
import { createClient } from './client.ts';
import { until } from './scans.ts';
import { createSurroundings } from './surroundings.ts';

interface Options {
  /** Needed to read photos and to erase accounts. A typed list becomes a report without it. */
  worker?: boolean;
  settings?: Record<string, string>;
  services?: Partial<Services>;
  /** Builds the app to serve around the API, in place of the HTTPS check. */
  mount?: (api: Express) => Express;
}

/** The real server on a free loopback port. Its own `get`, `post` and so on call it signed out. */
export async function startTestServer({ worker = false, mount, ...given }: Options = {}) {
  const { environment, mailbox, imageKeys, remove } = await createSurroundings();
  let clockOffset = 0;
  const services = await createServices(readSettings({ ...environment, ...given.settings }), {
    now: () => new Date(Date.now() + clockOffset),
    ...given.services,
  });
  const server = createServer(services);
  const url = `http://127.0.0.1:${await server.listen(mount?.(server.api))}`;
  if (worker) await server.startWorker();
  const query = async (text: string, values?: unknown[]) =>
    (await services.db.$client.query(text, values)).rows;

  return {
    ...createClient(url),
    url,
    services,
    mailbox,
    imageKeys,
    createAccount: (options?: AccountOptions) => createAccount(services, url, options),
    query,
    advanceClock: (ms: number) => void (clockOffset += ms),
    startWorker: server.startWorker,
    /** Waits until no job is left. */
    idle: () => until(async () => !(await query('select from graphile_worker.jobs')).length),
    /** Does now what a worker does every few seconds, such as erasing discarded images. */
    sweep: () => sweep(services),
    async stop() {
      await server.stop();
      await remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
