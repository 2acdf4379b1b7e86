import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardCover } from '#app/hooks/useKeyboardCover.ts';
import { hideSnackbar, useOverlays } from '#app/store/overlays.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { ActionButton } from './ActionButton.tsx';
import { Text } from './Text.tsx';

/** Clears the tab bar and a pinned button alike. */
const LIFT = 92;
/** Clears the title of a sheet that fills the screen. */
const DROP = 64;

/** Shows what `showSnackbar` says. A sheet covers the whole app, so it carries one of its own. */
export function Snackbar({ inSheet = false }: { inSheet?: boolean }) {
  const snackbar = useOverlays((overlays) => overlays.snackbar);
  const isCovered = useOverlays(({ sheets }) => !inSheet && sheets.length > 0);
  const insets = useSafeAreaInsets();
  const keyboardCover = useKeyboardCover();
  if (!snackbar || isCovered) return null;

  const { message, action } = snackbar;
  const place = inSheet
    ? { top: insets.top + DROP }
    : { bottom: Math.max(insets.bottom, keyboardCover) + LIFT };
  return (
    <View
      role="status"
      testID="snackbar"
      style={[styles.bar, !action && styles.untouchable, place]}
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
    // Sets it off from the dark screens.
    borderWidth: 1,
    borderColor: colours.secondary,
    backgroundColor: colours.ink,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
