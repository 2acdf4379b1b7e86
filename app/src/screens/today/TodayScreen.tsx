import type { Day } from '@dewprint/core/calendar';
import { SLOTS } from '@dewprint/core/records';
import { adherenceUpTo, stepsOn } from '@dewprint/core/routine';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { SyncNotice } from '#app/components/domain/SyncNotice.tsx';
import { useIsCramped } from '#app/hooks/useIsCramped.ts';
import { useRoutine } from '#app/hooks/useRoutine.ts';
import { BlockedRemindersNotice } from '#app/reminders/index.ts';
import { DayCheckIn } from '#app/screens/journal/index.ts';
import { useRecords } from '#app/store/records/index.ts';
import { spacing } from '#app/theme/index.ts';
import { AdherenceFigure } from './AdherenceFigure.tsx';
import { DayHeading } from './DayHeading.tsx';
import { NoStepsPanel } from './NoStepsPanel.tsx';
import { SlotChecklist } from './SlotChecklist.tsx';
import { useNightLook } from './useNightLook.ts';
import { WeekRings } from './WeekRings.tsx';

export function TodayScreen() {
  const { steps, today } = useRoutine();
  const checks = useRecords('checks');
  const [isNight, switchLook] = useNightLook();
  const [pastDay, setPastDay] = useState<Day | null>(null);

  const adherence = useMemo(() => adherenceUpTo(steps, checks, today), [steps, checks, today]);
  const day = adherence.days.find((counted) => counted.day === pastDay)?.day ?? today;
  const showDay = (chosen: Day) => setPastDay(chosen === today ? null : chosen);
  const due = stepsOn(steps, day);

  return (
    <Screen
      title="Today"
      ground={isNight ? 'dark' : 'page'}
      actions={
        <IconButton
          icon={isNight ? 'sunny-outline' : 'moon-outline'}
          label={isNight ? 'Use the day look' : 'Use the night look'}
          ink={isNight ? 'onDark' : 'accent'}
          onPress={switchLook}
        />
      }
      footer={<QuickButtons isNight={isNight} />}
    >
      <AdherenceFigure adherence={adherence} isNight={isNight} />
      <WeekRings days={adherence.days} chosen={day} onChoose={showDay} />
      <SyncNotice ink={isNight ? 'onDarkSecondary' : 'secondary'} />
      <DayHeading
        day={day}
        isNight={isNight}
        hasBlankDay={adherence.days.slice(0, -1).some(({ done, scheduled }) => scheduled && !done)}
        onLeave={day === today ? null : () => showDay(today)}
      />
      {SLOTS.map((slot) => (
        <SlotChecklist
          key={slot}
          slot={slot}
          day={day}
          steps={due.filter((step) => step.slot === slot)}
        />
      ))}
      {due.length === 0 && <NoStepsPanel isToday={day === today} />}
      {day === today && <DayCheckIn />}
      <BlockedRemindersNotice />
    </Screen>
  );
}

function QuickButtons({ isNight }: { isNight: boolean }) {
  const navigation = useAppNavigation();
  // Without icons, the two share a line for longer.
  const isCramped = useIsCramped();
  return (
    <Wrap style={styles.buttons}>
      <ActionButton
        label="Log journal"
        icon={isCramped ? undefined : 'create-outline'}
        kind={isNight ? 'onDark' : 'secondary'}
        onPress={() => navigation.navigate('EntryForm')}
        style={styles.button}
      />
      <ActionButton
        label="Scan"
        icon={isCramped ? undefined : 'scan-outline'}
        onPress={() => navigation.navigate('Scan')}
        style={styles.button}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
  button: { flexGrow: 1 },
});
