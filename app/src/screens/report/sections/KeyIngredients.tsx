import { sumOf } from '@dewprint/core/lists';
import { factorsNaming, type Report, type ReportIngredient } from '@dewprint/core/report';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Panel } from '#app/components/base/Panel.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import { spacing } from '#app/theme/index.ts';
import { PersonalFact } from '../PersonalFact.tsx';
import { EVIDENCE_TITLES } from '../titles.ts';
import type { OpenReport } from '../useOpenReport.ts';

const WIDEST_CARD = 300;
/** The gutter, the gap and a glimpse of the next card. */
const BESIDE_CARD = 72;

const pointsMovedBy = (report: Report, name: string): number =>
  sumOf(factorsNaming(report, name), ({ points }) => Math.abs(points));

function Card({ name, role, evidence, whyItMatters, forYou }: Omit<ReportIngredient, 'key'>) {
  return (
    <Panel style={styles.card}>
      <View>
        <Text variant="heading">{inMixedCase(name)}</Text>
        <Text variant="caption" ink="secondary">
          {evidence ? `${role} · ${EVIDENCE_TITLES[evidence]}` : role}
        </Text>
      </View>
      <Text variant="caption">{whyItMatters}</Text>
      {forYou !== null && <PersonalFact fact={forYou} />}
    </Panel>
  );
}

export function KeyIngredients({ report }: OpenReport) {
  const navigation = useAppNavigation();
  const screen = useWindowDimensions();
  const width = Math.min(WIDEST_CARD * screen.fontScale, screen.width - BESIDE_CARD);
  const cards = report.ingredients
    .flatMap(({ key, ...ingredient }, index) => (key ? { ingredient, index } : []))
    .sort(
      (a, b) => pointsMovedBy(report, b.ingredient.name) - pointsMovedBy(report, a.ingredient.name),
    );
  if (!cards.length) return null;
  return (
    <Section title="Key ingredients">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + spacing.md}
        decelerationRate="fast"
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {cards.map(({ ingredient, index }) => (
          <Touchable
            key={index}
            style={{ width }}
            onPress={() => navigation.push('Ingredient', { scanId: report.scanId, index })}
          >
            <Card {...ingredient} />
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, and has room below for the cards' shadows.
  strip: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
