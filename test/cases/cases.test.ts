import { parseContext } from '@dewprint/dev/commands/contextFile.ts';
import { parseLabelText } from '@dewprint/server/domain/label/index.ts';
import { buildReport } from '@dewprint/server/domain/report/index.ts';
import { readFileSync } from 'node:fs';
import { assert, expect, test } from 'vitest';

const cases = readFileSync(new URL('cases.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const contains = (text, part) => text.toLowerCase().includes(part.toLowerCase());

test.each(cases)('$id: $why', ({ text, profile, expect: wanted }) => {
  const outcome = parseLabelText(text);
  assert(outcome.found);
  const report = buildReport('scan', outcome.label, parseContext({ profile }));
  const named = (part) => report.ingredients.filter(({ name }) => contains(name, part));
  const flagsOf = (part) => [...new Set(named(part).map(({ avoidMatch }) => avoidMatch))];

  expect(report.read).toBe('complete');
  if (wanted.count) expect(report.ingredients).toHaveLength(wanted.count);
  for (const name of wanted.includes ?? []) expect(named(name), name).not.toEqual([]);
  for (const part of wanted.excludes ?? []) expect(named(part), part).toEqual([]);
  for (const name of wanted.flagged ?? []) expect(flagsOf(name), name).toEqual([true]);
  for (const name of wanted.notFlagged ?? []) expect(flagsOf(name), name).toEqual([false]);
  for (const [word, verdicts] of Object.entries(wanted.claims ?? {})) {
    const claim = report.claims.find((found) => contains(found.text, word));
    expect(verdicts, word).toContain(claim?.verdict);
  }
});
