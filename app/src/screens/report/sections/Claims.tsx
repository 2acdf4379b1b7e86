import type { ClaimVerdict, Report } from '@dewprint/core/report';
import { capitalise } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { StatusPill, TONE_ICONS } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { spacing, type Tone } from '#app/theme/index.ts';
import type { OpenReport } from '../useOpenReport.ts';

const VERDICT_TONES: Record<ClaimVerdict, Tone> = {
  consistent: 'good',
  inconsistent: 'poor',
  unclear: 'neutral',
};

/** A claim's text ends with the label's own words, bracketed, where they differ from its kind. */
const LABEL_WORDS = / \((“.+”)\)$/;

function ClaimRow({ text, verdict, reason }: Report['claims'][number]) {
  const [kind, labelWords] = text.split(LABEL_WORDS);
  const tone = VERDICT_TONES[verdict];
  return (
    <View accessible style={styles.row}>
      <Wrap style={styles.head}>
        <Text variant="strong">{kind}</Text>
        <StatusPill tone={tone} icon={TONE_ICONS[tone]} label={capitalise(verdict)} />
      </Wrap>
      {labelWords !== undefined && <Text variant="caption">The label says {labelWords}.</Text>}
      <Text variant="caption" ink="secondary">
        {reason}
      </Text>
    </View>
  );
}

export function Claims({ report }: OpenReport) {
  if (!report.claims.length) return null;
  return (
    <Section title="Claims on the label" hint="Each one held against the ingredient list.">
      <Panel tight>
        <RowList>
          {report.claims.map((claim) => (
            <ClaimRow key={claim.text} {...claim} />
          ))}
        </RowList>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  head: { justifyContent: 'space-between', gap: spacing.xs },
});
