import { useOverlays } from '#app/store/overlays.ts';
import { ActionButton } from './ActionButton.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

/** Shows what `askToConfirm` asks. */
export function ConfirmSheet() {
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <ActionButton
            label={confirmLabel}
            kind={destructive ? 'danger' : 'main'}
            onPress={() => answer(true)}
          />
          <ActionButton label={cancelLabel} kind="plain" onPress={() => answer(false)} />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
