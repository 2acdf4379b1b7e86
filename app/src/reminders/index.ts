export { BlockedRemindersNotice } from './BlockedRemindersNotice.tsx';
export { ReminderSchedule } from './ReminderSchedule.tsx';
export { RemindersRow } from './RemindersRow.tsx';
export { SlotReminderPanel } from './SlotReminderPanel.tsx';
