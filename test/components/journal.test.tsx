import { ApiError } from '@dewprint/app/api/ApiError.ts';
import { PHOTO_LIMIT_REACHED } from '@dewprint/core/insights';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openApp, openTab, relaunch, tap, type } from './support/index.tsx';

it('lets a screen reader set the severity, which then shows in the trends', async () => {
  await openApp();
  await tap('Breakout');
  const slider = await screen.findByRole('slider', { name: 'Severity' });
  for (const actionName of [...Array(5).fill('increment'), 'decrement']) {
    await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(slider).toHaveAccessibilityValue({ text: 'Severe, 4 of 5' });

  await tap('Save entry');
  await tap('Back');
  await openTab('Journal');
  await tap('Trends', 'radio');
  const chart = await screen.findByLabelText(/^Mean severity/);
  await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.getByText('4.0 of 5')).toBeOnTheScreen();
});

it('collects a photo after the system closed the app behind its camera', async () => {
  const { services } = await openApp();
  services.photos.takeWithSystemCamera.mockReturnValue(new Promise(() => {}));
  services.photos.recoverPick.mockResolvedValue({ uri: 'file:///cheek.jpg', width: 3, height: 4 });
  await tap('Reaction');
  await type('Note', 'Left cheek');
  await tap('Take photo');

  await relaunch(services);
  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Left cheek')).toBeOnTheScreen();
});

it('retries a photo through an outage, and sets a refused one aside in view', async () => {
  const { services, backend } = await openApp();
  const upload = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('unavailable', 'Unavailable'))
    .mockRejectedValueOnce(new ApiError('too_large', PHOTO_LIMIT_REACHED));
  services.connectApi = (credentials) => {
    const api = backend.connect(credentials);
    return { ...api, journalPhotos: { ...api.journalPhotos, upload } };
  };
  await relaunch(services);
  await tap('Reaction');
  for (const count of [1, 2]) {
    await tap('Choose photo');
    await screen.findByLabelText(`Remove photo ${count}`);
    await screen.findByRole('button', { name: 'Choose photo', busy: false });
  }
  await tap('Save entry');

  expect(await screen.findByText(PHOTO_LIMIT_REACHED)).toBeOnTheScreen();
  expect(await screen.findByText('1 photo not sent yet')).toBeOnTheScreen();
  await tap('Send it again');
  await waitFor(() => expect(screen.queryByText(/not sent yet/)).not.toBeOnTheScreen());
  const [first, retried, second, resent] = upload.mock.calls.map(([, photoId]) => photoId);
  expect([retried, resent]).toEqual([first, first]);
  expect(second).not.toBe(first);
});
