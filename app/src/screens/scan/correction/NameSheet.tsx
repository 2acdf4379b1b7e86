import { identify, suggestIngredients } from '@dewprint/core/ingredients';
import { MAX_INGREDIENT_NAME_LENGTH } from '@dewprint/core/records';
import { listOf } from '@dewprint/core/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { askToConfirm } from '#app/store/overlays.ts';
import { splitNames } from './splitNames.ts';

const SUGGESTIONS = 4;

interface Props {
  position: number;
  /** Null for a name that is being added. */
  name: string | null;
  /** What takes the name's place: nothing, to remove it, or several, to split it. */
  onSave: (names: string[]) => void;
  onSaveAndAdd: (names: string[]) => void;
  onClose: () => void;
}

export function NameSheet(props: Props) {
  const { position, name, onSave, onClose } = props;
  const [edit, setEdit] = useState<{ position: number; text: string }>();
  const typed = edit?.position === position ? edit.text : (name ?? '');

  // A tap beside the sheet is also how people put the keyboard away.
  async function dismiss() {
    onClose();
    const names = splitNames(typed);
    if (!names.length || typed === name) return;
    const isKept = await askToConfirm({
      title: 'Keep what you typed?',
      message: listOf(names),
      confirmLabel: 'Keep it',
      cancelLabel: 'Discard',
    });
    if (isKept) onSave(names);
  }

  return (
    <Sheet
      title={name === null ? 'Add an ingredient' : 'Fix this name'}
      onClose={() => void dismiss()}
    >
      <NameForm
        key={position}
        {...props}
        typed={typed}
        setTyped={(text) => setEdit({ position, text })}
      />
    </Sheet>
  );
}

interface FormProps extends Props {
  typed: string;
  setTyped: (text: string) => void;
}

function NameForm({ name, typed, setTyped, onSave, onSaveAndAdd }: FormProps) {
  const names = splitNames(typed);
  const unknown = names.filter((each) => !identify(each));
  const last = names.at(-1);
  const suggestions = last
    ? suggestIngredients(last, SUGGESTIONS).filter((each) => each !== last)
    : [];

  return (
    <>
      <TextField
        label="Name as printed"
        hint={
          unknown.length > 0
            ? `We don’t know ${listOf(unknown.map((each) => `“${each}”`))}. Check the spelling against the pack.`
            : 'A comma splits it into two names.'
        }
        autoFocus={name === null}
        autoCorrect={false}
        autoCapitalize="words"
        maxLength={MAX_INGREDIENT_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => last && onSave(names)}
      />
      {suggestions.length > 0 && (
        <Wrap>
          {suggestions.map((suggestion) => (
            <ChoiceChip
              key={suggestion}
              role="button"
              label={suggestion}
              onPress={() => setTyped([...names.slice(0, -1), suggestion].join(', '))}
            />
          ))}
        </Wrap>
      )}
      <ActionButton label="Done" disabled={!last} onPress={() => onSave(names)} />
      <Wrap>
        <ActionButton
          label="Add one after it"
          kind="secondary"
          compact
          disabled={!last}
          onPress={() => onSaveAndAdd(names)}
          style={styles.share}
        />
        {name !== null && (
          <ActionButton
            label="Remove"
            kind="danger"
            compact
            onPress={() => onSave([])}
            style={styles.share}
          />
        )}
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1 },
});
