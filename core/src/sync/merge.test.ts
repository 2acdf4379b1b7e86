import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { judgeWrite, stampAfter, type Version } from './merge.ts';
import type { Write } from './protocol.ts';

const at = (ms: number) => new Date(Date.UTC(2024, 0, 1) + ms);
const stamp = (ms: number) => at(ms).toISOString();

const write = (ms: number, more: Partial<Write> = {}): Write => ({
  kind: 'journal',
  key: 'key',
  updatedAt: stamp(ms),
  origin: { writer: `phone ${ms}`, sequence: 1 },
  fields: {},
  ...more,
});

/** The outcome of each write, as they arrive a second apart. */
function judgeInTurn(writes: Write[], firstArrival: number) {
  let stored: Version | undefined;
  const outcomes = writes.map((each, index) => {
    const verdict = judgeWrite(stored, each, at(firstArrival + 1000 * index));
    if (verdict.outcome === 'wins') stored = verdict.version;
    return verdict.outcome;
  });
  return { outcomes, stored };
}

describe('judging a write', () => {
  test('the latest stamp wins in any order of arrival', () => {
    const property = fc.property(fc.array(fc.nat(999), { minLength: 1 }), (times) => {
      const { stored } = judgeInTurn(
        times.map((ms) => write(ms)),
        1000,
      );
      expect(stored?.updatedAt).toBe(stamp(Math.max(...times)));
    });
    fc.assert(property, { seed: 1 });
  });

  test('no write wins twice, however wrong its clock', () => {
    const times = fc.array(fc.integer({ min: -20_000, max: 60_000 }));
    const property = fc.property(times, (stamps) => {
      const writes = stamps.map((ms) => write(ms));
      const { outcomes } = judgeInTurn([...writes, ...writes], 0);
      expect(outcomes.slice(writes.length)).not.toContain('wins');
    });
    fc.assert(property, { seed: 1 });
  });

  test('a future stamp is clamped, so that it shuts nobody out', () => {
    const { outcomes, stored } = judgeInTurn([write(9e9), write(500)], 0);
    expect(outcomes).toEqual(['wins', 'wins']);
    expect(stored?.updatedAt).toBe(stamp(500));
  });

  test('a delayed future write loses to its own successor', () => {
    const nth = (sequence: number) => write(9e9 + sequence, { origin: { writer: 'a', sequence } });
    expect(judgeInTurn([nth(2), nth(1), nth(3)], 0).outcomes).toEqual(['wins', 'loses', 'wins']);
  });

  test('a deleted entry stays deleted, but a reminder can be set again', () => {
    const story = (kind: Write['kind']) =>
      judgeInTurn([write(2, { kind, fields: null }), write(1, { kind }), write(3, { kind })], 10);
    expect(story('journal').outcomes).toEqual(['wins', 'loses', 'refused']);
    expect(story('reminders').outcomes).toEqual(['wins', 'loses', 'wins']);
  });
});

test('stamps never run backwards', () => {
  expect(stampAfter(undefined, at(5))).toBe(stamp(5));
  expect(stampAfter(stamp(1), at(5))).toBe(stamp(5));
  expect(stampAfter(stamp(9), at(5))).toBe(stamp(10));
});
