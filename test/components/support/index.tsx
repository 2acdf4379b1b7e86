import { App } from '@dewprint/app/app/App.tsx';
import type { Services } from '@dewprint/app/services/index.ts';
import { restoreSession } from '@dewprint/app/store/session/session.ts';
import { DEFAULT_PROFILE, PROFILE_KEY } from '@dewprint/core/records';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fake/api.ts';
import { createTestServices } from './services.ts';

export const PASSWORD = 'a long test password';

export const launch = (services: Services) => renderAsync(<App services={services} />);

export async function relaunch(services: Services) {
  await screen.unmountAsync();
  await launch(services);
}

/** Opens the whole app on the fake API, already signed in. */
export async function openApp({ pro = true, profile = {} } = {}) {
  const backend = createFakeBackend();
  const account = backend.createAccount({ pro, password: PASSWORD });
  if (profile)
    account.records.put('profile', PROFILE_KEY, { record: { ...DEFAULT_PROFILE, ...profile } });
  const { services, shelves } = createTestServices(backend);
  await (await restoreSession(services)).signIn(account.email, async () => account.token);
  await launch(services);
  return { backend, account, services, shelves };
}

export const tap = async (name: string | RegExp, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

export const openTab = async (name: string) =>
  fireEventAsync.press((await screen.findAllByText(name)).at(-1));

export const tapReminder = (services: Services) =>
  act(async () => services.reminders.onTap.mock.lastCall[0]());

export const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
