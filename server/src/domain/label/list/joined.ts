import { ingredientKey } from '@dewprint/core/ingredients';
import { findNameStarts } from '../mending/runOn.ts';
import { spansOf, type Span } from './cuts.ts';
import { isKnownName, judge, mayRunOn } from './judge.ts';
import type { Part } from './pieces.ts';
import { unwrap } from './wraps.ts';

const CONJUNCTION = / (?:and|et|und|y|e|en|&|\+|[-–—]) |(?<=%\)?) (?=\p{L})/giu;
const SLASHES = [/ [/\\] /g, /[/\\]/g];
const NAMES_THAT_PROVE_A_LIST = 3;
/** Room for about 150 names. Finding where they divide is slow, so a longer stretch stays whole. */
export const LONGEST_RUN_ON = 3000;

function splitAt(part: Part, gaps: Span[]): Part[] {
  const starts = [0, ...gaps.map(({ end }) => end)];
  return starts.map((start, index) => ({
    start: part.start + start,
    end: part.start + (gaps[index]?.start ?? part.end - part.start),
    lead: index ? 'comma' : part.lead,
  }));
}

const countDistinct = (names: string[]) => new Set(names.map(ingredientKey)).size;
const isWholeName = (name: string) =>
  name.includes('(') === name.includes(')') && judge(name) === 'name';

/** Divides "A & B", "A 3% B 5%", "A / B / C / D" and "A B C", where the parts are distinct names. */
export function splitJoined(text: string, part: Part): Part[] {
  const textOf = ({ start, end }: Span) => unwrap(text.slice(start, end)).trim();
  const print = text.slice(part.start, part.end);
  const whole = textOf(part);
  if (!/[ /]/.test(whole) || print.length > LONGEST_RUN_ON) return [part];

  const joined = splitAt(part, spansOf(print, CONJUNCTION));
  if (
    joined.length > 1 &&
    countDistinct(joined.map(textOf)) > 1 &&
    joined.map(textOf).every(isWholeName)
  )
    return joined;
  if (isKnownName(whole) || !mayRunOn(whole)) return [part];

  const isList = (parts: Part[]) => {
    const known = countDistinct(parts.map(textOf).filter(isKnownName));
    return known >= NAMES_THAT_PROVE_A_LIST && known * 3 > parts.length;
  };
  const slashed = SLASHES.map((slash) => splitAt(part, spansOf(print, slash))).find(isList);
  if (slashed && part.lead !== 'comma' && !/polymer|ferment/i.test(textOf(slashed.at(-1) ?? part)))
    return slashed;

  const runOn = splitAt(
    part,
    findNameStarts(print).map((start) => ({ start, end: start })),
  );
  const names = runOn.map(textOf);
  if (isList(runOn) || (names.every(isKnownName) && countDistinct(names) > 1)) return runOn;
  const [first, next] = runOn;
  const runsIntoProse =
    first?.lead === 'comma' &&
    next &&
    isKnownName(textOf(first)) &&
    judge(textOf(next)) === 'prose' &&
    !/^free/i.test(textOf(next));
  return runsIntoProse && judge(whole) === 'prose'
    ? [first, { ...next, end: part.end, lead: 'section' }]
    : [part];
}
