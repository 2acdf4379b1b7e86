import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useScrollEdges } from '#app/hooks/useScrollEdges.ts';
import { useSheetTurn } from '#app/store/overlays.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { IconButton } from './IconButton.tsx';
import { Snackbar } from './Snackbar.tsx';
import { Text } from './Text.tsx';

interface Props {
  title: string;
  /** The user dismissed it, or its screen has gone from view. */
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const sheet = useRef<ActionSheetRef>(null);
  const screen = use(NavigationContext);
  const hasTurn = useSheetTurn();
  const edges = useScrollEdges();

  useEffect(() => {
    if (!hasTurn) return;
    // The library would not know of a keyboard that is already up, and would open behind it.
    Keyboard.dismiss();
    sheet.current?.show();
  }, [hasTurn]);

  const close = useEffectEvent(onClose);
  useEffect(() => screen?.addListener('blur', () => close()), [screen]);

  return (
    <ActionSheet
      ref={sheet}
      onClose={() => onClose()}
      overlayColor={colours.dark}
      defaultOverlayOpacity={0.45}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss sheet' }}
      containerStyle={styles.sheet}
      ExtraOverlayComponent={<Snackbar inSheet />}
    >
      <View style={styles.head}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          ink="secondary"
          onPress={() => sheet.current?.hide()}
        />
      </View>
      <ScrollView
        {...edges}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={[styles.scroller, edges.style]}
        contentContainerStyle={[styles.content, footer ? styles.aboveFooter : null]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: corners.panel,
    borderTopRightRadius: corners.panel,
    backgroundColor: colours.white,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  aboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
