import { describeBadDays, type Candidate } from '@dewprint/core/history';
import { listOf } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { IconCaption } from '#app/components/base/IconCaption.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { TONE_ICONS } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import { spacing, tones, type Tone } from '#app/theme/index.ts';
import { LetterBadge } from './LetterBadge.tsx';

const SUSPECTS_NAMED = 3;

type Remark = [tone: Tone, text: string];

function remarksOn(candidate: Candidate, hasAvoidances: boolean): Remark[] {
  const { avoided, entries, unsuited, suspects, superseded, report } = candidate;
  const { found, unsure } = avoided;
  const badDays = describeBadDays(entries);
  const remarks: (Remark | false)[] = [
    found.length > 0 && ['poor', `Contains ${listOf(found.map(inMixedCase))}, which you avoid`],
    unsure.length > 0 && ['mixed', `Can’t rule out ${listOf(unsure)}`],
    hasAvoidances && !found.length && !unsure.length && ['good', 'No avoided ingredients found'],
    !hasAvoidances && ['neutral', 'You have no avoidances to check for'],
    report.read === 'partial' && ['mixed', 'Only part of the list was read'],
    ...report.alerts.map((alert): Remark => ['poor', alert]),
    badDays !== '' && ['poor', `Linked to ${badDays} in your journal`],
    unsuited && ['poor', 'You marked it “Didn’t suit me”'],
    suspects.length > 0 && ['mixed', `Your journal suspects ${listOf(suspects, SUSPECTS_NAMED)}`],
    superseded && ['mixed', 'A newer scan lists other ingredients'],
  ];
  return remarks.filter((remark) => remark !== false);
}

interface Props {
  candidates: readonly Candidate[];
  hasAvoidances: boolean;
}

export function WatchList({ candidates, hasAvoidances }: Props) {
  return (
    <Section title="What to watch for">
      <Panel tight>
        <RowList>
          {candidates.map((candidate) => (
            <View key={candidate.letter} style={styles.product}>
              <LetterBadge letter={candidate.letter} />
              <View style={styles.remarks}>
                <Text variant="strong">{candidate.scan.productName}</Text>
                {remarksOn(candidate, hasAvoidances).map(([tone, text]) => (
                  <IconCaption
                    key={text}
                    text={text}
                    icon={TONE_ICONS[tone]}
                    ink={tones[tone].ink}
                  />
                ))}
              </View>
            </View>
          ))}
        </RowList>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  product: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  remarks: { flex: 1, gap: spacing.xs },
});
