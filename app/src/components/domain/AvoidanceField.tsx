import { addTags, splitTags } from '@dewprint/core/avoidance';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { spacing } from '#app/theme/index.ts';
import { AvoidanceRow } from './AvoidanceRow.tsx';
import { AvoidanceSuggestions } from './AvoidanceSuggestions.tsx';

interface Props {
  tags: readonly string[];
  /** Text that is typed but not yet added comes as the last tag, so saving at any time keeps it. */
  onChange: (tags: string[]) => void;
}

interface Draft {
  text: string;
  /** The tag that stands for the text in `tags`, if it makes a valid new one. */
  tag?: string;
  error?: string;
}

export function AvoidanceField({ tags, onChange }: Props) {
  const [draft, setDraft] = useState<Draft>({ text: '' });
  const added = tags.filter((tag) => tag !== draft.tag);

  function update(nextAdded: readonly string[], text: string, error?: string) {
    const withDraft = addTags(nextAdded, [text]);
    const isBarelyStarted = text.trim().length === 1;
    setDraft({
      text,
      tag: withDraft.tags[nextAdded.length],
      error: error ?? (isBarelyStarted ? undefined : withDraft.error),
    });
    onChange(withDraft.tags);
  }

  /** Whatever can't be added stays in the field, beside the reason. */
  function add(finished: readonly string[], unfinished = '') {
    const { tags: nextAdded, refused, error } = addTags(added, finished);
    update(nextAdded, [...refused, unfinished].filter(Boolean).join(', '), error);
  }

  function type(text: string) {
    const finished = splitTags(text);
    const unfinished = finished.pop()?.trimStart();
    add(finished, unfinished);
  }

  function replace(tag: string, replacements: string[]) {
    const others = added.filter((other) => other !== tag);
    update(addTags(others, replacements).tags, draft.text);
  }

  const addDraft = () => add(splitTags(draft.text));

  return (
    <View style={styles.field}>
      {/* Above the input, where the keyboard can't cover them. */}
      <AvoidanceSuggestions typed={draft.text} added={added} onPick={(tag) => add([tag])} />
      <TextField
        label="Ingredient to avoid"
        placeholder="A name or a family"
        hint="Separate several with commas."
        value={draft.text}
        error={draft.error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior={draft.text ? 'submit' : 'blurAndSubmit'}
        onChangeText={type}
        onSubmitEditing={addDraft}
        trailing={
          <IconButton
            icon="add-circle"
            ink="accent"
            label="Add avoidance"
            disabled={!draft.text}
            onPress={addDraft}
          />
        }
      />
      {[...added].reverse().map((tag) => (
        <AvoidanceRow
          key={tag}
          tag={tag}
          onCorrect={(correction) => replace(tag, [correction])}
          onRemove={() => replace(tag, [])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
