import { useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const READING_MS = 4000;
const ACTING_MS = 8000;
/** iOS dismisses a sheet some time after it unmounts, and tells nobody when it has finished. */
const DISMISSAL_MS = 100;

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
  /** The ids of the mounted sheets, of which the first is showing. */
  sheets: string[];
}

export const useOverlays = create<Overlays>(() => ({ question: null, snackbar: null, sheets: [] }));

/** Whether a sheet may show. iOS drops a second one for good, so each waits for its turn. */
export function useSheetTurn(): boolean {
  const id = useId();
  useEffect(() => {
    useOverlays.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    const leave = () =>
      useOverlays.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== id) }));
    return () => void setTimeout(leave, DISMISSAL_MS);
  }, [id]);
  return useOverlays(({ sheets }) => sheets[0] === id);
}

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

let snackbarTimer: ReturnType<typeof setTimeout> | undefined;

export function showSnackbar(message: string, action?: SnackbarAction): void {
  clearTimeout(snackbarTimer);
  snackbarTimer = setTimeout(hideSnackbar, action ? ACTING_MS : READING_MS);
  useOverlays.setState({ snackbar: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideSnackbar(): void {
  clearTimeout(snackbarTimer);
  useOverlays.setState({ snackbar: null });
}

export function clearOverlays(): void {
  useOverlays.getState().question?.answer(false);
  hideSnackbar();
}
