import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';

export function NoStepsPanel({ isToday }: { isToday: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Panel tight>
      {isToday ? (
        <ListRow
          icon="add"
          title="No routine yet — create one"
          detail="List what you use, then tick it off here each day."
          onPress={() => navigation.navigate('RoutineEditor', { slot: 'morning' })}
        />
      ) : (
        <ListRow
          icon="calendar-clear-outline"
          title="Nothing to tick"
          detail="Your routine had no steps on this day."
        />
      )}
    </Panel>
  );
}
