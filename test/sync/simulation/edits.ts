import type { RecordStore } from '@dewprint/app/store/records/RecordStore.ts';
import { keyOf, RECORD_KINDS, SHELF_STATUSES, type RecordKind } from '@dewprint/core/records';
import { anEntry, aStep, aSuggestion, SOME_DAY } from '../support/records.ts';
import type { Dice } from '../../dice.ts';

export interface Edit {
  kind: RecordKind;
  key: string;
  /** Null deletes the record. */
  record: object | null;
}

/** Something that a user could do on this phone. Records are few, so that edits often collide. */
export function chooseEdit(store: RecordStore, dice: Dice, text: string): Edit | undefined {
  const kind = dice.pick([...RECORD_KINDS, 'steps', 'journal']);
  const known = dice.pick(store.list(kind));
  if (known && dice.oneIn(6)) return { kind, key: keyOf(kind, known), record: null };

  const edited = dice.oneIn(5) ? {} : known;
  const scan = dice.pick(store.list('scans'));
  const step = dice.pick(store.list('steps'));
  const scanEdit = dice.pick([
    { productName: text },
    { note: text },
    { shelf: dice.pick(SHELF_STATUSES) },
  ]);
  const record = {
    profile: { skinType: 'dry', avoidances: [text] },
    steps: aStep({ ...edited, note: text, scanId: scan?.id ?? null }),
    reminders: { slot: 'night', time: `21:${dice.between(10, 59)}`, enabled: true },
    checks: step && { stepId: step.id, date: SOME_DAY, done: dice.oneIn(2) },
    journal: anEntry({ ...edited, note: text, scanIds: scan ? [scan.id] : [] }),
    scans: scan && { id: scan.id, ...scanEdit },
    suggestions: aSuggestion({ ...edited, text }),
  }[kind];
  return record && { kind, key: keyOf(kind, record), record };
}
