import { createServer } from './createServer.ts';
import { isLoopback } from './global/network.ts';
import { createServices } from './global/services.ts';
import { readSettings, type Settings } from './global/settings.ts';

function requireEncryption({ HOST, TLS_CERT_FILE, TRUSTED_PROXIES }: Settings) {
  if (isLoopback(HOST) || TLS_CERT_FILE || TRUSTED_PROXIES) return;
  throw new Error(
    'A HOST beyond loopback needs TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES',
  );
}

async function start() {
  const settings = readSettings(process.env);
  const role = settings.ROLE;
  if (role !== 'worker') requireEncryption(settings);
  const services = await createServices(settings);
  const server = createServer(services);
  await server.prepare();
  if (role !== 'api') await server.startWorker();
  const port = role === 'worker' ? undefined : await server.listen();
  services.log.info({ role, port }, 'Started');
  return { server, log: services.log };
}

const { server, log } = await start().catch((error: NodeJS.ErrnoException) => {
  console.error(`Dewprint cannot start. ${error.message || error.code}`);
  process.exit(1);
});

// Node's own report would print the error's message, which may hold a user's text.
process.on('uncaughtException', (error) => {
  log.fatal({ error }, 'Crashed');
  process.exit(1);
});

// The handlers stay, because npm repeats a signal that its process group receives.
await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
log.info('Stopping');
await server.stop();
