import { foldText } from '@dewprint/core/text';
import type { Raster } from '../image/raster.ts';
import type { Point } from '../image/view.ts';
import { range } from '../numbers.ts';
import type { Glyph, Guess } from '../types.ts';

const BLANK = '';
const LAST_ASCII = '~';
const NEGLIGIBLE = 0.002;
const WORTH_TELLING = 0.02;

/**
 * Turns the recogniser's frames into glyphs. A character lasts for a frame or more, and a blank
 * parts it from a repeat of itself. The runners-up are kept, for the vocabulary to choose from.
 */
export function decodeFrames(
  frames: Raster,
  alphabet: string[],
  placeOf: (frame: number) => Point,
): Glyph[] {
  const runs = runsOf(frames, alphabet);
  const glyphs: Glyph[] = [];
  runs.forEach((run, at) => {
    if (run.char === BLANK) return;
    const [best, ...others] = run.frames.reduce((a, b) =>
      b[0]!.probability > a[0]!.probability ? b : a,
    );
    const gap = runs[at - 1]?.char === BLANK ? runs[at - 1]!.frames.flat() : [];
    const echoes = [BLANK, keyOf(run.char), keyOf(glyphs.at(-1)?.char ?? BLANK)];
    glyphs.push({
      ...best!,
      alternatives: worthTelling(others),
      missedBefore: worthTelling(gap.filter(({ char }) => !echoes.includes(keyOf(char)))),
      ...placeOf(run.start + (run.frames.length - 1) / 2),
    });
  });
  return glyphs;
}

const keyOf = (char: string): string => (char > LAST_ASCII ? foldText(char) : char.toLowerCase());
const likeliestFirst = (a: Guess, b: Guess): number => b.probability - a.probability;

const worthTelling = (guesses: Guess[]): Guess[] =>
  guesses
    .filter(({ probability }) => probability >= WORTH_TELLING)
    .sort(likeliestFirst)
    .filter((guess, at, all) => all.findIndex(({ char }) => char === guess.char) === at);

/** Stretches of frames that agree on their likeliest character. */
function runsOf({ width, height, values }: Raster, alphabet: string[]) {
  const runs: { char: string; start: number; frames: Guess[][] }[] = [];
  for (const frame of range(height)) {
    const guesses = guessesOf(values.subarray(frame * width, (frame + 1) * width), alphabet);
    const { char } = guesses[0]!;
    const run = runs.at(-1);
    if (run && keyOf(run.char) === keyOf(char)) run.frames.push(guesses);
    else runs.push({ char, start: frame, frames: [guesses] });
  }
  return runs;
}

/** A letter's forms count as one guess, under the likeliest of them. */
function guessesOf(probabilities: Float32Array, alphabet: string[]): Guess[] {
  const forms: Guess[] = [];
  for (let at = 0; at < probabilities.length; at++) {
    const probability = probabilities[at]!;
    if (probability > NEGLIGIBLE) forms.push({ char: alphabet[at]!, probability });
  }
  const guesses = new Map<string, Guess>();
  for (const form of forms.sort(likeliestFirst)) {
    const known = guesses.get(keyOf(form.char));
    if (known) known.probability += form.probability;
    else guesses.set(keyOf(form.char), form);
  }
  return [...guesses.values()].sort(likeliestFirst);
}
