import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

const POSTGRES_PORT = 5432;

/** A TCP relay on loopback in front of a service, so that a test can cut the line to it. */
export async function startRelay(serviceUrl: string) {
  const { hostname, port } = new URL(serviceUrl);
  const callers = new Set<Socket>();
  let isCut = false;

  const relay = createServer({ noDelay: true }, (caller) => {
    if (isCut) return caller.resetAndDestroy();
    const service = connect({ host: hostname, port: Number(port) || POSTGRES_PORT, noDelay: true });
    const hangUp = () => {
      callers.delete(caller.destroy());
      service.destroy();
    };
    callers.add(caller.on('error', hangUp).on('close', hangUp));
    caller.pipe(service.on('error', hangUp)).pipe(caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const caller of callers) caller.destroy();
  }

  return {
    url: Object.assign(new URL(serviceUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut,
    mend: () => void (isCut = false),
    async stop() {
      cut();
      await once(relay.close(), 'close');
    },
  };
}
