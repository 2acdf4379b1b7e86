import { analyseJournal, currentCare } from '@dewprint/core/insights';
import { useMemo } from 'react';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Disclaimer } from '#app/components/domain/Disclaimer.tsx';
import { useSkinContext } from '#app/store/records/index.ts';
import { CareNotice } from '../CareNotice.tsx';
import { ViewScroller } from '../ViewScroller.tsx';
import { Patterns } from './Patterns.tsx';
import { Suspects } from './Suspects.tsx';
import { ToleratedList } from './ToleratedList.tsx';

export function InsightsView() {
  const navigation = useAppNavigation();
  const context = useSkinContext();
  const insights = useMemo(() => analyseJournal(context), [context]);
  const advice = useMemo(() => currentCare(context.journal, context.today), [context]);
  return (
    <ViewScroller>
      <CareNotice advice={advice} />
      <Suspects suspects={insights.suspects} />
      <Patterns search={insights} />
      <ToleratedList tolerated={insights.tolerated} />
      <Panel tight>
        <ListRow
          icon="document-text-outline"
          title="Summary for a dermatologist"
          detail="Products, ingredients and entries, as text or CSV"
          onPress={() => navigation.navigate('JournalSummary')}
        />
      </Panel>
      <Disclaimer />
    </ViewScroller>
  );
}
