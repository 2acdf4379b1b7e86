import { formatDate } from '@dewprint/core/titles';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { useUser } from '#app/store/session/hooks.ts';
import { corners, gradients, spacing } from '#app/theme/index.ts';

export function AccountHeader() {
  const { email, createdAt } = useUser();
  return (
    <View style={styles.header}>
      <LinearGradient {...gradients.brand} style={styles.avatar}>
        <Text aria-hidden variant="title" ink="onBrand">
          {email.charAt(0).toUpperCase()}
        </Text>
      </LinearGradient>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        <Text variant="caption" ink="secondary">
          Joined {formatDate(createdAt)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
  texts: { flex: 1 },
});
