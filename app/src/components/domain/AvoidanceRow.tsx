import { describeTag } from '@dewprint/core/avoidance';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Icon } from '#app/components/base/Icon.tsx';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { colours, corners, spacing, tones } from '#app/theme/index.ts';

interface Props {
  tag: string;
  onCorrect: (correction: string) => void;
  onRemove: () => void;
}

export function AvoidanceRow({ tag, onCorrect, onRemove }: Props) {
  const { isKnown, summary, didYouMean } = describeTag(tag);
  return (
    <View role="group" aria-label={tag} style={[styles.row, !isKnown && styles.unknown]}>
      <View style={styles.texts}>
        <View style={styles.title}>
          {!isKnown && <Icon name="help-circle" size={18} ink="mixed" />}
          <Text variant="strong" style={styles.name}>
            {tag}
          </Text>
        </View>
        <Text
          role={isKnown ? undefined : 'alert'}
          variant="caption"
          ink={isKnown ? 'secondary' : 'ink'}
        >
          {summary}
        </Text>
        {didYouMean !== null && (
          <View style={styles.correction}>
            <ChoiceChip
              role="button"
              label={`Did you mean ${didYouMean}?`}
              onPress={() => onCorrect(didYouMean)}
            />
          </View>
        )}
      </View>
      <IconButton icon="close" ink="secondary" label={`Remove ${tag}`} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: corners.field,
    backgroundColor: colours.page,
  },
  unknown: { backgroundColor: tones.mixed.fill },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  correction: { alignItems: 'flex-start', marginTop: spacing.sm },
});
