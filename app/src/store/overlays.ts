import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface Overlays {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  snackbar: { message: string; action?: SnackbarAction } | null;
}

export const useOverlays = create<Overlays>(() => ({ question: null, snackbar: null }));

/** Asks in a sheet. Dismissing the sheet answers no. */
export const askToConfirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    useOverlays.getState().question?.answer(false);
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useOverlays.setState({ snackbar: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideSnackbar = (): void => useOverlays.setState({ snackbar: null });

export function clearOverlays(): void {
  useOverlays.getState().question?.answer(false);
  hideSnackbar();
}
