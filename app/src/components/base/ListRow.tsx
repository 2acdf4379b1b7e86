import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '#app/theme/index.ts';
import { Icon, type IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  title: string;
  /** Cuts a long title short, where it is a name that is given whole elsewhere. */
  titleLines?: number;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands where the icon would. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: Props) {
  const { title, titleLines, detail, icon, tone, leading, trailing, onPress } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={40} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={titleLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" ink="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
