import { factorsNaming, SUB_SCORE_TITLES } from '@dewprint/core/report';
import { foldText } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { Icon, type IconName } from '#app/components/base/Icon.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { AvoidButton } from '#app/components/domain/AvoidButton.tsx';
import { Disclaimer } from '#app/components/domain/Disclaimer.tsx';
import { OtherProductsCard } from '#app/history/index.ts';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import { spacing } from '#app/theme/index.ts';
import { ListActions } from '../ListActions.tsx';
import { NoReportScreen } from '../NoReportScreen.tsx';
import { PointsPill } from '../PointsPill.tsx';
import { EVIDENCE_TITLES } from '../titles.ts';
import { useOpenReport } from '../useOpenReport.ts';
import { AvoidanceMatch } from './AvoidanceMatch.tsx';

function Topic({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <View style={styles.topic}>
      <View style={styles.topicHead}>
        <Icon name={icon} size={20} ink="accent" />
        <Text role="heading" variant="strong" style={styles.topicTitle}>
          {title}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}

export function IngredientScreen({ route, navigation }: ScreenProps<'Ingredient'>) {
  const { scanId, index } = route.params;
  const open = useOpenReport(scanId);
  const ingredient = open?.report.ingredients[index];
  if (!open || !ingredient) return <NoReportScreen />;

  const { scan, report, suspects } = open;
  const { name, inci, role, evidence, strength, forYou } = ingredient;
  const factors = factorsNaming(report, name);
  const isAvoided = open.avoidance.matches.some((match) => match.index === index);
  const suspicion = suspects.get(index);
  return (
    <Screen title="Ingredient">
      <View style={styles.head}>
        <Text role="heading" variant="title">
          {inMixedCase(name)}
        </Text>
        {inci !== null && !foldText(name).includes(foldText(inci)) && (
          <Text ink="secondary">Standard name: {inci}</Text>
        )}
        <Wrap>
          <StatusPill label={role} />
          {evidence && <StatusPill icon="school-outline" label={EVIDENCE_TITLES[evidence]} />}
          {strength !== null && <StatusPill label={`Stated at ${strength}%`} />}
          {ingredient.mayContain && <StatusPill label="May contain" />}
        </Wrap>
        <Text variant="caption" ink="secondary">
          Number {index + 1} of {report.ingredients.length} in {scan.productName}
        </Text>
      </View>

      <AvoidanceMatch {...open} index={index} />
      {suspicion !== undefined && (
        <Notice tone="mixed" icon="search" title="A suspect in your journal" detail={suspicion} />
      )}
      {(inci === null || ingredient.doubtful) && (
        <Notice title="Compare this name with the pack" detail="It may have been misread.">
          <ListActions scan={scan} />
        </Notice>
      )}

      <Panel tight>
        <RowList>
          <Topic icon="bulb-outline" title="Why it matters" text={ingredient.whyItMatters} />
          <Topic icon="eye-outline" title="What to watch for" text={ingredient.caution} />
          {inci !== null && (
            <Topic
              icon="person-circle-outline"
              title="For your skin"
              text={forYou ?? 'Your skin type and goals call for no extra caution.'}
            />
          )}
        </RowList>
      </Panel>
      {ingredient.general && inci !== null && (
        <Text variant="caption" ink="secondary">
          This is a general note on ingredients of its kind, worked out from the name.
        </Text>
      )}

      {inci !== null && !isAvoided && <AvoidButton name={inci} />}

      {factors.length > 0 && (
        <Section title="Its part in the score" hint="Points can be shared with other ingredients.">
          <Panel tight>
            <RowList>
              {factors.map(({ key, label, points }, place) => (
                <ListRow
                  key={place}
                  title={label}
                  detail={SUB_SCORE_TITLES[key]}
                  trailing={<PointsPill points={points} />}
                  onPress={() => navigation.push('SubScore', { scanId, key })}
                />
              ))}
            </RowList>
          </Panel>
        </Section>
      )}
      <OtherProductsCard scanId={scanId} name={name} />
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: spacing.sm },
  topic: { gap: spacing.xs, paddingVertical: spacing.lg },
  topicHead: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topicTitle: { flex: 1 },
});
