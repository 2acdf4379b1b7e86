import type { Express } from 'express';
import { ROUTES } from './api/routes.ts';
import { loadVocabulary } from './domain/label/index.ts';
import { createApp } from './global/http/app.ts';
import { httpsOnly, listen } from './global/http/listen.ts';
import { migrateDatabase } from './global/migrate.ts';
import type { Services } from './global/services.ts';
import { startWorker } from './worker.ts';

export interface Server {
  /** Answers every request, with 404 where no route matches: mount it last. */
  api: Express;
  /** Migrates the database, checks the image store and loads the vocabulary. Call it first. */
  prepare(): Promise<void>;
  /** Serves the API behind its HTTPS check, or else the app given. Resolves to the port. */
  listen(app?: Express): Promise<number>;
  startWorker(): Promise<void>;
  /** Lets requests and the job under way finish, then closes the services. */
  stop(): Promise<void>;
}

export function createServer(services: Services): Server {
  const api = createApp(services, ROUTES);
  const stoppers: (() => Promise<void>)[] = [];
  return {
    api,
    async prepare() {
      await migrateDatabase(services.settings.DATABASE_URL);
      await services.images.check();
      loadVocabulary();
    },
    async listen(app = httpsOnly(services, api)) {
      const { port, stop } = await listen(services.settings, app);
      stoppers.push(stop);
      return port;
    },
    async startWorker() {
      stoppers.push(await startWorker(services));
    },
    async stop() {
      await Promise.all(stoppers.splice(0).map((stop) => stop()));
      await services.db.$client.end();
    },
  };
}
