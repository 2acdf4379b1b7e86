import type { CoachSuggestion } from '@dewprint/core/records';
import { SLOT_TITLES } from '@dewprint/core/routine';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import type { IconName } from '#app/components/base/Icon.tsx';
import { IconTile } from '#app/components/base/IconTile.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { MIN_TOUCH, spacing, tones, type Tone } from '#app/theme/index.ts';
import type { Answer } from './useCoach.ts';

const LOOKS: Record<CoachSuggestion['action'], { title: string; icon: IconName; tone: Tone }> = {
  add: { title: 'Add', icon: 'add', tone: 'good' },
  remove: { title: 'Remove', icon: 'remove', tone: 'poor' },
  reorder: { title: 'Reorder', icon: 'swap-vertical', tone: 'accent' },
  swapSlot: { title: 'Swap slot', icon: 'swap-horizontal', tone: 'mixed' },
};

interface Props {
  suggestion: CoachSuggestion;
  busy: boolean;
  onAnswer: (answer: Answer) => void;
}

export function SuggestionCard({ suggestion, busy, onAnswer }: Props) {
  const { id, action, slot, text, reason, status } = suggestion;
  const { title, icon, tone } = LOOKS[action];
  return (
    <Panel>
      <View style={styles.head}>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text variant="label" ink={tones[tone].ink} style={styles.kind}>
          {title} · {SLOT_TITLES[slot]}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="strong">
          {text}
        </Text>
        <Text ink="secondary">{reason}</Text>
      </View>
      {status === 'open' ? (
        <Wrap>
          <ActionButton
            label="Dismiss"
            spokenLabel={`Dismiss: ${text}`}
            kind="plain"
            compact
            style={styles.answer}
            onPress={() => onAnswer({ id, status: 'dismissed' })}
          />
          <ActionButton
            label="Accept"
            spokenLabel={`Accept: ${text}`}
            kind="secondary"
            busy={busy}
            compact
            style={styles.answer}
            onPress={() => onAnswer({ id, status: 'accepted' })}
          />
        </Wrap>
      ) : (
        <View style={styles.answered}>
          {status === 'accepted' ? (
            <StatusPill tone="good" label="Accepted" />
          ) : (
            <StatusPill tone="neutral" icon="close-circle" label="Dismissed" />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  kind: { flex: 1 },
  texts: { gap: spacing.xs },
  answer: { flexGrow: 1 },
  answered: { minHeight: MIN_TOUCH, alignItems: 'flex-end', justifyContent: 'center' },
});
