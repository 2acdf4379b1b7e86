import type { RecordKind } from '../records/index.ts';
import type { Origin, Write, WriteRefusal } from './protocol.ts';

/** The other kinds have keys that come round again, such as a slot, so a later write revives them. */
const DELETED_FOR_GOOD: readonly RecordKind[] = ['steps', 'journal', 'scans'];
const MAX_CLAMPED_WRITERS = 50;
export const DELETED_ELSEWHERE = 'That was deleted on another device';

/** What the server keeps beside a record in order to judge the next write to it. */
export interface Version {
  updatedAt: string;
  deleted: boolean;
  /** Each writer's last write that came with a stamp from the future. */
  clamped: Origin[];
}

export type Verdict =
  | { outcome: 'wins'; version: Version }
  | { outcome: 'loses' }
  | { outcome: 'refused'; refusal: WriteRefusal };

/** The time as a stamp, but after `previous` however wrong the clock is. */
export function stampAfter(previous: string | undefined, now: Date): string {
  const earliest = previous ? Date.parse(previous) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliest)).toISOString();
}

/** A clamped write's own stamp is later than the one stored, so only its origin shows a replay. */
const isReplay = ({ clamped }: Version, origin: Origin): boolean =>
  clamped.some(({ writer, sequence }) => writer === origin.writer && sequence >= origin.sequence);

/** Last write wins. */
export function judgeWrite(stored: Version | undefined, write: Write, now: Date): Verdict {
  const { kind, updatedAt, origin } = write;
  const deleted = write.fields === null;

  if (stored && (updatedAt <= stored.updatedAt || isReplay(stored, origin))) {
    return { outcome: 'loses' };
  }
  if (stored?.deleted && DELETED_FOR_GOOD.includes(kind)) {
    if (deleted) return { outcome: 'loses' };
    return { outcome: 'refused', refusal: { code: 'conflict', message: DELETED_ELSEWHERE } };
  }

  const clamped = stored?.clamped ?? [];
  if (Date.parse(updatedAt) <= now.getTime()) {
    return { outcome: 'wins', version: { updatedAt, deleted, clamped } };
  }
  const otherWriters = clamped.filter(({ writer }) => writer !== origin.writer);
  return {
    outcome: 'wins',
    version: {
      updatedAt: stampAfter(stored?.updatedAt, now),
      deleted,
      clamped: [...otherWriters, origin].slice(-MAX_CLAMPED_WRITERS),
    },
  };
}
