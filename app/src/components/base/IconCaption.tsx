import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Ink } from '#app/theme/index.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

interface Props {
  text: string;
  icon: IconName;
  ink: Ink;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconCaption({ text, icon, ink, iconSize = 16, style }: Props) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={iconSize} ink={ink} />
      <Text variant="caption" ink={ink} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
