import type { ClaimVerdict } from '@dewprint/core/report';
import { capitalise } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { StatusPill, TONE_ICONS } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { spacing, type Tone } from '#app/theme/index.ts';
import type { OpenReport } from '../useOpenReport.ts';

const VERDICT_TONES: Record<ClaimVerdict, Tone> = {
  consistent: 'good',
  inconsistent: 'poor',
  unclear: 'neutral',
};

export function Claims({ report }: OpenReport) {
  if (!report.claims.length) return null;
  return (
    <Section title="Claims on the label" hint="Each one held against the ingredient list.">
      <Panel tight>
        <RowList>
          {report.claims.map(({ text, verdict, reason }) => {
            const tone = VERDICT_TONES[verdict];
            return (
              <View key={text} accessible style={styles.row}>
                <View style={styles.head}>
                  <Text variant="strong">{text}</Text>
                  <StatusPill tone={tone} icon={TONE_ICONS[tone]} label={capitalise(verdict)} />
                </View>
                <Text variant="caption" ink="secondary">
                  {reason}
                </Text>
              </View>
            );
          })}
        </RowList>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
