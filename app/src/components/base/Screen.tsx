import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const hasBack = back ?? !isTab;
  const isDark = ground === 'dark';
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colours[ground], paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      {isDark && <LinearGradient {...gradients.dusk} style={StyleSheet.absoluteFill} />}
      <StatusBarWhileFocused onDark={isDark} />
      {/* Android draws edge to edge and no longer resizes the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {(hasBack || title !== undefined) && (
          <ScreenHeader
            title={title}
            back={hasBack}
            actions={actions}
            ink={isDark ? 'onDark' : 'ink'}
          />
        )}
        {scrolls ? (
          <FormScroller contentStyle={styles.content}>{children}</FormScroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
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
