import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Ink } from '#app/theme/index.ts';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';

interface Props {
  title?: string;
  back: boolean;
  actions?: ReactNode;
  ink: Ink;
}

export function ScreenHeader({ title, back, actions, ink }: Props) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !back && styles.topLevel]}>
      {back && (
        <IconButton
          icon="chevron-back"
          label="Back"
          ink={ink}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant={back ? 'heading' : 'display'} ink={ink} numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  topLevel: { paddingLeft: spacing.gutter, paddingTop: spacing.md },
  title: { flex: 1 },
});
