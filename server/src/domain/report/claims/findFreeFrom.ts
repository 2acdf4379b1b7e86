import { isNegated, leadInTo, phrase } from '../prose.ts';
import type { FoundClaim } from './judgement.ts';
import { SUBJECTS, type Subject } from './subjects.ts';

interface Mention {
  subject: Subject;
  start: number;
  end: number;
  /** The label says "synthetic" or "artificial" of it. */
  synthetic: boolean;
}

const QUALIFIER = '(?:added|any|harsh|drying|denatured|synthetic|artificial) ';
const MENTION = phrase(
  `((?:${QUALIFIER}){0,2})(?:${SUBJECTS.map(({ words }) => `(${words})`).join('|')})`,
  'g',
);

const FIRM_OPENER =
  'free (from|of)|(formulated|made) without|(does not|doesnt|never) (contains?|uses?)|(contains?|with|has) no';
const OPENER = phrase(
  `(${FIRM_OPENER}|without|never|\\bno|\\bzero|(?<![\\d.,])0 %|\\bsans|ohne|\\bsin|libre de|senza|zonder|\\bsem|\\bu(tan|den|ten)) :? •? $`,
);
const UNKNOWN_ITEMS = '([a-z][a-z\\d\\s-]{1,28}[,/•] ){0,3}';
const LAST_UNKNOWN_ITEM = '([a-z][a-z\\d\\s-]{1,28}\\s(and|or|&) )?';
const OPENER_THEN_UNKNOWN_ITEMS = phrase(
  `(${FIRM_OPENER}) :? (?<items>${UNKNOWN_ITEMS}${LAST_UNKNOWN_ITEM})$`,
);
const JOINT = phrase('^ [,/&+•]? (and|n?or|et|ni|und|y|en?)? $');
const JOINT_OVER_UNKNOWN_ITEMS = phrase(`^ [,/•] ${UNKNOWN_ITEMS}${LAST_UNKNOWN_ITEM}(and|or)? $`);
const REPEATED_OPENER = /^(no|sans)$/;
const NEW_THOUGHT = /\b(with|contains?|but|just|only|rich|enriched|infused|made|plus|it|is|for)\b/;
const ITEM_END = phrase(
  '^(\\s?([,/&+•.!;()\\n]|$)| (and|n?or|no|et|ni|und|for|to|so|that|which|added|free)|\\s-)',
);
const FREE = phrase('^ (free(?! (from|of|radical))|frei|vrij|fri\\b)');
const LIST_START = phrase('(^|[\\n:]|\\b(is|are|its|100 %)) $');
const AND = phrase('^ (and|&)');
/** "With a light fragrance and paraben free" and "argan oil and paraben free" deny one thing each. */
const FEATURED = /\b(with|contains?|has|an?|light|natural|fresh)\b[^\n]*$|oils?$/;
/** Enough of what stands before and after a mention to see how its list opens and ends. */
const HEAD_LENGTH = 100;
const TAIL_LENGTH = 20;

const headOf = (text: string, { start }: Mention) =>
  text.slice(Math.max(0, start - HEAD_LENGTH), start);
const tailOf = (text: string, { end }: Mention) => text.slice(end, end + TAIL_LENGTH);

function findMentions(text: string): Mention[] {
  return [...text.matchAll(MENTION)].flatMap((match) => {
    const [whole, qualifier = '', ...groups] = match;
    const subject = SUBJECTS[groups.findIndex(Boolean)];
    const synthetic = /synthetic|artificial/.test(qualifier);
    return subject
      ? { subject, start: match.index, end: match.index + whole.length, synthetic }
      : [];
  });
}

function opensList(text: string, mention: Mention): boolean {
  const before = headOf(text, mention);
  const direct = OPENER.exec(before);
  if (direct) return !isNegated(before.slice(0, direct.index));
  const items = OPENER_THEN_UNKNOWN_ITEMS.exec(before)?.groups?.items;
  return !!items && !NEW_THOUGHT.test(items) && ITEM_END.test(tailOf(text, mention));
}

function continuesList(text: string, previous: Mention, mention: Mention): boolean {
  const between = text.slice(previous.end, mention.start);
  if (REPEATED_OPENER.test(between)) return true;
  const joined =
    JOINT.test(between) || (JOINT_OVER_UNKNOWN_ITEMS.test(between) && !NEW_THOUGHT.test(between));
  return joined && ITEM_END.test(tailOf(text, mention));
}

/** "Free from A, B and C". In "no artificial colours or fragrance" the qualifier covers both. */
function listedAfterOpener(text: string, mentions: Mention[]): Mention[] {
  const claimed: Mention[] = [];
  let previous: Mention | null = null;
  for (const mention of mentions) {
    if (previous && continuesList(text, previous, mention)) {
      const synthetic: boolean = mention.synthetic || previous.synthetic;
      previous = { ...mention, synthetic };
    } else {
      previous = opensList(text, mention) ? mention : null;
    }
    if (previous) claimed.push(previous);
  }
  return claimed;
}

function startsRun(text: string, mention: Mention, leadIn: string): boolean {
  const tail = tailOf(text, mention);
  if (tail.startsWith('-') || LIST_START.test(leadIn)) return true;
  return AND.test(tail) && !FEATURED.test(leadIn + text.slice(mention.start, mention.end));
}

/** "A-free", "A- and B-free" and "A, B and C free", but not the oil in "with argan oil, B-free". */
function listedBeforeFree(text: string, mentions: Mention[]): Mention[] {
  const claimed: Mention[] = [];
  let run: Mention[] = [];
  for (const mention of mentions) {
    const previous = run.at(-1);
    const between = previous ? text.slice(previous.end, mention.start) : '';
    if (!JOINT.test(between) || /^\s?[\n•]/.test(between)) run = [];
    const leadIn = leadInTo(text, (run[0] ?? mention).start);
    if (FREE.test(tailOf(text, mention))) {
      if (!isNegated(leadIn)) claimed.push(...run, mention);
      run = [];
    } else if (run.length || startsRun(text, mention, leadIn)) {
      run.push(mention);
    }
  }
  return claimed;
}

function wordingOf(text: string, mention: Mention): string {
  const name = text.slice(mention.start, mention.end);
  const free = FREE.exec(tailOf(text, mention));
  return free ? name + free[0] : (OPENER.exec(headOf(text, mention))?.[0] ?? 'no ') + name;
}

/** What folded prose says that the product does not contain. */
export function findFreeFrom(text: string): FoundClaim[] {
  const mentions = findMentions(text);
  return [...listedAfterOpener(text, mentions), ...listedBeforeFree(text, mentions)]
    .sort((a, b) => a.start - b.start)
    .map((mention) => {
      const { title, judge } = (mention.synthetic && mention.subject.synthetic) || mention.subject;
      return { title, judge, wording: wordingOf(text, mention) };
    });
}
