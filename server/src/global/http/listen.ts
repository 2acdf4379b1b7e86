import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import express, { type Express, type Request } from 'express';
import { isLoopback } from '../network.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { SECOND } from '../time.ts';
import { answerErrors } from './errors.ts';

/** Longer than the minute for which proxies commonly reuse an idle connection. */
const KEEP_ALIVE = 65 * SECOND;
const TIME_TO_FINISH = 15 * SECOND;
const IDLE_CHECK_INTERVAL = 50;

function isLocal(request: Request): boolean {
  const isRelayedHttp = request.get('x-forwarded-proto') === 'http';
  const hops = [request.ip, request.socket.remoteAddress];
  return !isRelayedHttp && hops.every((hop) => hop && isLoopback(hop));
}

/** Refuses plain HTTP from anywhere but loopback. Only a declared proxy may vouch for a caller. */
export function httpsOnly({ settings, log }: Services, api: Express): Express {
  return express()
    .disable('x-powered-by')
    .set('trust proxy', settings.TRUSTED_PROXIES ?? false)
    .use((request, _response, next) => {
      if (request.secure || isLocal(request)) next();
      else next(new Refusal('https_required'));
    })
    .use(api, answerErrors(log));
}

async function createHttpServer({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings) {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return http.createServer();
  return https.createServer({
    cert: await readFile(TLS_CERT_FILE),
    key: await readFile(TLS_KEY_FILE),
  });
}

export async function listen(settings: Settings, app: Express) {
  const server = await createHttpServer(settings);
  server.keepAliveTimeout = KEEP_ALIVE;
  server.on('request', app).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');

  /** Takes no new connection, and lets requests under way finish. */
  async function stop() {
    const closingIdle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL);
    const deadline = setTimeout(() => server.closeAllConnections(), TIME_TO_FINISH);
    await once(server.close(), 'close');
    clearInterval(closingIdle);
    clearTimeout(deadline);
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
