import { localDay, routineDay, type Day } from '@dewprint/core/calendar';
import { useClock } from './useClock.ts';

/** The phone's calendar date. It rolls over while the app is open. */
export const useToday = (): Day => useClock(localDay);

/** The same, but the small hours still belong to the day just ended. */
export const useRoutineDay = (): Day => useClock(routineDay);
