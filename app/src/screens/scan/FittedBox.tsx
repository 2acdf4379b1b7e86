import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitInside } from '#app/lib/frames.ts';
import type { Size } from '#app/services/photos.ts';

interface Props {
  shape: Size;
  margin?: number;
  children: (size: Size) => ReactNode;
}

/** The largest box of this shape that the space allows, centred. */
export function FittedBox({ shape, margin, children }: Props) {
  const [space, setSpace] = useState<Size | null>(null);
  const size = space && fitInside(shape, space);
  return (
    <View
      testID="fitted-box"
      style={[styles.space, { margin }]}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      {size && <View style={[styles.box, size]}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
