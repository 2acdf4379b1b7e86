import { parseContext } from '@dewprint/dev/commands/contextFile.ts';
import { parseLabelText } from '@dewprint/server/domain/label/index.ts';
import { buildReport } from '@dewprint/server/domain/report/index.ts';
import { readFileSync } from 'node:fs';
import { assert, expect, test } from 'vitest';

const rowsOf = (file) =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .filter((line) => !line.startsWith('#'))
    .map((line) => line.split(' | '));

function reportOn(text, avoidances: string[] = []) {
  const outcome = parseLabelText(text);
  assert(outcome.found);
  return buildReport('scan', outcome.label, parseContext({ profile: { avoidances } }));
}

test.each(rowsOf('tags.txt'))('the tag "%s" flags %s, and leaves %s', (tag, flagged, left) => {
  const names = [...flagged.split('; '), ...left.split('; ')];
  const { ingredients } = reportOn(`Ingredients: Aqua, ${names.join(', ')}`, [tag]);

  expect(
    ingredients
      .filter(({ avoidMatch }) => avoidMatch)
      .map(({ name }) => name)
      .join('; '),
  ).toBe(flagged);
  expect(ingredients).toHaveLength(names.length + 1);
});

test.each(rowsOf('claims.txt'))('"%s" with %s gives %s', (wording, ingredients, expected) => {
  const { claims } = reportOn(
    `${wording}\nIngredients: Aqua, ${ingredients}, Propanediol, Carbomer, Phenoxyethanol.`,
  );

  for (const [word, verdicts] of expected.split('; ').map((part) => part.split(': '))) {
    const claim = claims.find(({ text }) => text.toLowerCase().includes(word));
    expect(verdicts.split(', '), word).toContain(claim?.verdict);
  }
});

test.each(
  rowsOf('lists.txt').map(([text, count, found, absent]) => ({ text, count, found, absent })),
)('$text has $count names', ({ text, count, found, absent }) => {
  const names = reportOn(JSON.parse(`"${text}"`)).ingredients.map(({ name }) => name.toLowerCase());
  const isInAName = (part) => names.some((name) => name.includes(part.toLowerCase()));

  expect(names).toHaveLength(Number(count));
  expect(found.split('; ').filter((part) => !isInAName(part))).toEqual([]);
  expect(absent?.split('; ').filter(isInAName) ?? []).toEqual([]);
});
