import { DISCLAIMER } from '@dewprint/core/report';
import { StyleSheet } from 'react-native';
import { IconCaption } from '#app/components/base/IconCaption.tsx';
import { spacing } from '#app/theme/index.ts';

export function Disclaimer() {
  return <IconCaption text={DISCLAIMER} icon="medkit-outline" ink="secondary" style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
