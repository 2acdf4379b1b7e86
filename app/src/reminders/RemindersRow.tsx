import { SLOTS, slotSchema, type Slot } from '@dewprint/core/records';
import { listOf } from '@dewprint/core/text';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Toggle } from '#app/components/base/Toggle.tsx';
import { useLocalValue } from '#app/hooks/useLocalValue.ts';
import { useRoutine } from '#app/hooks/useRoutine.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecords, useRecordStore } from '#app/store/records/index.ts';
import { enabledOf, USUAL_TIMES } from './plan.ts';
import { usePermissionGate } from './usePermissionGate.tsx';

const slotsSchema = slotSchema.array();
const USUAL_SLOTS: Slot[] = ['morning', 'evening'];

/** One switch for all reminders. Turning it on brings back those that it turned off. */
export function RemindersRow() {
  const store = useRecordStore();
  const routine = useRoutine();
  const enabled = enabledOf(useRecords('reminders'));
  const [paused, setPaused] = useLocalValue('pausedReminders', slotsSchema);
  const { whenAllowed, sheet } = usePermissionGate('morning');

  const turn = (slots: Slot[], on: boolean) =>
    trySaving(() => {
      setPaused(on ? null : slots);
      for (const slot of slots) {
        const time = store.get('reminders', slot)?.time ?? USUAL_TIMES[slot];
        store.save('reminders', { slot, time, enabled: on });
      }
    });

  function turnOn() {
    const inUse = SLOTS.filter((slot) => routine.inSlot(slot).length > 0);
    whenAllowed(() => turn(paused ?? (inUse.length ? inUse : USUAL_SLOTS), true));
  }

  function turnOff() {
    const slots = enabled.map(({ slot }) => slot);
    turn(slots, false);
  }

  const isOn = enabled.length > 0;
  return (
    <>
      <ListRow
        icon="notifications-outline"
        title="Reminders"
        detail={isOn ? `At ${listOf(enabled.map(({ time }) => time))}` : 'Off'}
        trailing={<Toggle label="Reminders" on={isOn} onChange={isOn ? turnOff : turnOn} />}
      />
      {sheet}
    </>
  );
}
