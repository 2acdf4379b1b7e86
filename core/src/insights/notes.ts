import { SYMPTOMS, type Symptom } from '../records/index.ts';
import { foldText } from '../text/index.ts';
import type { Entry } from './entries.ts';

/** Matches any of the phrases as whole words of a note in lower case, without apostrophes. */
export const phrases = (...patterns: string[]): RegExp =>
  new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g');

const FEW_WORDS = '(?: \\w+){0,3}?';

const SYMPTOM_PHRASES: Record<Symptom, RegExp> = {
  redness: phrases('red(?! wine| meat| light)', 'redness', 'reddened', 'flush(ed|ing)', 'rash'),
  itching: phrases('itch(y|es|ed|ing|iness)?'),
  stinging: phrases('sting(s|ing|y)?', 'stung', 'burn(s|ing|ed|t)?', 'sore(?! throat)', 'raw'),
  peeling: phrases('peel(s|ing|ed)', 'flak(e|es|ed|y|ey|ing|iness)', 'scaly'),
  tightness: phrases('tight(ness)?'),
  bumps: phrases('bump(s|y)?'),
  spots: phrases('spot(s|ty)', 'pimples?', 'zits?', '(white|black)heads?', 'cysts?'),
  hives: phrases('hives', 'welts?', 'wh?eals', 'urticaria'),
  blisters: phrases('blister(s|ed|ing)?'),
  swelling: phrases('swell?(ing|ings|ed|s)', 'swell', 'swoll?en', 'puff(y|ed|iness)', '\\w*edema'),
  troubleBreathing: phrases(
    `(trouble|difficult\\w*|problems?|hard(er|ly)?|barely|struggl\\w+|unable|hurts?)${FEW_WORDS} (breath|swallow)\\w*`,
    `(cant|cannot|couldnt|(can|could) not|not able to)${FEW_WORDS} (breath|swallow|air)\\w*`,
    `(breathing|swallowing)${FEW_WORDS} (trouble|difficult\\w*|problems?|issues?|hard(er)?|labou?red|heavy|shallow|tight|bad|worse|odd|weird|funny|off)`,
    '(short(ness)?|out) of breath\\w*',
    'not breathing',
    'breathless(ness)?',
    'wheez\\w+',
    'gasping',
    `(throat|chest|airways?)${FEW_WORDS} (tight\\w*|clos(e|ed|ing)|constrict\\w+)`,
    'tight(ness|ening)?( in| of)?( my| the)? (throat|chest)',
    'anaph[yi]la\\w+',
    'epi ?pen',
  ),
};

// Only these words may stand between a denial and what it denies, so that "not sure why my lips
// are swollen" still counts.
const DENIAL =
  /\b(no|not|nor|without|zero|stopped|(do|does|did|is|was|are|were|has|have)nt)( (any|more|much|longer|really|very|too|so|at all|been|have|had|get|feel|feeling|look|signs? of|\w+( \w+)? n?or)){0,4} $/;
const OVER = /^ (has |have |is |are |had )?(now |all |finally )?(stopped|gone|cleared)( up| now)?$/;
const STILL_GOING = /\b(not|never|\w+nt) stopped\b/g;
const CLAUSE_END = /[.,;:!?()\n]| (?:but|and|-) /i;

function clausesOf(note: string): string[] {
  return note
    .split(CLAUSE_END)
    .map((clause) => foldText(clause.replace(/['’`]/g, '').replace(/-/g, ' ')))
    .map((clause) => clause.replace(STILL_GOING, 'still'));
}

const affirms = (clause: string, wanted: RegExp): boolean =>
  // `matchAll` copies the expression, which is slow, and few clauses match.
  clause.search(wanted) >= 0 &&
  [...clause.matchAll(wanted)].some(
    ({ index, 0: words }) =>
      !DENIAL.test(clause.slice(0, index)) && !OVER.test(clause.slice(index + words.length)),
  );

/** Whether a note speaks of something, other than to say that it is absent or over. */
export const mentions = (note: string, wanted: RegExp): boolean =>
  clausesOf(note).some((clause) => affirms(clause, wanted));

/** An entry's symptoms, whether ticked or written in its note. */
export function symptomsOf({ note, symptoms }: Pick<Entry, 'note' | 'symptoms'>): Symptom[] {
  const clauses = note ? clausesOf(note) : [];
  const isWritten = (symptom: Symptom) =>
    clauses.some((clause) => affirms(clause, SYMPTOM_PHRASES[symptom]));
  return SYMPTOMS.filter((symptom) => symptoms.includes(symptom) || isWritten(symptom));
}
