import type { Api, Credentials } from '@dewprint/app/api/Api.ts';
import { ApiError, NO_CONNECTION, rejectsToken } from '@dewprint/app/api/ApiError.ts';
import { isPro } from '@dewprint/core/api';
import { RECORD_KINDS } from '@dewprint/core/records';
import { createStore } from 'zustand/vanilla';
import { createAccounts, describeUser } from './accounts.ts';
import { cannedSuggestions } from './coach.ts';
import { refuse } from './refusal.ts';

/** The whole API in memory. Offline, calls fail; when slow, they wait for `letCallsThrough`. */
export function createFakeBackend() {
  const accounts = createAccounts();
  const mode = createStore<'online' | 'slow' | 'offline'>(() => 'online');

  const waiting = [];
  const letCallsThrough = () => waiting.splice(0).forEach((arrive) => arrive());
  mode.subscribe(letCallsThrough);

  async function travel(signal?: AbortSignal) {
    if (mode.getState() === 'slow') await new Promise((resolve) => waiting.push(resolve));
    if (mode.getState() === 'offline') throw new ApiError('offline', NO_CONNECTION);
    if (signal?.aborted) throw new ApiError('cancelled', 'Cancelled');
  }

  function connect(credentials: Credentials): Api {
    const open =
      (answer) =>
      async (...args) => {
        const token = credentials.token();
        await travel(args.at(-1)?.signal);
        try {
          return answer(token, ...args);
        } catch (error) {
          if (rejectsToken(error) && token && token === credentials.token())
            credentials.onRejected(error);
          throw error;
        }
      };
    const signedIn = (answer) =>
      open((token, ...args) => answer(accounts.holderOf(token), ...args));
    const proOnly = (answer) =>
      signedIn((account, ...args) =>
        isPro(account.proUntil, new Date()) ? answer(account, ...args) : refuse('pro_required'),
      );
    const locate = (...path) => ({ uri: `https://dewprint.test/${path.join('/')}`, headers: {} });

    return {
      auth: {
        mailSignUpCode: open((_token, email) => accounts.mailCode(email, true)),
        mailSignInCode: open((_token, email) => accounts.mailCode(email, false)),
        signIn: open((_token, email, password) => accounts.signIn(email, password)),
        verify: open((_token, request) => accounts.verify(request)),
        signOut: open(accounts.endSession),
      },
      account: {
        me: signedIn(describeUser),
        changePassword: signedIn((account, { currentPassword, password }) => {
          if (account.password && account.password !== currentPassword) refuse('wrong_password');
          account.password = password;
        }),
        exportAll: signedIn(({ records }) =>
          Object.fromEntries(RECORD_KINDS.map((kind) => [kind, records.list(kind)])),
        ),
        erase: signedIn((account) => void (account.deleted = true)),
        verifyPurchase: signedIn(accounts.credit),
      },
      scans: {
        create: proOnly(({ scans }, id, source) => scans.create(id, source)),
        addPhotos: proOnly(({ scans }, id, photos) => scans.addPhotos(id, photos)),
        get: signedIn(({ scans }, id) => scans.get(id)),
        retry: proOnly(({ scans }, id) => scans.retry(id)),
        cancel: signedIn(({ scans }, id) => scans.cancel(id)),
        rebuild: proOnly(({ scans }, id, request) => scans.rebuild(id, request)),
        photoSource: locate,
        thumbnailSource: locate,
      },
      journalPhotos: {
        upload: signedIn(
          ({ records }, entryId) =>
            void (records.find('journal', entryId)?.record ?? refuse('not_found')),
        ),
        source: locate,
      },
      sync: signedIn(({ records }, request) => records.sync(request)),
      coach: proOnly(({ records }) => cannedSuggestions(records)),
      pageAddress: (page) => locate(page).uri,
    };
  }

  return {
    connect,
    mode,
    letCallsThrough,
    codeFor: accounts.codeFor,
    endSession: accounts.endSession,
    createAccount(options?: Parameters<typeof accounts.create>[0]) {
      const account = accounts.create(options);
      return Object.assign(account, { token: accounts.startSession(account) });
    },
  };
}
