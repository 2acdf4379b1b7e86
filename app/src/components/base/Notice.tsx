import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '#app/hooks/useAnnouncement.ts';
import { colours, corners, spacing, tones, type Tone } from '#app/theme/index.ts';
import { Icon, type IconName } from './Icon.tsx';
import { TONE_ICONS } from './StatusPill.tsx';
import { Text } from './Text.tsx';

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions or further lines. */
  children?: ReactNode;
}

export function Notice({
  title,
  detail,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  children,
}: Props) {
  const { ink, fill } = tones[tone];
  // These fills are close to the page's own lavender.
  const isPale = tone === 'accent' || tone === 'neutral';
  return (
    <View
      role={tone === 'poor' ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: fill, borderColor: isPale ? colours.divider : fill },
      ]}
    >
      <View style={styles.head}>
        <Icon name={icon} size={22} ink={ink} />
        <View style={styles.texts}>
          <Text variant="strong" ink={ink}>
            {title}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Shows why a save or a call failed, and nothing while there is no failure. */
export function FailureNotice({ error }: { error: Error | null }) {
  useAnnouncement(error?.message);
  return error && <Notice tone="poor" title={error.message} />;
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg - 1, borderRadius: corners.tile, borderWidth: 1 },
  head: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
