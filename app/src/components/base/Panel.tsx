import { StyleSheet, View, type ViewProps } from 'react-native';
import { colours, corners, shadows, spacing } from '#app/theme/index.ts';

interface Props extends ViewProps {
  /** For a panel of rows, which bring their own height. */
  tight?: boolean;
}

export function Panel({ tight, style, ...rest }: Props) {
  return <View style={[styles.panel, tight && styles.tight, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.panel,
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: corners.panel,
    backgroundColor: colours.white,
  },
  tight: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
