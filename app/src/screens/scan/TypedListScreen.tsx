import { labelTextSchema } from '@dewprint/core/api';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { failedWith } from '#app/api/ApiError.ts';
import { useApi } from '#app/api/useApi.ts';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { useLocalValue } from '#app/hooks/useLocalValue.ts';
import { useToday } from '#app/hooks/useToday.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useServices } from '#app/services/index.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { ScanLimitView } from './ScanLimitView.tsx';

/** Each text has an id of its own, so that sending it twice makes one scan. */
const draftSchema = z.object({ id: z.string(), text: z.string() });

export function TypedListScreen({ navigation }: ScreenProps<'TypedList'>) {
  const api = useApi();
  const store = useRecordStore();
  const today = useToday();
  const { newId } = useServices();
  const [draft, setDraft] = useLocalValue('scanText', draftSchema);
  const text = draft?.text ?? '';
  const sending = useMutation({
    mutationFn: async ({ id, text: labelText }: z.infer<typeof draftSchema>) => {
      await store.syncNow();
      await api.scans.create(id, { labelText }, today);
    },
    onSuccess: (_reply, { id }) => {
      setDraft(null);
      if (navigation.isFocused()) navigation.replace('Processing', { scanId: id });
    },
    onError: (error) => {
      if (failedWith(error, 'pro_required') && navigation.isFocused())
        navigation.navigate('Paywall');
    },
  });
  const problem = labelTextSchema.safeParse(text).error?.issues[0]?.message;

  if (failedWith(sending.error, 'scan_limit')) {
    return (
      <Screen>
        <ScanLimitView resetAt={sending.error.resetAt} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Type or paste a list"
      ground="white"
      footer={
        <>
          <FailureNotice error={sending.error} />
          <ActionButton
            label="Get my report"
            disabled={problem !== undefined}
            busy={sending.isPending}
            onPress={() => draft && sending.mutate(draft)}
          />
        </>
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
        onChangeText={(typed) => trySaving(() => setDraft({ id: newId(), text: typed }))}
        error={text ? problem : undefined}
        style={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { height: 220 },
});
