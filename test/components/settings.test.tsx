import { act, screen, waitFor } from '@testing-library/react-native';
import { openApp, openTab, tap } from './support/index.tsx';

async function openSettingsWithUnsentProfile() {
  const app = await openApp({ profile: null });
  await tap('Oily', 'radio');
  await act(async () => app.backend.mode.setState('offline'));
  await tap('Save');
  await openTab('Settings');
  return app;
}

it('asks before signing out with unsent writes, and then clears the phone', async () => {
  const { shelves } = await openSettingsWithUnsentProfile();
  const stored = () => [...shelves.values()].flatMap((shelf) => [...shelf.values()]).join();
  await tap(/Sign out/);
  expect(await screen.findByText(/would lose 1 change/)).toBeOnTheScreen();
  await tap('Stay signed in');
  expect(stored()).toContain('oily');

  await tap(/Sign out/);
  await tap('Sign out anyway');
  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  await waitFor(() => expect(stored()).toBe(''));
});

it('neither exports nor deletes offline, and says why', async () => {
  const { services } = await openSettingsWithUnsentProfile();
  await tap(/Delete account/);
  await tap('Delete my account');
  expect(await screen.findByText('No connection — try again')).toBeOnTheScreen();
  await tap('Keep my account');

  await tap(/Export all my data/);
  expect(await screen.findByText('No connection — try again')).toBeOnTheScreen();
  expect(services.sharing.file).not.toHaveBeenCalled();
});
