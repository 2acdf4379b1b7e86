import { expect, it } from 'vitest';
import { addDays, daySchema, daysBetween, daysUpTo, localDay, routineDay } from './index.ts';

it('counts days across clock changes, leap days and years', () => {
  expect(daysUpTo('2027-03-29', 3)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(daysBetween('2026-12-25', '2027-01-08')).toBe(14);
});

it('keeps the small hours with the day just ended', () => {
  expect(localDay(new Date(2027, 0, 1, 2, 59))).toBe('2027-01-01');
  expect(routineDay(new Date(2027, 0, 1, 2, 59))).toBe('2026-12-31');
  expect(routineDay(new Date(2027, 0, 1, 3, 0))).toBe('2027-01-01');
});

it('refuses a date that does not exist', () => {
  expect(daySchema.safeParse('2027-02-29').success).toBe(false);
});
