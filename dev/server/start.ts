import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createServer } from '@dewprint/server/createServer.ts';
import { createServices } from '@dewprint/server/global/services.ts';
import { readSettings } from '@dewprint/server/global/settings.ts';
import { testStores } from '@dewprint/test/fake/stores.ts';
import express from 'express';
import { MailDev } from 'maildev';
import { createDatabaseIfMissing, localDatabaseUrl } from './localDatabase.ts';
import { ensureLogins, FREE_LOGIN, LOGIN_PASSWORD, PRO_LOGIN } from './logins.ts';
import { startPreview } from './preview.ts';

const LOOPBACK = '127.0.0.1';
const port = Number(process.env.PORT || 3000);
const ports = { bundler: port + 1, inbox: port + 2, smtp: port + 3 };

async function start() {
  const settings = readSettings({
    HOST: process.env.HOST,
    PORT: String(port),
    DATABASE_URL: localDatabaseUrl(),
    SECRET_KEY: 'a-key-for-development-that-guards-nothing',
    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
    MAIL_FROM: 'Dewprint <hello@dewprint.test>',
    IMAGE_DIR: fileURLToPath(new URL('../../.data/images', import.meta.url)),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
  await createDatabaseIfMissing(settings.DATABASE_URL);

  const services = await createServices(settings, { stores: testStores });
  const server = createServer(services);
  const mail = new MailDev({
    smtp: ports.smtp,
    web: ports.inbox,
    ip: LOOPBACK,
    webIp: LOOPBACK,
    silent: true,
  });
  await Promise.all([server.prepare(), mail.start()]);
  await ensureLogins(services);
  await server.startWorker();

  const preview = startPreview(ports.bundler);
  process.on('exit', preview.stop);
  await server.listen(express().disable('x-powered-by').use(preview.routes, server.api));

  console.log(`Dewprint is running.
  Preview and API  http://${settings.HOST}:${port}
  Mail inbox       http://${LOOPBACK}:${ports.inbox}
  Logins           ${PRO_LOGIN} and ${FREE_LOGIN}, password ${LOGIN_PASSWORD}`);
  return server;
}

const server = await start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
await server.stop();
process.exit();
