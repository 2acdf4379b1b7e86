import { StyleSheet, TextInput, View } from 'react-native';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { typedText } from './TextField.tsx';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChangeText }: Props) {
  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={20} ink="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[typedText, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          ink="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: corners.tile,
    backgroundColor: colours.soft,
  },
  input: { minHeight: 48 },
});
