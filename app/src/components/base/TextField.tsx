import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '#app/hooks/useAnnouncement.ts';
import { colours, corners, spacing, typeScale } from '#app/theme/index.ts';
import { Text } from './Text.tsx';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const footnote = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" ink="secondary">
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colours.secondary}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[typedText, styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {trailing}
      </View>
      {footnote !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          ink={error ? 'poor' : 'secondary'}
        >
          {footnote}
        </Text>
      )}
    </View>
  );
}

/** No line height, which pushes an input's text off centre on iOS. The box shows the focus. */
export const typedText = {
  flex: 1,
  minWidth: 0,
  fontFamily: typeScale.body.fontFamily,
  fontSize: 16,
  color: colours.ink,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corners.field,
    borderWidth: 1.5,
    borderColor: colours.outline,
    backgroundColor: colours.white,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.poor },
  input: { minHeight: 50, paddingHorizontal: spacing.lg },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
