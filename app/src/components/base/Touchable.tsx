import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH } from '#app/theme/index.ts';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed when pressed or disabled. */
export function Touchable({ role = 'button', disabled, style, onPress, ...rest }: Props) {
  const screen = use(NavigationContext);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      // A screen takes taps until it has slid away, so a double tap would go on or back twice.
      onPress={(event) => (!screen || screen.isFocused()) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH, minHeight: MIN_TOUCH },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
