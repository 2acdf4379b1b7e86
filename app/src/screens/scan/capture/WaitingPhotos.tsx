import { countOf } from '@dewprint/core/text';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Icon } from '#app/components/base/Icon.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { useStoredPhoto } from '#app/hooks/useStoredPhoto.ts';
import { colours, corners } from '#app/theme/index.ts';

interface Props {
  names: string[];
  onRemove: (name: string) => void;
  onRead: () => void;
}

export function WaitingPhotos({ names, onRemove, onRead }: Props) {
  if (names.length === 0) return null;
  return (
    <Wrap>
      {names.map((name, index) => (
        <WaitingPhoto
          key={name}
          name={name}
          label={`Remove photo ${index + 1}`}
          onPress={() => onRemove(name)}
        />
      ))}
      <ActionButton
        label={`Read ${countOf(names.length, 'photo')}`}
        compact
        onPress={onRead}
        style={styles.read}
      />
    </Wrap>
  );
}

function WaitingPhoto({
  name,
  label,
  onPress,
}: {
  name: string;
  label: string;
  onPress: () => void;
}) {
  const uri = useStoredPhoto(name, null);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.photo}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.cross}>
        <Icon name="close" size={16} ink="onDark" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignItems: 'flex-end',
    borderRadius: corners.field,
    overflow: 'hidden',
    backgroundColor: colours.glass,
  },
  cross: { padding: 2, borderBottomLeftRadius: corners.field, backgroundColor: colours.scrim },
  read: { flexGrow: 1 },
});
