import { countOf } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Icon } from '#app/components/base/Icon.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import { corners, spacing, tones } from '#app/theme/index.ts';
import { markOf } from '../ingredient/marks.ts';
import { ListActions } from '../ListActions.tsx';
import type { OpenReport } from '../useOpenReport.ts';

export function IngredientList(open: OpenReport) {
  const navigation = useAppNavigation();
  const { scanId, ingredients, read } = open.report;
  return (
    <Section
      title={read === 'partial' ? 'Ingredients read so far' : 'All ingredients'}
      hint={`${countOf(ingredients.length, 'name')}, in the label’s order.`}
    >
      <Panel style={styles.list}>
        {ingredients.map(({ name, role, mayContain }, index) => {
          const mark = markOf(open, index);
          return (
            <Touchable
              key={index}
              style={[styles.row, mark?.highlights && { backgroundColor: tones[mark.tone].fill }]}
              onPress={() => navigation.push('Ingredient', { scanId, index })}
            >
              <Text variant="caption" ink="secondary" style={styles.place}>
                {index + 1}
              </Text>
              <View style={styles.body}>
                <View style={styles.texts}>
                  <Text variant="strong">{inMixedCase(name)}</Text>
                  <Text variant="caption" ink="secondary">
                    {mayContain ? `${role} · may contain` : role}
                  </Text>
                </View>
                {mark && (
                  <View style={mark.highlights && styles.flush}>
                    <StatusPill tone={mark.tone} icon={mark.icon} label={mark.label} />
                  </View>
                )}
              </View>
              <Icon name="chevron-forward" size={18} ink="secondary" />
            </Touchable>
          );
        })}
      </Panel>
      {read === 'complete' && <ListActions scan={open.scan} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2, padding: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: corners.tile,
  },
  place: { minWidth: 20, textAlign: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // The pill has the row's own tint, so its padding would look like an indent.
  flush: { marginHorizontal: -spacing.sm },
  texts: { flexShrink: 1 },
});
