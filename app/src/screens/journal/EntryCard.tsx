import {
  linkedNames,
  SEVERITY_TITLES,
  tagsOf,
  type Entry,
  type ProductNames,
} from '@dewprint/core/insights';
import { listOf } from '@dewprint/core/text';
import { ENTRY_KIND_TITLES } from '@dewprint/core/titles';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { IconTile } from '#app/components/base/IconTile.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { UnsentMark } from '#app/components/domain/UnsentMark.tsx';
import { KIND_LOOKS } from '#app/journal/looks.ts';
import { colours, corners, shadows, spacing, tones } from '#app/theme/index.ts';
import { PhotoTile } from './photos/PhotoTile.tsx';

interface Props {
  entry: Entry;
  names: ProductNames;
}

export const EntryCard = memo(function EntryCard({ entry, names }: Props) {
  const navigation = useAppNavigation();
  const { id, kind, severity, note, photoIds } = entry;
  const gist = note || Object.values(tagsOf(entry)).flat().join(' · ');
  const products = linkedNames(entry, names);
  return (
    <Touchable
      testID="entry-card"
      onPress={() => navigation.navigate('Entry', { entryId: id })}
      style={styles.card}
    >
      <IconTile {...KIND_LOOKS[kind]} />
      <View style={styles.texts}>
        <Wrap style={styles.head}>
          <Text variant="strong">{ENTRY_KIND_TITLES[kind]}</Text>
          {severity !== null && (
            <Text variant="label" ink={tones[KIND_LOOKS[kind].tone].ink}>
              {SEVERITY_TITLES[severity - 1]}
            </Text>
          )}
          <UnsentMark kind="journal" recordKey={id} />
        </Wrap>
        {gist !== '' && (
          <Text variant="caption" ink="secondary" numberOfLines={2}>
            {gist}
          </Text>
        )}
        {products.length > 0 && (
          <Text variant="caption" ink="accent" numberOfLines={1}>
            {listOf(products, 1)}
          </Text>
        )}
      </View>
      {photoIds[0] !== undefined && <PhotoTile entryId={id} photoId={photoIds[0]} size={52} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    ...shadows.panel,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: corners.panel,
    backgroundColor: colours.white,
  },
  texts: { flex: 1, alignSelf: 'center', gap: 2 },
  head: { rowGap: 0 },
});
