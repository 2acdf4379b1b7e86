import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';
import { useScrollEdges } from '#app/hooks/useScrollEdges.ts';

/** Room for a field's label above it, and for its error or suggestions below. */
const ROOM_ABOVE = 32;
const ROOM_BELOW = 160;

interface Props {
  contentStyle: ViewStyle;
  edgeColour: string;
  children: ReactNode;
}

/** Scrolls, and brings the field being typed in into view once the keyboard has taken its space. */
export function FormScroller({ contentStyle, edgeColour, children }: Props) {
  const navigation = useNavigation();
  const edges = useScrollEdges(edgeColour);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visibleHeight = useRef(0);

  function revealField() {
    if (!Keyboard.isVisible() || !navigation.isFocused() || !content.current) return;
    // The measurement fails, and nothing moves, for a field outside this view, such as a sheet's.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top - ROOM_ABOVE, top + height + ROOM_BELOW - visibleHeight.current);
        scroller.current?.scrollTo({ y: Math.max(0, y) });
      },
    );
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  });

  return (
    <ScrollView
      {...edges}
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grows}
      onLayout={(event) => {
        edges.onLayout(event);
        visibleHeight.current = event.nativeEvent.layout.height;
        revealField();
      }}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
});
