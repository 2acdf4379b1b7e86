import type { Slot } from '@dewprint/core/records';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { useRecords } from '#app/store/records/index.ts';
import { enabledOf } from './plan.ts';
import { usePermission } from './usePermission.ts';
import { usePermissionGate } from './usePermissionGate.tsx';

/** Reminders belong to the account and permission to the phone, so a new phone has yet to ask. */
export function BlockedRemindersNotice() {
  const [first] = enabledOf(useRecords('reminders'));
  const { permission = 'granted' } = usePermission();
  return first && permission !== 'granted' && <Blocked slot={first.slot} />;
}

function Blocked({ slot }: { slot: Slot }) {
  const { whenAllowed, sheet } = usePermissionGate(slot);
  return (
    <Notice
      tone="mixed"
      icon="notifications-off-outline"
      title="Your reminders can’t reach you"
      detail="This phone has not allowed notifications from Dewprint."
    >
      <ActionButton label="Allow notifications" kind="secondary" compact onPress={whenAllowed} />
      {sheet}
    </Notice>
  );
}
