import { countOf, listOf } from '../../text/index.ts';
import { ENTRY_KIND_TITLES } from '../../titles/index.ts';
import { kindNoun } from '../titles.ts';
import { LEAST_DAYS, type Pattern, type PatternSearch } from './findPatterns.ts';

const USEFUL_DAYS = 60;

/** "Dry spells 2 days after". */
export function patternTitle({ kind, delay }: Pattern): string {
  const when = ['on the day of', 'the day after'][delay] ?? `${delay} days after`;
  return `${ENTRY_KIND_TITLES[kind]}s ${when} use`;
}

export const describePattern = ({ kind, delay, after, without }: Pattern): string =>
  `A ${kindNoun(kind)} was logged on ${after.logged} of ${after.days} days ${delay ? 'after' : 'with'} it, against ${without.logged} of ${without.days} without.`;

/** What else could lie behind a pattern. */
export function patternCaveats({ alike, keepsToWeekdays, delay }: Pattern): string {
  return [
    'This is an association, not a cause or a diagnosis.',
    alike.length > 0 && `It can’t be told apart from ${listOf(alike)}, used in the same rhythm.`,
    keepsToWeekdays && 'Anything else on the same weekdays would look the same, so try other days.',
    delay === 0 && 'Using it because your skin is already bad would also look like this.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** What would help, for a search that found no pattern. */
export function whatWouldHelp({ tickedDays, troubledDays, compared }: PatternSearch): string[] {
  const needs = [
    tickedDays < USEFUL_DAYS &&
      `Keep ticking your routine. A pattern usually takes two or three months to show, and you have ${countOf(tickedDays, 'day')} so far.`,
    troubledDays < LEAST_DAYS &&
      `Log every bad day, even a mild one. A pattern needs at least ${LEAST_DAYS} of one kind.`,
    compared === 0 &&
      'Tick only what you really use. A product that is used every day leaves no days to compare with.',
  ].filter((need) => need !== false);
  if (needs.length) return needs;
  return [
    `So far nothing stands out from chance among the ${countOf(compared, 'product')} that can be compared.`,
    'Logging good days too, and varying the days on which you use a product, makes the test sharper.',
  ];
}
