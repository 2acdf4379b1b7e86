import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideSnackbar, useOverlays } from '#app/store/overlays.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { ActionButton } from './ActionButton.tsx';
import { Text } from './Text.tsx';

const READING_MS = 4000;
const ACTING_MS = 8000;
/** Clears the tab bar and a pinned button alike. */
const LIFT = 92;

/** Shows what `showSnackbar` says. */
export function Snackbar() {
  const snackbar = useOverlays((overlays) => overlays.snackbar);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(hideSnackbar, snackbar.action ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <View
      role="status"
      style={[styles.bar, !action && styles.untouchable, { bottom: insets.bottom + LIFT }]}
    >
      <Text ink="onDark" style={styles.message}>
        {message}
      </Text>
      {action && (
        <ActionButton
          label={action.label}
          kind="onDark"
          compact
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: corners.button,
    backgroundColor: colours.ink,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
