import { addTags, isKnownTag, suggestTags, type TagSuggestion } from '@dewprint/core/avoidance';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { MIN_TOUCH, spacing } from '#app/theme/index.ts';

const MOST_SUGGESTIONS = 8;
const OFTEN_AVOIDED: TagSuggestion[] = [
  'Fragrance',
  'Essential oils',
  'Drying alcohols',
  'Retinoids',
  'Nuts',
  'Sulfates',
  'Parabens',
  'Lanolin',
  'Silicones',
].map((tag) => ({ tag, detail: null }));

interface Props {
  typed: string;
  added: readonly string[];
  onPick: (tag: string) => void;
}

/** One line of a fixed height, so that the input below it stays still while someone types. */
export function AvoidanceSuggestions({ typed, added, onPick }: Props) {
  const candidates = typed ? suggestTags(typed, MOST_SUGGESTIONS) : OFTEN_AVOIDED;
  const suggestions = candidates.filter(
    ({ tag }) => addTags(added, [tag]).tags.length > added.length,
  );
  const isUnknown = !candidates.length && !isKnownTag(typed);

  return (
    <View style={styles.line}>
      {isUnknown ? (
        <Text role="status" variant="caption" ink="mixed">
          No known ingredient has this name.
        </Text>
      ) : (
        <ScrollView
          key={typed}
          horizontal
          role="group"
          aria-label="Suggestions"
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.edgeToEdge}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map(({ tag, detail }) => (
            <ChoiceChip
              key={tag}
              role="button"
              icon="add"
              label={detail ? `${tag} (${detail})` : tag}
              onPress={() => onPick(tag)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_TOUCH, justifyContent: 'center', marginBottom: spacing.xs },
  edgeToEdge: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
