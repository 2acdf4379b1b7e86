import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardCover } from '#app/hooks/useKeyboardCover.ts';
import { colours, gradients, spacing } from '#app/theme/index.ts';
import { FormScroller } from './FormScroller.tsx';
import { ScreenHeader } from './ScreenHeader.tsx';

interface Props {
  title?: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** By default, every screen but a tab has a back button. */
  back?: boolean;
  ground?: 'page' | 'white' | 'dark';
  /** False for a screen that brings its own list or fills the space; it then has no gutter. */
  scrolls?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  back,
  ground = 'page',
  scrolls = true,
  footer,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const keyboardCover = useKeyboardCover();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  const paddingBottom = isTab
    ? Math.max(0, keyboardCover - tabBarHeight)
    : Math.max(insets.bottom, keyboardCover);
  const hasBack = back ?? !isTab;
  const isDark = ground === 'dark';
  return (
    <View
      testID="screen"
      style={[
        styles.fill,
        { backgroundColor: colours[ground], paddingTop: insets.top, paddingBottom },
      ]}
    >
      {isDark && <LinearGradient {...gradients.dusk} style={StyleSheet.absoluteFill} />}
      <StatusBarWhileFocused onDark={isDark} />
      {(hasBack || title !== undefined) && (
        <ScreenHeader
          title={title}
          back={hasBack}
          actions={actions}
          ink={isDark ? 'onDark' : 'ink'}
        />
      )}
      {scrolls ? (
        <FormScroller
          contentStyle={styles.content}
          edgeColour={isDark ? colours.glass : colours.divider}
        >
          {children}
        </FormScroller>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

function StatusBarWhileFocused({ onDark }: { onDark: boolean }) {
  return useIsFocused() && <StatusBar style={onDark ? 'light' : 'dark'} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
