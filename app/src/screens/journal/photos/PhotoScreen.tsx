import { formatDate } from '@dewprint/core/titles';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { useRecord } from '#app/store/records/index.ts';
import { spacing } from '#app/theme/index.ts';
import { DeletedEntryScreen } from '../entry/DeletedEntryScreen.tsx';
import { WholePhoto } from './WholePhoto.tsx';

export function PhotoScreen({ route: { params }, navigation }: ScreenProps<'EntryPhoto'>) {
  const entry = useRecord('journal', params.entryId);
  if (!entry) return <DeletedEntryScreen />;
  const title = `Photo of ${formatDate(entry.date)}`;
  return (
    <Screen
      title={title}
      ground="dark"
      scrolls={false}
      footer={
        <ActionButton
          label="Compare with another"
          icon="git-compare-outline"
          kind="onDark"
          onPress={() => navigation.replace('ComparePhotos', { photoId: params.photoId })}
        />
      }
    >
      <View style={styles.frame}>
        <WholePhoto {...params} label={title} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, padding: spacing.sm },
});
