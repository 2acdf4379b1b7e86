import { randomUUID } from 'node:crypto';
import { ApiError, NO_CONNECTION } from '@dewprint/app/api/ApiError.ts';
import { createHttpApi } from '@dewprint/app/api/httpApi.ts';
import { RecordStore } from '@dewprint/app/store/records/RecordStore.ts';
import type { SendSync } from '@dewprint/app/store/records/SyncEngine.ts';
import { keyOf, pathOf, RECORD_KINDS } from '@dewprint/core/records';
import { CrashingStore } from './CrashingStore.ts';

export const noConnection = () => Promise.reject(new ApiError('offline', NO_CONNECTION));

/** The app's own store, sync engine and HTTP client, on a clock and a network that a test controls. */
export class Phone {
  store: RecordStore;
  storage = new CrashingStore();
  clockError = 0;
  requests = 0;
  /** Takes a request to the server and brings back the reply. */
  readonly deliver: SendSync;
  /** What happens to the app's requests. */
  network: SendSync;

  constructor(
    private readonly server: { url: string; services: { now: () => Date } },
    public token: string,
  ) {
    const credentials = { token: () => this.token, onRejected() {} };
    const api = createHttpApi({ baseUrl: server.url, attachPhoto() {} }, credentials);
    this.network = this.deliver = (request) => api.sync(request);
    this.restart();
  }

  restart() {
    this.storage.writesBeforeCrash = Infinity;
    this.store = new RecordStore({
      storage: this.storage,
      now: () => new Date(this.server.services.now().getTime() + this.clockError),
      newId: randomUUID,
      sync: (request) => {
        this.requests += 1;
        return this.network(request);
      },
    });
  }

  get status() {
    return this.store.status.getState();
  }

  sync = () => this.store.syncNow();

  /** The server gets the request, and the phone no reply. */
  async syncAndLoseReply() {
    this.network = (request) => this.deliver(request).then(noConnection);
    await this.sync().catch(() => {});
    this.network = this.deliver;
  }

  /** Every record that its screens could show, by path. */
  contents() {
    const entries = RECORD_KINDS.flatMap((kind) =>
      this.store.list(kind).map((record) => {
        const key = keyOf(kind, record);
        const report = kind === 'scans' && { report: this.store.readReport(key) };
        return [pathOf(kind, key), { ...record, ...report }];
      }),
    );
    return Object.fromEntries(entries);
  }
}
