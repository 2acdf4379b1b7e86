import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { corners, type Ink } from '#app/theme/index.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  ink?: Ink;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, ink, disabled, style }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round },
});
