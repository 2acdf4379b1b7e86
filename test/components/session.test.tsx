import { act, screen, waitFor } from '@testing-library/react-native';
import { openApp, PASSWORD, relaunch, tap, type } from './support/index.tsx';

it('keeps what was saved offline through an expired sign-in', async () => {
  const { backend, account } = await openApp({ profile: null });
  await tap('Oily', 'radio');
  await act(async () => backend.mode.setState('offline'));
  await tap('Save');
  backend.endSession(account.token);
  await act(async () => backend.mode.setState('online'));

  expect(await screen.findByText(/sign-in has expired/)).toBeOnTheScreen();
  expect(account.records.list('profile')).toEqual([]);
  await tap('Sign in');
  await type('Password', PASSWORD);
  await tap('Sign in');
  await waitFor(() =>
    expect(account.records.list('profile')).toMatchObject([{ skinType: 'oily' }]),
  );
});

it('drops a token that outlived an uninstall', async () => {
  const { services, shelves } = await openApp();
  await screen.findByRole('button', { name: 'Scan' });
  await services.storage.erase('device');
  await relaunch(services);

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(shelves.get('secrets').size).toBe(0);
});

it('takes a locked keychain for a passing fault, not for a sign-out', async () => {
  const { services } = await openApp();
  await screen.findByRole('button', { name: 'Scan' });
  const reactReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  services.secrets.get.mockRejectedValueOnce(new Error('Locked'));
  await relaunch(services);
  await tap('Try again');
  reactReport.mockRestore();

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});
