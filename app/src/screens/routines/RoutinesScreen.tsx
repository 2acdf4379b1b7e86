import { SLOTS, type RoutineStep, type Slot } from '@dewprint/core/records';
import { countOf } from '@dewprint/core/text';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { SlotPanel } from '#app/components/domain/SlotPanel.tsx';
import { StepBadge } from '#app/components/domain/StepBadge.tsx';
import { SyncNotice } from '#app/components/domain/SyncNotice.tsx';
import { UnsentMark } from '#app/components/domain/UnsentMark.tsx';
import { useIsCramped } from '#app/hooks/useIsCramped.ts';
import { useRoutine } from '#app/hooks/useRoutine.ts';
import { useRecord } from '#app/store/records/index.ts';
import { useIsPro } from '#app/store/session/hooks.ts';

export function RoutinesScreen() {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  return (
    <Screen title="Routines">
      <SyncNotice />
      <Panel tight>
        <ListRow
          icon="sparkles-outline"
          title="Routine coach"
          detail="Ideas from your scans and journal"
          trailing={!isPro && <StatusPill label="Pro" />}
          onPress={() => navigation.navigate('Coach')}
        />
      </Panel>
      {SLOTS.map((slot) => (
        <SlotOverview key={slot} slot={slot} />
      ))}
    </Screen>
  );
}

function SlotOverview({ slot }: { slot: Slot }) {
  const navigation = useAppNavigation();
  const steps = useRoutine().inSlot(slot);
  const reminder = useRecord('reminders', slot);
  const count = steps.length ? countOf(steps.length, 'step') : 'No steps yet';
  const action = steps.length ? 'Edit' : 'Set up';
  return (
    <SlotPanel
      slot={slot}
      detail={reminder?.enabled ? `Reminder at ${reminder.time}` : count}
      trailing={
        <ActionButton
          label={action}
          spokenLabel={`${action} ${slot} routine`}
          kind="plain"
          compact
          onPress={() => navigation.navigate('RoutineEditor', { slot })}
        />
      }
    >
      {steps.map((step, index) => (
        <StepOverview key={step.id} step={step} place={index + 1} />
      ))}
    </SlotPanel>
  );
}

/** A step with a scan opens its report. */
function StepOverview({ step, place }: { step: RoutineStep; place: number }) {
  const navigation = useAppNavigation();
  const scan = useRecord('scans', step.scanId);
  const isCramped = useIsCramped();
  return (
    <ListRow
      title={step.name}
      titleLines={3}
      detail={step.note}
      leading={<StepBadge place={place} />}
      trailing={
        <>
          <UnsentMark kind="steps" recordKey={step.id} />
          {scan && !isCramped && <ScanThumbnail scan={scan} size={32} />}
        </>
      }
      onPress={scan && (() => navigation.navigate('Report', { scanId: scan.id }))}
    />
  );
}
