import { once } from 'node:events';
import { httpsOnly } from '@dewprint/server/global/http/listen.ts';
import express from 'express';
import { expect, it } from 'vitest';
import { createClient } from './support/client.ts';

const [PROXY, CALLER] = ['192.0.2.1', '198.51.100.7'];
const forwarded = (ip: string, protocol: string) => ({
  'x-forwarded-for': ip,
  'x-forwarded-proto': protocol,
});

it.each([
  ['loopback', '127.0.0.1', {}, 204],
  ['loopback on a dual-stack socket', '::ffff:127.0.0.1', {}, 204],
  ['an undeclared proxy on loopback', '127.0.0.1', forwarded(CALLER, 'http'), 403],
  ['elsewhere', CALLER, {}, 403],
  ['elsewhere, posing as a proxy', CALLER, forwarded('127.0.0.1', 'https'), 403],
  ['the proxy, for a caller on HTTPS', PROXY, forwarded(CALLER, 'https'), 204],
  ['the proxy, for a caller on HTTP', PROXY, forwarded(CALLER, 'http'), 403],
  ['the proxy, for a caller on its own loopback', PROXY, { 'x-forwarded-for': '127.0.0.1' }, 403],
])('answers plain HTTP from %s', async (_, peer, headers, status) => {
  const api = express().get('/', (_request, response) => response.sendStatus(204));
  const server = httpsOnly({ settings: { TRUSTED_PROXIES: PROXY } }, api).listen(0, '127.0.0.1');
  // The call stays on loopback, and only the socket's account of its peer changes.
  server.on('connection', (socket) =>
    Object.defineProperty(socket, 'remoteAddress', { value: peer }),
  );
  await once(server, 'listening');
  const client = createClient(`http://127.0.0.1:${server.address().port}`, undefined, headers);
  const reply = await client.get('/');
  server.close();
  expect(reply.status).toBe(status);
});
