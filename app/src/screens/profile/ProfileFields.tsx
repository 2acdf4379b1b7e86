import {
  GOALS,
  SKIN_TYPES,
  type Sensitivity,
  type SkinProfile,
  type SkinType,
} from '@dewprint/core/records';
import { StyleSheet, View } from 'react-native';
import { ChoiceCard } from '#app/components/base/ChoiceCard.tsx';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Segments } from '#app/components/base/Segments.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { AvoidanceField } from '#app/components/domain/AvoidanceField.tsx';
import { GOAL_TITLES, SENSITIVITY_TITLES, SKIN_TYPE_TITLES } from './titles.ts';
import { toggled } from '#app/lib/toggled.ts';
import { spacing } from '#app/theme/index.ts';

const SKIN_TYPE_SIGNS: Record<SkinType, string> = {
  dry: 'Feels tight or flaky, above all after washing',
  oily: 'Shines all over by midday',
  combination: 'Oily forehead and nose, drier cheeks',
  normal: 'Rarely feels dry or oily',
  sensitive: 'Stings or reddens easily',
};

const SENSITIVITY_SIGNS: Record<Sensitivity, string> = {
  low: 'New products almost never bother it.',
  medium: 'A strong product sometimes stings or reddens it.',
  high: 'It often reacts, even to mild products.',
};

export type ProfileAnswers = Omit<SkinProfile, 'skinType'> & { skinType?: SkinType };

interface Props {
  answers: ProfileAnswers;
  onChange: (change: Partial<SkinProfile>) => void;
}

export function ProfileFields({ answers, onChange }: Props) {
  return (
    <>
      <Section title="What is your skin type?">
        <View role="radiogroup" aria-label="Skin type" style={styles.cards}>
          {SKIN_TYPES.map((skinType) => (
            <ChoiceCard
              key={skinType}
              title={SKIN_TYPE_TITLES[skinType]}
              detail={SKIN_TYPE_SIGNS[skinType]}
              selected={answers.skinType === skinType}
              onPress={() => onChange({ skinType })}
            />
          ))}
        </View>
      </Section>
      <Section title="How sensitive is it?">
        <Segments
          label="Sensitivity"
          titles={SENSITIVITY_TITLES}
          value={answers.sensitivity}
          onChange={(sensitivity) => onChange({ sensitivity })}
        />
        <Text variant="caption" ink="secondary">
          {SENSITIVITY_SIGNS[answers.sensitivity]}
        </Text>
      </Section>
      <Section title="What are your goals?" hint="Choose any that matter to you.">
        <Wrap>
          {GOALS.map((goal) => (
            <ChoiceChip
              key={goal}
              label={GOAL_TITLES[goal]}
              selected={answers.goals.includes(goal)}
              onPress={() => onChange({ goals: toggled(answers.goals, goal) })}
            />
          ))}
        </Wrap>
      </Section>
      <Section
        title="Anything to avoid?"
        hint="Every report checks for these, under any of their names."
      >
        <AvoidanceField
          tags={answers.avoidances}
          onChange={(avoidances) => onChange({ avoidances })}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
