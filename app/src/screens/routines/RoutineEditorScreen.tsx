import type { RoutineStep } from '@dewprint/core/records';
import { moveStep, SLOT_TITLES } from '@dewprint/core/routine';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Segments } from '#app/components/base/Segments.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { SLOT_ICONS } from '#app/components/domain/SlotPanel.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { useRoutine } from '#app/hooks/useRoutine.ts';
import { BlockedRemindersNotice, SlotReminderPanel } from '#app/reminders/index.ts';
import { EditableStepRow } from './EditableStepRow.tsx';

export function RoutineEditorScreen({ navigation, route }: ScreenProps<'RoutineEditor'>) {
  const { slot } = route.params;
  const routine = useRoutine();
  const steps = routine.inSlot(slot);

  /** The action that swaps two neighbours, if there are two. */
  function swapping(upper: RoutineStep | undefined, lower: RoutineStep | undefined) {
    if (!upper || !lower) return null;
    const place = { slot, beforeStepId: upper.id };
    return () => routine.save(moveStep(routine.steps, lower, place, routine.today));
  }

  return (
    <Screen
      title="Edit routine"
      footer={
        <ActionButton
          label="Add a step"
          icon="add"
          onPress={() => navigation.navigate('StepForm', { slot })}
        />
      }
    >
      <Segments
        label="Time of day"
        titles={SLOT_TITLES}
        value={slot}
        onChange={(chosen) => navigation.setParams({ slot: chosen })}
      />
      <Panel tight>
        {steps.length === 0 && (
          <EmptyView
            icon={SLOT_ICONS[slot]}
            title={`No ${slot} steps yet`}
            detail="Add a product from History, or any step by name."
          />
        )}
        <RowList>
          {steps.map((step, index) => (
            <EditableStepRow
              key={step.id}
              step={step}
              place={index + 1}
              onEdit={() => navigation.navigate('StepForm', { slot, stepId: step.id })}
              onMoveUp={swapping(steps[index - 1], step)}
              onMoveDown={swapping(step, steps[index + 1])}
            />
          ))}
        </RowList>
      </Panel>
      {steps.length > 0 && (
        <Text variant="caption" ink="secondary" centred>
          Tap a step to change or remove it.
        </Text>
      )}
      <SlotReminderPanel key={slot} slot={slot} />
      <BlockedRemindersNotice />
    </Screen>
  );
}
