import type { Day } from '@dewprint/core/calendar';
import {
  LOOK_BACK_WEEKS,
  PURGING_NOTE,
  whatChanged,
  type Change,
  type TroubleKind,
} from '@dewprint/core/insights';
import { countOf, listOf } from '@dewprint/core/text';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '#app/components/base/Notice.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { useSkinContext } from '#app/store/records/index.ts';
import { spacing } from '#app/theme/index.ts';
import { ProductRow } from '../ProductRow.tsx';

const VERBS: Record<Change['how'], string> = {
  started: 'Started',
  resumed: 'Resumed',
  listed: 'In your first routine,',
  tried: 'First linked',
};
const MOST_INGREDIENTS = 6;

export function WhatChanged({ kind, date }: { kind: TroubleKind; date: Day }) {
  const context = useSkinContext();
  const changes = useMemo(() => whatChanged(context, { kind, date }), [context, kind, date]);
  const purging = changes.filter(({ mayPurge }) => mayPurge).map(({ name }) => name);
  return (
    <Section
      title="What changed?"
      hint={`Products started or resumed in the ${LOOK_BACK_WEEKS[kind]} weeks before. Timing alone does not show a cause.`}
    >
      {purging.length > 0 && (
        <Notice
          icon="hourglass-outline"
          title={`This may be purging, after ${listOf(purging)}`}
          detail={PURGING_NOTE}
        />
      )}
      {changes.length ? (
        <Panel tight>
          <RowList>
            {changes.map((change) => (
              <ChangeRow key={change.key} change={change} />
            ))}
          </RowList>
        </Panel>
      ) : (
        <Notice
          title={
            context.steps.length ? 'No product was started or resumed' : 'No routine to look at'
          }
          detail="Add what you use to your routine and tick it on Today, and anything new will show here. Weather, stress, sleep and periods can also affect skin."
        />
      )}
    </Section>
  );
}

function ChangeRow({ change }: { change: Change }) {
  const { name, product, how, daysBefore, hadStopped, newIngredients } = change;
  const when = daysBefore ? `${countOf(daysBefore, 'day')} before` : 'the same day';
  return (
    <View>
      <ProductRow
        scanId={product?.id}
        name={name}
        detail={`${VERBS[how]} ${when}${hadStopped ? ', then stopped' : ''}`}
      />
      {newIngredients.length > 0 && (
        <View style={styles.ingredients}>
          <Text variant="label" ink="accent">
            {how === 'listed' ? 'May be new to you' : 'New to you'}
          </Text>
          {newIngredients.map(({ reason, names }) => (
            <Text key={reason} variant="caption">
              <Text variant="label">{reason}: </Text>
              {listOf(names, MOST_INGREDIENTS)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ingredients: { gap: 2, paddingLeft: 40 + spacing.md, paddingBottom: spacing.md },
});
