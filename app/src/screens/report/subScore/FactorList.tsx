import type { Report, ScoreFactor } from '@dewprint/core/report';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import { spacing } from '#app/theme/index.ts';
import { PersonalFact } from '../PersonalFact.tsx';
import { PointsPill } from '../PointsPill.tsx';

function TotalRow({ label, points }: Pick<ScoreFactor, 'label' | 'points'>) {
  return (
    <View accessible style={[styles.row, styles.line]}>
      <Text ink="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="heading" centred style={styles.total}>
        {points}
      </Text>
    </View>
  );
}

function FactorRow({ report, factor }: { report: Report; factor: ScoreFactor }) {
  const navigation = useAppNavigation();
  const { label, points, because, ingredients } = factor;

  function openIngredient(name: string) {
    const index = report.ingredients.findIndex((ingredient) => ingredient.name === name);
    navigation.push('Ingredient', { scanId: report.scanId, index });
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.line}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <PointsPill points={points} />
      </View>
      {because !== null && <PersonalFact fact={because} />}
      {ingredients.length > 0 && (
        <Wrap>
          {ingredients.map((name) => (
            <ChoiceChip
              key={name}
              role="button"
              label={inMixedCase(name)}
              onPress={() => openIngredient(name)}
            />
          ))}
        </Wrap>
      )}
    </View>
  );
}

interface Props {
  report: Report;
  score: number;
  factors: readonly ScoreFactor[];
}

/** A sum to read from top to bottom: the starting score, each factor, the result. */
export function FactorList({ report, score, factors }: Props) {
  const [start, ...rest] = factors;
  return (
    <Panel tight>
      <RowList>
        {start && <TotalRow label={start.label} points={start.points} />}
        {rest.map((factor, place) => (
          <FactorRow key={place} report={report} factor={factor} />
        ))}
        <TotalRow label="Your score" points={score} />
      </RowList>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  total: { minWidth: 48 },
});
