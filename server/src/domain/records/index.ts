export { loadContext } from './loadContext.ts';
export { exportRecords, listRecords, readRecord } from './read.ts';
export { nextRevision } from './revisions.ts';
export { unlinkScan } from './unlinkScan.ts';
