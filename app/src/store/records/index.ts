export {
  useIsSyncHeldUp,
  useProfile,
  useQueuedWrite,
  useRecord,
  useRecords,
  useRecordStore,
  useReport,
  useSkinContext,
  useSyncStatus,
} from './hooks.ts';
export { eraseRecords } from './openRecords.ts';
export type { QueuedWrite } from './Outbox.ts';
export { RecordsProvider } from './RecordsProvider.tsx';
export type { RecordStore } from './RecordStore.ts';
