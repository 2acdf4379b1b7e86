import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { useOnForeground } from '#app/hooks/useOnForeground.ts';
import { useServices } from '#app/services/index.ts';
import type { Reminders } from '#app/services/reminders.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecords } from '#app/store/records/index.ts';
import { planReminders } from './plan.ts';
import { usePermission } from './usePermission.ts';
import type { SlotReminder } from '@dewprint/core/records';

function rebuild(reminders: Reminders, saved: readonly SlotReminder[], isAllowed: boolean): void {
  reminders
    .schedule(isAllowed ? planReminders(saved) : [])
    .catch(() => showSnackbar('Your reminders could not be set. Reopen Dewprint to try again.'));
}

/** Keeps the phone's notifications in step with the saved reminders, and answers a tap on one. */
export function ReminderSchedule() {
  const { reminders } = useServices();
  const navigation = useAppNavigation();
  const saved = useRecords('reminders');
  const { permission } = usePermission();

  useEffect(() => {
    if (permission) rebuild(reminders, saved, permission === 'granted');
  }, [reminders, saved, permission]);
  // Android keeps an alarm's old instant after a change of time zone or of the exact-alarm setting.
  useOnForeground(() => {
    if (permission === 'granted') rebuild(reminders, saved, true);
  });

  const openToday = useEffectEvent(() =>
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
  );
  useEffect(() => reminders.onTap(() => openToday()), [reminders]);

  return null;
}
