import { userSchema, type User } from '@dewprint/core/api';
import { createStore } from 'zustand';
import { failedWith, type ApiError } from '#app/api/ApiError.ts';
import type { Services } from '#app/services/index.ts';
import { eraseRecords } from '#app/store/records/index.ts';

const DEVICE_STORE = 'device';
const USER_KEY = 'user';
const TOKEN_KEY = 'session-token';

export interface SessionState {
  /** Whose data is on this phone. They stay when their sign-in expires, and so does their queue. */
  user: User | null;
  signedIn: boolean;
  /** Why the user is looking at the welcome screen again. */
  farewell: string | null;
}

export type Session = Awaited<ReturnType<typeof restoreSession>>;

/** Picks up where the last launch left off, without the network. */
export async function restoreSession(services: Services) {
  const { secrets, storage } = services;
  const device = await storage.open(DEVICE_STORE);
  const knownUser =
    userSchema.safeParse(JSON.parse(device.getString(USER_KEY) ?? 'null')).data ?? null;
  // The iOS keychain outlives an uninstall, so a token without its user is a leftover.
  if (!knownUser) await secrets.remove(TOKEN_KEY);
  let token = await secrets.get(TOKEN_KEY);

  const state = createStore<SessionState>(() => ({
    user: knownUser,
    signedIn: token !== null,
    farewell: null,
  }));
  const api = services.connectApi({
    token: () => token,
    onRejected: (error) => void handleRejection(error),
  });

  async function dropToken(farewell: string | null) {
    token = null;
    state.setState({ signedIn: false, farewell });
    await secrets.remove(TOKEN_KEY);
  }

  async function forgetAccount(farewell: string | null) {
    const { user } = state.getState();
    await dropToken(farewell);
    if (!user) return;
    await Promise.all([
      eraseRecords(storage, user.id),
      services.photoFolder(user.id).erase(),
      services.reminders.schedule([]),
    ]);
    device.remove(USER_KEY);
    state.setState({ user: null });
  }

  const handleRejection = (error: ApiError) =>
    error.code === 'account_deleted'
      ? forgetAccount('This account has been deleted.')
      : dropToken(
          'Your sign-in has expired. Sign in again to carry on: nothing on this phone is lost.',
        );

  function remember(user: User) {
    device.set(USER_KEY, JSON.stringify(user));
    state.setState({ user, signedIn: true, farewell: null });
  }

  return {
    api,
    state,

    async signIn(email: string, obtainToken: () => Promise<string>) {
      try {
        token = await obtainToken();
        const user = await api.account.me();
        // Should the app die here, the new token must not be found beside the previous user.
        device.remove(USER_KEY);
        await secrets.set(TOKEN_KEY, token);
        remember(user);
      } catch (error) {
        token = null;
        if (failedWith(error, 'account_not_found') && state.getState().user?.email === email)
          await forgetAccount(null);
        throw error;
      }
    },

    /** Reads the plan and the scans left afresh. */
    async refreshUser(): Promise<User> {
      const askedWith = token;
      const user = await api.account.me();
      if (token === askedWith) remember(user);
      return user;
    },

    async signOut() {
      // Offline, the token can't be revoked, but it is still gone from the phone.
      api.auth.signOut().catch(() => undefined);
      await forgetAccount(null);
    },

    async deleteAccount() {
      await api.account.erase();
      await forgetAccount('Your account has been deleted.');
    },
  };
}
