import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Log } from '../log.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { answerErrors } from './errors.ts';
import type { Route } from './route.ts';

/** A smaller reply arrives in one round trip anyway. */
const COMPRESS_ABOVE_BYTES = 14_000;

/** Logs the route's pattern and never the address asked for, which is the caller's text. */
const logRequests =
  (log: Log): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('finish', () => {
      const route = (request.route as Pick<Route, 'path'> | undefined)?.path;
      const ms = Math.round(performance.now() - started);
      log.info({ method: request.method, route, status: response.statusCode, ms }, 'Answered');
    });
    next();
  };

const serve =
  (services: Services, route: Route): RequestHandler =>
  async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const reply = await route.answer(services, request, response);
    if (!route.response) response.status(204).end();
    else if (typeof route.response === 'string') response.type(route.response).send(reply);
    else response.json(reply);
  };

export function createApp(services: Services, routes: readonly Route[]): Express {
  const app = express().disable('etag');
  app.use(logRequests(services.log), helmet(), compression({ threshold: COMPRESS_ABOVE_BYTES }));
  for (const route of routes) app[route.method](route.path, serve(services, route));
  app.use((_request, _response, next) => next(new Refusal('not_found')));
  return app.use(answerErrors(services.log));
}
