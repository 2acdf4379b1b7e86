import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { create } from 'zustand';

/** Only iOS tells of the keyboard before it moves. */
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

// Followed for the whole app: KeyboardAvoidingView misses a keyboard that was up before it mounted.
const useKeyboard = create<{ top: number }>((set) => {
  function move(event: KeyboardEvent, top: number) {
    Keyboard.scheduleLayoutAnimation(event);
    set({ top });
  }
  // With "Prefer Cross-Fade Transitions", iOS reports a keyboard that covers nothing at 0.
  Keyboard.addListener(`keyboard${TENSE}Show`, (event) =>
    move(event, event.endCoordinates.screenY || Infinity),
  );
  Keyboard.addListener(`keyboard${TENSE}Hide`, (event) => move(event, Infinity));
  return { top: Infinity };
});

/** How much of the app's height the keyboard hides. Neither platform resizes the window for it. */
export function useKeyboardCover(): number {
  const { y, height } = useSafeAreaFrame();
  return useKeyboard(({ top }) => Math.max(0, y + height - top));
}
