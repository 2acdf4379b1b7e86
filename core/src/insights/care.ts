import { addDays, daysBetween, type Day } from '../calendar/index.ts';
import type { Symptom } from '../records/index.ts';
import { compareText } from '../text/index.ts';
import type { Entry, TroubleKind } from './entries.ts';
import { mentions, phrases, symptomsOf } from './notes.ts';
import { kindNoun } from './titles.ts';

export interface CareAdvice {
  level: 'urgent' | 'professional';
  title: string;
  detail: string;
}

type Logged = Pick<Entry, 'kind' | 'date' | 'severity' | 'note' | 'symptoms'>;

const SEVERE = 4;
const PERSISTENT_DAYS: Record<TroubleKind, number> = { reaction: 5, drySpell: 14, breakout: 28 };
/** Entries further apart than this are separate episodes. */
const LONGEST_SILENCE = 7;
/** For how many days an entry's advice stays at the top of the journal. */
const ADVICE_DAYS = { urgent: 3, professional: 7 };
const LATEST_ENTRIES = 30;

const INFECTED = phrases('ooz\\w+', 'weep(s|y|ing)', 'pus', 'infect(ed|ion)', 'fever(ish)?');
const LINGERING = phrases(
  '(getting|got|gotten) worse',
  'worsening',
  'spreading',
  '(not|isnt|wont|hasnt|doesnt) (go\\w* away|clear\\w*|heal(ed|ing)?|improv\\w+|get\\w* (any )?better)',
  'still( \\w+){0,4} (weeks?|months?)',
  '(had (this|it)|like this|going on)( \\w+){0,4} (weeks?|months?)',
);

const URGENT: CareAdvice = {
  level: 'urgent',
  title: 'Swelling or trouble breathing needs urgent help',
  detail:
    'If your lips, tongue, throat or face are swelling, or it is hard to breathe or swallow, call your emergency number now. For swelling elsewhere, get medical advice today.',
};

const seeSomeone = (reason: string): CareAdvice => ({
  level: 'professional',
  title: 'Worth showing to a professional',
  detail: `${reason} A pharmacist, doctor or dermatologist can help. Until then, keep your routine simple and pause any new product that was not prescribed.`,
});

const hasAny = (entry: Logged, wanted: Symptom[]): boolean =>
  symptomsOf(entry).some((symptom) => wanted.includes(symptom));

const isUrgent = (entry: Logged): boolean => hasAny(entry, ['swelling', 'troubleBreathing']);

/** Days from the first entry of this kind to this one, with no good day or long silence between. */
function episodeLength({ kind, date }: Logged, journal: readonly Entry[]): number {
  const daysOf = (wanted: Entry['kind']) =>
    new Set(journal.filter((entry) => entry.kind === wanted).map((entry) => entry.date));
  const [troubled, good] = [daysOf(kind), daysOf('goodDay')];
  let start = date;
  let day = addDays(date, -1);
  while (daysBetween(day, start) <= LONGEST_SILENCE) {
    if (troubled.has(day)) start = day;
    else if (good.has(day)) break;
    day = addDays(day, -1);
  }
  return daysBetween(start, date) + 1;
}

/** Advice on one entry, which need not be saved yet. */
export function careFor(entry: Logged, journal: readonly Entry[]): CareAdvice | null {
  if (isUrgent(entry)) return URGENT;
  const { kind, severity, note } = entry;
  if (kind === 'goodDay') return null;
  const noun = kindNoun(kind);
  if ((severity ?? 0) >= SEVERE) return seeSomeone(`You rated this ${noun} as severe.`);
  if (hasAny(entry, ['blisters', 'hives'])) {
    return seeSomeone('Blisters and hives should be looked at.');
  }
  if (mentions(note, INFECTED)) return seeSomeone('Weeping skin or a fever should be seen soon.');
  if (mentions(note, LINGERING)) return seeSomeone('Your note says that this is not settling.');
  const days = episodeLength(entry, journal);
  if (days >= PERSISTENT_DAYS[kind]) return seeSomeone(`This ${noun} has lasted ${days} days.`);
  return null;
}

/** The most pressing advice on the last few days. A later good day ends it. */
export function currentCare(journal: readonly Entry[], today: Day): CareAdvice | null {
  const entriesOfLast = (days: number) => {
    const before = addDays(today, -days);
    return journal.filter(({ date }) => date > before).sort((a, b) => compareText(b.date, a.date));
  };
  const recent = entriesOfLast(ADVICE_DAYS.professional);
  const lastGoodDay = recent.find(({ kind }) => kind === 'goodDay')?.date ?? '';
  const isOpen = ({ date }: Entry) => date >= lastGoodDay;

  if (entriesOfLast(ADVICE_DAYS.urgent).filter(isOpen).some(isUrgent)) return URGENT;
  for (const entry of recent.filter(isOpen).slice(0, LATEST_ENTRIES)) {
    const advice = careFor(entry, journal);
    if (advice?.level === 'urgent') return seeSomeone('You logged swelling or trouble breathing.');
    if (advice) return advice;
  }
  return null;
}
