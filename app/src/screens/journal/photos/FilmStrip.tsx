import type { Entry } from '@dewprint/core/insights';
import { formatDate } from '@dewprint/core/titles';
import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { PhotoTile } from './PhotoTile.tsx';

export interface DatedPhoto {
  entry: Entry;
  photoId: string;
}

interface Props {
  photos: readonly DatedPhoto[];
  chosenId: string;
  onChoose: (photoId: string) => void;
}

export function FilmStrip({ photos, chosenId, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label="Photos" style={styles.strip}>
      <FlashList
        horizontal
        data={photos}
        keyExtractor={({ photoId }) => photoId}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: { entry, photoId } }) => (
          <Touchable
            role="radio"
            aria-label={formatDate(entry.date)}
            aria-checked={photoId === chosenId}
            onPress={() => onChoose(photoId)}
          >
            <View style={[styles.frame, photoId === chosenId && styles.chosen]}>
              <PhotoTile entryId={entry.id} photoId={photoId} size={64} />
            </View>
            <Text variant="tiny" ink="secondary" centred maxFontSizeMultiplier={1.5}>
              {dayjs(entry.date).format('D MMM')}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 100, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  frame: { padding: 2, borderWidth: 2, borderRadius: corners.button, borderColor: 'transparent' },
  chosen: { borderColor: colours.accent },
});
