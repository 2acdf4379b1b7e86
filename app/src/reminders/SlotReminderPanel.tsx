import type { Slot, SlotReminder } from '@dewprint/core/records';
import { SLOT_TITLES } from '@dewprint/core/routine';
import dayjs from 'dayjs';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Toggle } from '#app/components/base/Toggle.tsx';
import { trySaving } from '#app/lib/trySaving.ts';
import { useServices } from '#app/services/index.ts';
import { useRecord, useRecordStore } from '#app/store/records/index.ts';
import { parseTime, USUAL_TIMES } from './plan.ts';
import { usePermissionGate } from './usePermissionGate.tsx';

/** The picker needs a whole date. On this one no clock changes, so every time of day exists. */
const ORDINARY_DAY = '2024-01-15';

export function SlotReminderPanel({ slot }: { slot: Slot }) {
  const { MomentPicker, reminders, openSettings } = useServices();
  const store = useRecordStore();
  const { whenAllowed, sheet } = usePermissionGate(slot);
  const reminder = useRecord('reminders', slot) ?? {
    slot,
    time: USUAL_TIMES[slot],
    enabled: false,
  };
  const { hour, minute } = parseTime(reminder.time);
  const title = `${SLOT_TITLES[slot]} reminder`;

  const save = (change: Partial<SlotReminder>) =>
    trySaving(() => store.save('reminders', { ...reminder, ...change }));
  const turn = (enabled: boolean) =>
    enabled ? whenAllowed(() => save({ enabled })) : save({ enabled });

  return (
    <Panel tight>
      <RowList>
        <ListRow
          icon="notifications-outline"
          title={title}
          trailing={<Toggle label={title} on={reminder.enabled} onChange={turn} />}
        />
        {reminder.enabled && (
          <ListRow
            title="Every day at"
            trailing={
              <MomentPicker
                label={`${title} time`}
                mode="time"
                value={dayjs(ORDINARY_DAY).hour(hour).minute(minute).toDate()}
                onChange={(moment) => save({ time: dayjs(moment).format('HH:mm') })}
              />
            }
          />
        )}
        {reminder.enabled && reminders.mayBeLate && (
          <ListRow
            title="Keep it on time"
            detail="Android can delay a reminder by an hour or more unless “Alarms & reminders” is allowed in Dewprint’s settings."
            onPress={openSettings}
          />
        )}
      </RowList>
      {sheet}
    </Panel>
  );
}
