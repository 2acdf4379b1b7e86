import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '#app/components/base/Icon.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { colours, corners, gradients, spacing } from '#app/theme/index.ts';

interface Props {
  canShoot: boolean;
  canPick: boolean;
  onShoot: () => void;
  onPick: () => void;
  onType: () => void;
}

export function CaptureBar({ canShoot, canPick, onShoot, onPick, onType }: Props) {
  return (
    <View style={styles.bar}>
      <SideAction icon="images-outline" label="Library" disabled={!canPick} onPress={onPick} />
      <Touchable
        aria-label="Take photo"
        disabled={!canShoot}
        onPress={() => onShoot()}
        style={styles.shutter}
      >
        <LinearGradient {...gradients.brand} style={styles.core} />
      </Touchable>
      <SideAction icon="create-outline" label="Type it" onPress={onType} />
    </View>
  );
}

function SideAction({
  icon,
  label,
  ...press
}: {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable {...press} style={styles.side}>
      <Icon name={icon} ink="onDark" />
      <Text variant="label" ink="onDark">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  shutter: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderRadius: corners.round,
    borderWidth: 4,
    borderColor: colours.white,
  },
  core: { flex: 1, borderRadius: corners.round },
});
