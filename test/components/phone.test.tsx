import { Text } from '@dewprint/app/components/base/Text.tsx';
import { askToConfirm, showSnackbar } from '@dewprint/app/store/overlays.ts';
import { act, fireEvent, renderAsync, screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  PixelRatio,
  Platform,
} from 'react-native';
import { openApp, openTab, tap, tapReminder } from './support/index.tsx';

/** The window is 640 high. */
const KEYBOARD = { duration: 0, endCoordinates: { screenY: 400, height: 240 } };

const moveKeyboard = (way: 'Show' | 'Hide') =>
  act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${way}`, KEYBOARD);
    DeviceEventEmitter.emit(`keyboardDid${way}`, KEYBOARD);
  });

async function openSheet() {
  const app = await openApp();
  await openTab('Settings');
  await tap(/Delete account/);
  await screen.findByText('Delete your account?');
  return app;
}

async function openStepForm() {
  await openApp();
  await tap(/No routine yet/);
  await tap('Add a step');
  await screen.findByText('New step');
}

it('goes back one screen for a double tap', async () => {
  await openStepForm();
  const back = screen.getByRole('button', { name: 'Back' });
  await act(async () => {
    fireEvent.press(back);
    fireEvent.press(back);
  });
  expect(screen.getByText('Edit routine')).toBeOnTheScreen();
});

it('keeps a new screen and a message above a keyboard that is already up', async () => {
  await moveKeyboard('Show');
  await openStepForm();
  await act(async () => showSnackbar('Not saved'));
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 240 });
  expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: 240 + 92 });

  await moveKeyboard('Hide');
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
});

it('has the screen reader say why a form was not saved', async () => {
  await openStepForm();
  await tap('Save step');
  const { accessibilityHint: error } = screen.getByLabelText('Name').props;
  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(error);
});

it('puts the keyboard away for a sheet, and shows a message over the sheet', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();
  expect(dismiss).toHaveBeenCalled();

  await act(async () => showSnackbar('Not saved'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBe(
    screen.getByText('Not saved'),
  );
});

it('holds a question back until the open sheet has closed', async () => {
  await openSheet();
  await act(async () => void askToConfirm({ title: 'Sure?', message: '', confirmLabel: 'Yes' }));
  expect(screen.queryByText('Sure?')).toBeNull();
  await tap('Keep my account');
  expect(await screen.findByText('Sure?')).toBeOnTheScreen();
});

it('closes a sheet when a tap on a reminder opens Today', async () => {
  const { services } = await openSheet();
  await tapReminder(services);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it('acts once on the notification prompt, whose closing is also a return to the app', async () => {
  const { services } = await openApp();
  const { permission, requestPermission } = services.reminders;
  permission.mockResolvedValue('undecided');
  AppState.addEventListener.mockClear();
  await openTab('Settings');
  await tap('Reminders', 'switch');

  permission.mockClear();
  requestPermission.mockImplementation(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    return 'undecided';
  });
  await tap('Continue');
  expect(await screen.findByText('Notifications are turned off')).toBeOnTheScreen();
  expect(permission).toHaveBeenCalledTimes(1);
});

it('does not let the largest text size stretch a figure’s line', async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  await renderAsync(<Text variant="figure">72</Text>);
  expect(screen.getByText('72')).toHaveStyle({ fontSize: 56, lineHeight: 64 });
  expect(screen.getByText('72').props).toMatchObject(
    Platform.OS === 'android' ? { allowFontScaling: false } : { maxFontSizeMultiplier: 1 },
  );
});
