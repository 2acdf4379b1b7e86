import type { Day } from '@dewprint/core/calendar';
import { keyOf, type RoutineStep, type Slot } from '@dewprint/core/records';
import { adherenceUpTo } from '@dewprint/core/routine';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { TickMark } from '#app/components/base/TickMark.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { SlotPanel } from '#app/components/domain/SlotPanel.tsx';
import { StepBadge } from '#app/components/domain/StepBadge.tsx';
import { UnsentMark } from '#app/components/domain/UnsentMark.tsx';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecord, useRecords, useRecordStore } from '#app/store/records/index.ts';

interface Props {
  slot: Slot;
  day: Day;
  steps: readonly RoutineStep[];
}

export function SlotChecklist({ slot, day, steps }: Props) {
  const checks = useRecords('checks');
  if (!steps.length) return null;
  const { done } = adherenceUpTo(steps, checks, day, 1);
  const progress =
    done === steps.length ? (
      <StatusPill tone="good" label="Done" />
    ) : (
      <StatusPill label={`${done} of ${steps.length}`} />
    );
  return (
    <SlotPanel slot={slot} trailing={progress}>
      {steps.map((step, index) => (
        <StepCheckbox key={step.id} step={step} day={day} place={index + 1} />
      ))}
    </SlotPanel>
  );
}

function StepCheckbox({ step, day, place }: { step: RoutineStep; day: Day; place: number }) {
  const store = useRecordStore();
  const check = { stepId: step.id, date: day };
  const key = keyOf('checks', check);
  const done = useRecord('checks', key)?.done ?? false;
  return (
    <Touchable
      role="checkbox"
      aria-checked={done}
      onPress={() => trySaving(() => store.save('checks', { ...check, done: !done }))}
    >
      <ListRow
        title={step.name}
        titleLines={3}
        detail={step.note}
        leading={<StepBadge place={place} />}
        trailing={
          <>
            <UnsentMark kind="checks" recordKey={key} />
            <TickMark ticked={done} />
          </>
        }
      />
    </Touchable>
  );
}
