import {
  describeScreening,
  groupScreened,
  inUseFirst,
  isScored,
  screenScan,
} from '@dewprint/core/history';
import type { Scan } from '@dewprint/core/records';
import { currentSteps } from '@dewprint/core/routine';
import { countOf, listOf } from '@dewprint/core/text';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { BusyView } from '#app/components/state/BusyView.tsx';
import { useLinks } from '#app/history/hooks.ts';
import { useSlicedMap } from '#app/history/useSlicedMap.ts';
import { useRoutine } from '#app/hooks/useRoutine.ts';
import { useRecords } from '#app/store/records/index.ts';
import { spacing } from '#app/theme/index.ts';
import { ScanList } from './list/ScanList.tsx';

const TONES = { found: 'poor', uncertain: 'mixed', none: 'good' } as const;
const STEPS_NAMED = 5;

/** Which of the user's products hold what they have just chosen to avoid. */
export function NewAvoidancesScreen({ navigation, route }: ScreenProps<'NewAvoidances'>) {
  const { tags } = route.params;
  const scans = useRecords('scans');
  const linksOf = useLinks();
  const products = useMemo(() => inUseFirst(scans.filter(isScored), linksOf), [linksOf, scans]);
  const screen = useCallback((scan: Scan) => screenScan(scan, tags), [tags]);
  const { results } = useSlicedMap(products, screen);
  const hits = useMemo(() => results?.filter((hit) => hit !== null), [results]);
  const groups = useMemo(() => groupScreened(hits ?? [], linksOf), [hits, linksOf]);
  const summary = hits && describeScreening(hits, tags, products.length);

  return (
    <Screen
      title="Your products"
      ground="white"
      scrolls={false}
      footer={<ActionButton label="Done" onPress={() => navigation.goBack()} />}
    >
      {summary ? (
        <ScanList
          groups={groups}
          header={
            <View style={styles.header}>
              <Notice tone={TONES[summary.state]} title={summary.title} detail={summary.detail} />
              <UncheckedSteps />
            </View>
          }
        />
      ) : (
        <BusyView label="Checking every label" />
      )}
    </Screen>
  );
}

function UncheckedSteps() {
  const { steps, today } = useRoutine();
  const unscanned = currentSteps(steps, today).filter(({ scanId }) => !scanId);
  const names = [...new Set(unscanned.map(({ name }) => name))];
  if (!names.length) return null;
  return (
    <Notice
      tone="neutral"
      title={`${countOf(names.length, 'product')} in your routine could not be checked`}
      detail={`There is no scan of ${listOf(names, STEPS_NAMED)}, so read the pack yourself.`}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
