export { careFor, currentCare, type CareAdvice } from './care.ts';
export * from './entries.ts';
export { lastTickedDays } from './lastTicked.ts';
export { compareText } from './lists.ts';
export { symptomsOf } from './notes.ts';
export { milestonesOf, type Milestone } from './spells.ts';
export {
  describeAlike,
  describeSuspect,
  findSuspects,
  type Suspect,
} from './suspects/findSuspects.ts';
export * from './timeline.ts';
export * from './titles.ts';
export { LOOK_BACK_WEEKS, PURGING_NOTE, whatChanged, type Change } from './whatChanged.ts';
