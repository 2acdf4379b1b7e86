import { identify } from '@dewprint/core/ingredients';
import type { Letter } from './letters.ts';
import type { Passage } from './passages.ts';
import { spellKnownName } from './tokens.ts';

/** Parts two known names that have lost their comma, where together they mean nothing. */
export function divide(passage: Passage, letters: Letter[]): Passage[] {
  const { tokens } = passage;
  if (!passage.isName || spellKnownName(tokens)) return [passage];
  const at = tokens.findIndex(
    ({ start }, index) =>
      !letters[start]?.gap.trim() &&
      spellKnownName(tokens.slice(0, index)) &&
      spellKnownName(tokens.slice(index)),
  );
  const opening = tokens[at];
  if (!opening || identify(tokens.map(({ word }) => word?.text).join(' '))) return [passage];
  return [
    { ...passage, tokens: tokens.slice(0, at), to: opening.start },
    {
      ...passage,
      tokens: [{ ...opening, opensName: true }, ...tokens.slice(at + 1)],
      from: opening.start,
    },
  ];
}
