import { UNREADABLE_LABEL } from '@dewprint/core/records';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useImperativeHandle } from 'react';
import { cannedReport } from '../fake/cannedReport.ts';
import { BLURRY } from '../fake/scans.ts';
import { openApp, relaunch, tap, tapReminder, type } from './support/index.tsx';

const { verdict } = cannedReport('');

async function chooseFromLibrary() {
  await tap('Scan');
  await tap('Library');
}

it('shows each stage on a slow connection, then the report', async () => {
  const { backend } = await openApp();
  await chooseFromLibrary();
  await act(async () => backend.mode.setState('slow'));
  await tap('Confirm');

  expect(await screen.findByLabelText('Uploading')).toBeOnTheScreen();
  await waitFor(() => {
    if (!screen.queryByLabelText('Reading label')) backend.letCallsThrough();
    expect(screen.getByLabelText('Reading label')).toBeOnTheScreen();
  });
  await act(async () => backend.mode.setState('online'));
  expect(await screen.findByText(verdict)).toBeOnTheScreen();
});

it('gives the reason and a retry for an unreadable photo', async () => {
  const { services } = await openApp();
  services.photos.pickFromLibrary.mockResolvedValue({ uri: BLURRY, width: 900, height: 1200 });
  await chooseFromLibrary();
  await tap('Confirm');

  expect(await screen.findByText(UNREADABLE_LABEL)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('keeps a confirmed photo through a failed upload and a restart', async () => {
  const { backend, services, account } = await openApp();
  await chooseFromLibrary();
  await act(async () => backend.mode.setState('offline'));
  await tap('Confirm');
  expect(await screen.findByText('No connection — try again')).toBeOnTheScreen();

  await relaunch(services);
  await tap('Scan');
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  await act(async () => backend.mode.setState('online'));
  await tap('Read 1 photo');

  expect(await screen.findByText(verdict)).toBeOnTheScreen();
  expect(account.records.list('scans')).toHaveLength(1);
  expect(
    (await services.photoFolder(account.id).names()).filter((name) => name.startsWith('waiting')),
  ).toEqual([]);
});

it('stores no scan when the upload is cancelled, and keeps the photo', async () => {
  const { backend, account } = await openApp();
  await chooseFromLibrary();
  await act(async () => backend.mode.setState('slow'));
  await tap('Confirm');
  await tap('Cancel');
  await act(async () => backend.mode.setState('online'));

  expect(await screen.findByRole('button', { name: 'Read 1 photo' })).toBeOnTheScreen();
  expect(account.records.list('scans')).toEqual([]);
});

it('cancels an upload that is left some other way, and keeps the photo', async () => {
  const { backend, account, services } = await openApp();
  await chooseFromLibrary();
  await act(async () => backend.mode.setState('slow'));
  await tap('Confirm');
  await screen.findByLabelText('Uploading');
  await tapReminder(services);
  await act(async () => backend.mode.setState('online'));

  await tap('Scan');
  expect(await screen.findByRole('button', { name: 'Read 1 photo' })).toBeOnTheScreen();
  expect(account.records.list('scans')).toEqual([]);
});

it('holds back a tap on the shutter until the camera is ready', async () => {
  const takePictureAsync = jest.fn(async () => ({ uri: 'file:///a.jpg', width: 3, height: 4 }));
  function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    return null;
  }
  await CameraView.withImplementation(Camera, async () => {
    await openApp();
    await tap('Scan');
    const layout = { width: 320, height: 400 };
    await fireEventAsync(await screen.findByTestId('fitted-box'), 'layout', {
      nativeEvent: { layout },
    });
    await tap('Take photo');
    expect(takePictureAsync).not.toHaveBeenCalled();

    await act(async () => CameraView.mock.lastCall[0].onCameraReady());
    expect(await screen.findByText('Crop the photo')).toBeOnTheScreen();
  });
});

it('opens the paywall when Pro lapses before a typed list is sent', async () => {
  const { account } = await openApp();
  await tap('Scan');
  await tap('Type it');
  await type('Ingredient list', 'Ingredients: Aqua, Glycerin, Niacinamide');
  account.proUntil = null;
  await tap('Get my report');
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('erases a photo that was waiting to join a deleted scan', async () => {
  const { services, account } = await openApp();
  const waiting = async () =>
    (await services.photoFolder(account.id).names()).filter((name) => name.startsWith('waiting'));
  await chooseFromLibrary();
  await tap('Confirm');
  await tap('Add a photo');
  await tap('Library');
  await tap('Keep and add another side');
  await screen.findByRole('button', { name: 'Read 1 photo' });
  await tap('Back');
  expect(await waiting()).toHaveLength(1);

  await tap('Delete');
  await tap('Delete scan');
  await waitFor(async () => expect(await waiting()).toEqual([]));
});

it('asks before a dismissed sheet loses a typed name', async () => {
  await openApp();
  await chooseFromLibrary();
  await tap('Confirm');
  await tap('Correct the list');
  await tap('Add an ingredient');
  await type('Name as printed', 'Linalool');
  await tap('Close');
  await tap('Keep it');
  expect(await screen.findByRole('button', { name: /Linalool/ })).toBeOnTheScreen();
});

it('carries on with a photo that was being picked when the system closed the app', async () => {
  const { services } = await openApp();
  services.photos.pickFromLibrary.mockReturnValue(new Promise(() => {}));
  services.photos.recoverPick.mockResolvedValue({
    uri: 'file:///label.jpg',
    width: 900,
    height: 1200,
  });
  await chooseFromLibrary();
  await relaunch(services);
  expect(await screen.findByText('Crop the photo')).toBeOnTheScreen();
});

it('explains a refused camera, and offers the library and the system settings', async () => {
  const refused = () => [{ granted: false, canAskAgain: false }, jest.fn(), jest.fn()];
  await useCameraPermissions.withImplementation(refused, async () => {
    const { services } = await openApp();
    await tap('Scan');
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    await tap('Open settings');
    expect(services.openSettings).toHaveBeenCalled();
    await tap('Choose a photo');
    expect(await screen.findByText('Crop the photo')).toBeOnTheScreen();
  });
});
