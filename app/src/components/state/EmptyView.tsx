import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '#app/components/base/Icon.tsx';
import { IconTile } from '#app/components/base/IconTile.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { spacing, type Tone } from '#app/theme/index.ts';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyView({ icon, title, detail, tone, children }: Props) {
  return (
    <View style={styles.view}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" centred style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text ink="secondary" centred>
          {detail}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
