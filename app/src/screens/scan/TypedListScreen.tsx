import { labelTextSchema } from '@dewprint/core/api';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { useTextDraft } from './drafts.ts';

export function TypedListScreen({ navigation }: ScreenProps<'TypedList'>) {
  const { scanId, text, write } = useTextDraft();
  const problem = labelTextSchema.safeParse(text).error?.issues[0]?.message;
  return (
    <Screen
      title="Type or paste a list"
      ground="white"
      footer={
        <ActionButton
          label="Get my report"
          disabled={problem !== undefined}
          onPress={() => scanId && navigation.navigate('Processing', { scanId, start: 'text' })}
        />
      }
    >
      <Text ink="secondary">
        Copy the whole list from the pack or a shop’s page, in the order printed. Put the product’s
        name and claims above it to have those checked too.
      </Text>
      <TextField
        label="Ingredient list"
        placeholder="Ingredients: Aqua, Glycerin, Niacinamide…"
        multiline
        autoFocus
        autoCorrect={false}
        spellCheck={false}
        value={text}
        onChangeText={write}
        error={text ? problem : undefined}
        style={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { height: 220 },
});
