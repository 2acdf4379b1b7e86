import type { Slot } from '@dewprint/core/records';
import { addStep, SLOT_TITLES } from '@dewprint/core/routine';
import { useState } from 'react';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Segments } from '#app/components/base/Segments.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { useRoutine } from '#app/hooks/useRoutine.ts';
import { useServices } from '#app/services/index.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { AvoidedNotice } from './AvoidedNotice.tsx';

interface Props {
  scanId: string;
  name: string;
  bestSlot: Slot;
  onClose: () => void;
}

export function AddToRoutineSheet({ scanId, name, bestSlot, onClose }: Props) {
  const { newId } = useServices();
  const routine = useRoutine();
  const [slot, setSlot] = useState(bestSlot);
  const inSlot = routine.inSlot(slot);
  const last = inSlot.at(-1);
  const obstacle = inSlot.some((step) => step.scanId === scanId)
    ? `It is already in your ${slot} routine`
    : routine.whyFull(slot);

  function add() {
    const added = addStep(routine.steps, { id: newId(), slot, name, scanId }, routine.today);
    if (routine.save(added)) showSnackbar(`Added to your ${slot} routine`);
    onClose();
  }

  return (
    <Sheet
      title="Add to routine"
      onClose={onClose}
      footer={<ActionButton label={`Add to ${slot}`} disabled={obstacle !== null} onPress={add} />}
    >
      <AvoidedNotice scanId={scanId} />
      <Text>
        <Text variant="strong">{name}</Text> fits best in your {bestSlot} routine.
      </Text>
      <Segments label="Time of day" titles={SLOT_TITLES} value={slot} onChange={setSlot} />
      {obstacle ? (
        <Notice title={obstacle} />
      ) : (
        <Text variant="caption" ink="secondary">
          {last
            ? `It goes after ${last.name}. You can change the order in Routines.`
            : `It will be your first ${slot} step.`}
        </Text>
      )}
    </Sheet>
  );
}
