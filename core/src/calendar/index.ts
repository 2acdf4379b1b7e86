import dayjs from 'dayjs';
import { z } from 'zod';

/** A calendar date, YYYY-MM-DD. Days sort and compare as strings. */
export type Day = string;
export const daySchema = z.iso.date('Write the date as YYYY-MM-DD');

const DAY_MS = 86_400_000;
const DAY_FORMAT = 'YYYY-MM-DD';
/** A night routine done before this hour belongs to the day just ended. */
const ROUTINE_DAY_STARTS_AT = 3;

/** Counted in UTC, where every day has 24 hours, so that clock changes cannot skew it. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export const utcDay = (moment: Date): Day => moment.toISOString().slice(0, DAY_FORMAT.length);

export const dayFromNumber = (number: number): Day => utcDay(new Date(number * DAY_MS));

export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** The `count` days that end with `last`, oldest first. */
export const daysUpTo = (last: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(last, index + 1 - count));

export const localDay = (moment: Date): Day => dayjs(moment).format(DAY_FORMAT);

export const routineDay = (moment: Date): Day =>
  addDays(localDay(moment), moment.getHours() < ROUTINE_DAY_STARTS_AT ? -1 : 0);
