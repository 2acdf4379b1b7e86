import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '#app/theme/index.ts';

/** A row of chips, pills or buttons that runs on to further lines. */
export function Wrap({ style, ...rest }: ViewProps) {
  return <View style={[styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
