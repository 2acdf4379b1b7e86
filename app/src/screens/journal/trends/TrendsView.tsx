import { trendOf, type TrendRange } from '@dewprint/core/insights';
import { countOf } from '@dewprint/core/text';
import { useMemo, useState } from 'react';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { useSkinContext } from '#app/store/records/index.ts';
import { RangeChips } from '../RangeChips.tsx';
import { ViewScroller } from '../ViewScroller.tsx';
import { StartsKey } from './starts.tsx';
import { TrendChart } from './TrendChart.tsx';

export function TrendsView() {
  const navigation = useAppNavigation();
  const context = useSkinContext();
  const [range, setRange] = useState<TrendRange>('month');
  const trend = useMemo(() => trendOf(context, range), [context, range]);
  const unlogged = trend.days - trend.loggedDays;
  return (
    <ViewScroller>
      <RangeChips isChosen={(option) => option === range} onChoose={setRange} />
      {trend.loggedDays ? (
        <>
          <Panel>
            <Text>{trend.sentence}</Text>
            <TrendChart trend={trend} />
            {trend.direction && <Text>{trend.direction}</Text>}
            {unlogged > 0 && (
              <Text variant="caption" ink="secondary">
                Nothing was logged on {countOf(unlogged, 'day')}. An unlogged day is not counted as
                a good one.
              </Text>
            )}
          </Panel>
          <StartsKey starts={trend.starts} />
        </>
      ) : (
        <EmptyView icon="bar-chart-outline" title="No trend yet" detail={trend.sentence}>
          <ActionButton label="Add entry" onPress={() => navigation.navigate('EntryForm')} />
        </EmptyView>
      )}
    </ViewScroller>
  );
}
