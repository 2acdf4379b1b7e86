import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, openTab, relaunch, tap } from './support/index.tsx';

const NOW_PRO = 'You now have Dewprint Pro';

async function openPaywall() {
  const app = await openApp({ pro: false });
  const { billing } = app.services;
  const api = app.backend.connect({ token: () => app.account.token, onRejected: () => {} });
  const pay = billing.purchase;
  jest.spyOn(billing, 'purchase');
  await openTab('Settings');
  await tap('Upgrade to Pro');
  return { ...app, billing, pay, plan: async () => (await api.account.me()).plan };
}

it('leaves the plan alone when a purchase is cancelled or refused, or nothing is restored', async () => {
  const { billing, plan } = await openPaywall();
  billing.purchase.mockResolvedValueOnce({ outcome: 'refused' });
  await tap('Subscribe');
  expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();

  billing.purchase.mockResolvedValueOnce({ outcome: 'cancelled' });
  await tap('Subscribe');
  await waitFor(() => expect(screen.queryByText(/didn’t go through/)).toBeNull());
  await screen.findByRole('button', { name: 'Restore', disabled: false });

  await tap('Restore');
  expect(await screen.findByText('No subscription to restore')).toBeOnTheScreen();
  expect(billing.purchase).toHaveBeenCalledTimes(2);
  expect(await plan()).toBe('free');
});

it('starts Pro for a pending purchase only once it is approved', async () => {
  const { services, account, billing, pay, plan } = await openPaywall();
  const onPurchase = jest.spyOn(billing, 'onPurchase');
  await relaunch(services);
  await tap('Scan');
  billing.purchase.mockResolvedValueOnce({ outcome: 'pending' });
  await tap('Subscribe');
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(await plan()).toBe('free');

  await pay(account.id);
  await act(async () => onPurchase.mock.lastCall[0]());
  expect(await screen.findByText('Scan a label')).toBeOnTheScreen();
});

it('credits at the next launch a purchase made just before a crash', async () => {
  const { services, account } = await openApp({ pro: false });
  await screen.findByRole('button', { name: 'Scan' });
  await services.billing.purchase(account.id);
  await relaunch(services);
  expect(await screen.findByText(NOW_PRO)).toBeOnTheScreen();
  expect(await services.billing.unfinished()).toEqual([]);
});

it('keeps a purchase through a lost connection, and never charges twice', async () => {
  const { backend, billing, pay } = await openPaywall();
  billing.purchase.mockImplementationOnce((accountId) => {
    backend.mode.setState('offline');
    return pay(accountId);
  });
  await tap('Subscribe');
  expect(await screen.findByText('Paid, but not confirmed yet')).toBeOnTheScreen();
  await tap('Try again');
  expect(await billing.unfinished()).toHaveLength(1);

  await act(async () => backend.mode.setState('online'));
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  expect(await billing.unfinished()).toEqual([]);
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

it('does not finish a purchase that the server refuses, nor let it hold up another', async () => {
  const { services, account } = await openApp({ pro: false });
  await screen.findByRole('button', { name: 'Scan' });
  const { purchase: refused } = await services.billing.purchase('no account');
  await services.billing.purchase(account.id);
  await relaunch(services);
  expect(await screen.findByText(NOW_PRO)).toBeOnTheScreen();
  expect(await services.billing.unfinished()).toEqual([refused]);
});

it('restores a subscription only once its own account is gone', async () => {
  const { backend, pay } = await openPaywall();
  const other = backend.createAccount();
  await pay(other.id);
  await tap('Restore');
  expect(await screen.findByText(/belongs to another Dewprint account/)).toBeOnTheScreen();

  await backend.connect({ token: () => other.token }).account.erase();
  await tap('Restore');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await tap('Manage subscription');
  expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

it('offers nothing to buy until the store has named its price', async () => {
  const { services } = await openApp({ pro: false });
  jest.spyOn(services.billing, 'getOffer').mockRejectedValueOnce(new Error('SKError 0'));
  await tap('Scan');
  expect(await screen.findByText('Can’t reach the App Store — try again')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  await tap('Retry');
  expect(await screen.findByText(/£4.99 a month/)).toBeOnTheScreen();
});
