import { createHash } from 'node:crypto';
import { addDays, type Day } from '@dewprint/core/calendar';
import {
  journalEntrySchema,
  stepSchema,
  type JournalEntry,
  type RoutineStep,
  type StepCheck,
} from '@dewprint/core/records';
import { isScheduled } from '@dewprint/core/routine';
import {
  DIARY_DAYS,
  DRY_NOTES,
  DRYING_PEELS,
  EVENTS,
  GOOD_NOTES,
  HOLIDAY,
  ROUTINE,
  type Event,
} from './diaryStory.ts';
import { SAMPLE_LABELS } from './labels.ts';

export interface Diary {
  steps: RoutineStep[];
  checks: StepCheck[];
  journal: JournalEntry[];
}

const ADHERENCE = 0.9;
const LOGS_GOOD_DAY = 0.65;

const hashOf = (...seed: unknown[]) => createHash('sha256').update(seed.join()).digest();
/** From 0 to 1, and always the same for one seed. */
const luck = (...seed: unknown[]) => hashOf(...seed).readUInt32BE() / 2 ** 32;
const pick = <Item>(items: Item[], age: number) => items[Math.floor(luck(age) * items.length)];

function eventAt(age: number): Event | undefined {
  if (EVENTS[age]) return EVENTS[age];
  if (DRYING_PEELS.includes(age + 1)) {
    return {
      kind: 'drySpell',
      severity: 1 + (age % 3),
      note: pick(DRY_NOTES, age) ?? '',
      areas: ['nose', 'cheeks'],
      symptoms: ['tightness', 'peeling'],
    };
  }
  if (luck('logs', age) > LOGS_GOOD_DAY) return undefined;
  return { kind: 'goodDay', severity: null, note: pick(GOOD_NOTES, age) ?? '' };
}

/**
 * Three months in which an acid peel is followed by dry spells, a retinol by a purge, and three
 * products with linalool by reactions. `today` itself is left for the user to tick and log.
 */
export function sampleDiary(today: Day, scanIds: Record<string, string>): Diary {
  // Drawn from the scans' ids, so that two accounts' diaries share none.
  const idOf = (...seed: unknown[]) =>
    hashOf(Object.values(scanIds).sort(), ...seed)
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  const dayAt = (age: number) => addDays(today, -age);
  const stampAt = (age: number) => `${dayAt(age)}T08:00:00.000Z`;
  const ages = Array.from({ length: DIARY_DAYS }, (_, index) => DIARY_DAYS - index).filter(
    (age) => !HOLIDAY.includes(age),
  );
  const diary: Diary = { steps: [], checks: [], journal: [] };

  ROUTINE.forEach(({ product, slot, from, until, onlyOn, note }, order) => {
    const step = stepSchema.parse({
      id: idOf('step', order),
      slot,
      order,
      note,
      scanId: scanIds[product],
      name: SAMPLE_LABELS.find(({ key }) => key === product)?.productName,
      createdOn: dayAt(from),
      endedOn: until === undefined ? null : dayAt(until),
      updatedAt: stampAt(until ?? from),
    });
    diary.steps.push(step);
    for (const age of onlyOn ?? ages.filter((age) => luck(order, age) < ADHERENCE)) {
      const check = { stepId: step.id, date: dayAt(age), done: true, updatedAt: stampAt(age) };
      if (isScheduled(step, check.date)) diary.checks.push(check);
    }
  });

  for (const age of ages) {
    const event = eventAt(age);
    if (!event) continue;
    const entry = {
      ...event,
      id: idOf('entry', age),
      date: dayAt(age),
      scanIds: [scanIds[event.product ?? '']].filter(Boolean),
      photoIds: event.hasPhoto ? [idOf('photo', age)] : [],
      createdAt: stampAt(age),
      updatedAt: stampAt(age),
    };
    diary.journal.push(journalEntrySchema.parse(entry));
  }
  return diary;
}
