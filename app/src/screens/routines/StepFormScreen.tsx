import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  stepSchema,
  type RoutineStep,
  type Scan,
} from '@dewprint/core/records';
import { addStep, editStep, endStep, SLOT_TITLES } from '@dewprint/core/routine';
import { useState } from 'react';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Segments } from '#app/components/base/Segments.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { AvoidedNotice } from '#app/components/domain/AvoidedNotice.tsx';
import { RefusedNotice } from '#app/components/domain/RefusedNotice.tsx';
import { useDiscardGuard } from '#app/hooks/useDiscardGuard.ts';
import { useForm } from '#app/hooks/useForm.ts';
import { useRoutine } from '#app/hooks/useRoutine.ts';
import { useServices } from '#app/services/index.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecord } from '#app/store/records/index.ts';
import { StepProductField } from './StepProductField.tsx';

const typedSchema = stepSchema.pick({ name: true, note: true });

export function StepFormScreen({ navigation, route: { params } }: ScreenProps<'StepForm'>) {
  const routine = useRoutine();
  const step = useRecord('steps', params.stepId);
  // Made once, so that a double tap on Save can't add two steps.
  const [spareId] = useState(useServices().newId);
  const [initial] = useState(step ?? { name: '', note: '', scanId: null, slot: params.slot });
  const [slot, setSlot] = useState(initial.slot);
  const [chosenScanId, setChosenScanId] = useState(initial.scanId);
  const scan = useRecord('scans', chosenScanId);
  const obstacle = slot === step?.slot ? null : routine.whyFull(slot);

  const form = useForm(typedSchema, { name: initial.name, note: initial.note }, (typed) => {
    const content = { ...typed, slot, scanId: scan?.id ?? null };
    const changed = step
      ? editStep(routine.steps, step, { ...content, spareId }, routine.today)
      : addStep(routine.steps, { ...content, id: spareId }, routine.today);
    if (routine.save(changed)) leave();
    return Promise.resolve();
  });
  const { name, note } = form.values;
  const allowLeaving = useDiscardGuard(
    name !== initial.name || note !== initial.note || chosenScanId !== initial.scanId,
  );

  function leave() {
    allowLeaving();
    navigation.popTo('RoutineEditor', { slot });
  }

  function chooseProduct(product: Scan | null) {
    const isOwnName = name.trim() !== '' && name !== scan?.productName;
    if (product && !isOwnName) form.field('name').onChangeText(product.productName);
    setChosenScanId(product?.id ?? null);
  }

  function remove(removed: RoutineStep) {
    if (!routine.save(endStep(removed, routine.today))) return;
    showSnackbar('Step removed from today on', {
      label: 'Undo',
      onPress: () => routine.save([removed]),
    });
    leave();
  }

  return (
    <Screen
      title={step ? 'Edit step' : 'New step'}
      ground="white"
      footer={<ActionButton label="Save step" disabled={obstacle !== null} onPress={form.submit} />}
    >
      {step && <RefusedNotice kind="steps" recordKey={step.id} />}
      <Segments label="Time of day" titles={SLOT_TITLES} value={slot} onChange={setSlot} />
      {obstacle && <Notice tone="mixed" title={obstacle} />}
      <StepProductField scan={scan} onChange={chooseProduct} />
      <AvoidedNotice scanId={chosenScanId} />
      <TextField
        label="Name"
        placeholder="Cleanser, toner, sunscreen…"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        {...form.field('name')}
      />
      <TextField
        label="Note (optional)"
        placeholder="How much to use, or how to apply it"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        {...form.field('note')}
      />
      {step && (
        <ActionButton
          label="Remove step"
          icon="trash-outline"
          kind="danger"
          onPress={() => remove(step)}
        />
      )}
    </Screen>
  );
}
