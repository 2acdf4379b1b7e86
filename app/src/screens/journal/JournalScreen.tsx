import { NO_FILTER } from '@dewprint/core/insights';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Segments } from '#app/components/base/Segments.tsx';
import { spacing } from '#app/theme/index.ts';
import { CalendarView } from './calendar/CalendarView.tsx';
import { InsightsView } from './insights/InsightsView.tsx';
import { TimelineView } from './timeline/TimelineView.tsx';
import { TrendsView } from './trends/TrendsView.tsx';

const VIEWS = {
  timeline: 'Timeline',
  calendar: 'Calendar',
  trends: 'Trends',
  insights: 'Insights',
};

export function JournalScreen() {
  const navigation = useAppNavigation();
  const [view, setView] = useState<keyof typeof VIEWS>('timeline');
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <Screen
      title="Journal"
      scrolls={false}
      actions={
        <>
          <IconButton
            icon="images-outline"
            label="Compare photos"
            ink="accent"
            onPress={() => navigation.navigate('ComparePhotos')}
          />
          <IconButton
            icon="share-outline"
            label="Share a summary"
            ink="accent"
            onPress={() => navigation.navigate('JournalSummary')}
          />
        </>
      }
      footer={
        view === 'timeline' && (
          <ActionButton
            label="Add entry"
            icon="add"
            onPress={() => navigation.navigate('EntryForm')}
          />
        )
      }
    >
      <View style={styles.views}>
        <Segments label="View" titles={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'timeline' && <TimelineView filter={filter} onFilter={setFilter} />}
      {view === 'calendar' && <CalendarView filter={filter} onFilter={setFilter} />}
      {view === 'trends' && <TrendsView />}
      {view === 'insights' && <InsightsView />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
