import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '#app/theme/index.ts';
import { Text } from './Text.tsx';

interface Props {
  title: string;
  hint?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, trailing, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {hint !== undefined && (
            <Text variant="caption" ink="secondary">
              {hint}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
