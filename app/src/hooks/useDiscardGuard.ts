import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '#app/store/overlays.ts';

/**
 * Asks before the back button or gesture throws unsaved changes away.
 * Returns the function to call after saving, just before leaving.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void askToConfirm({
      title: 'Discard changes?',
      message: 'What you changed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => {
    saved.current = true;
  };
}
