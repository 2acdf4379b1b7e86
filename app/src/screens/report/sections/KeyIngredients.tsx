import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Icon } from '#app/components/base/Icon.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { spacing } from '#app/theme/index.ts';
import { PersonalFact } from '../PersonalFact.tsx';
import { EVIDENCE_TITLES } from '../titles.ts';
import type { OpenReport } from '../useOpenReport.ts';

export function KeyIngredients({ report }: OpenReport) {
  const navigation = useAppNavigation();
  const { scanId, ingredients } = report;
  if (!ingredients.some(({ key }) => key)) return null;
  return (
    <Section title="Key ingredients">
      <Panel tight>
        <RowList>
          {ingredients.map(
            ({ key, name, role, evidence, whyItMatters, forYou }, index) =>
              key && (
                <Touchable
                  key={index}
                  style={styles.row}
                  onPress={() => navigation.push('Ingredient', { scanId, index })}
                >
                  <View style={styles.texts}>
                    <Text variant="strong">{name}</Text>
                    <Text variant="caption" ink="accent">
                      {evidence ? `${role} · ${EVIDENCE_TITLES[evidence]}` : role}
                    </Text>
                    <Text variant="caption" ink="secondary" numberOfLines={3}>
                      {whyItMatters}
                    </Text>
                    {forYou !== null && <PersonalFact fact={forYou} />}
                  </View>
                  <Icon name="chevron-forward" size={18} ink="secondary" />
                </Touchable>
              ),
          )}
        </RowList>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
