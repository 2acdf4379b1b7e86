import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useScrollEdges } from '#app/hooks/useScrollEdges.ts';
import { spacing } from '#app/theme/index.ts';

/** Scrolls one of the journal's views beneath the switch between them. */
export function ViewScroller({ children }: { children: ReactNode }) {
  const edges = useScrollEdges();
  return (
    <ScrollView
      {...edges}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
});
