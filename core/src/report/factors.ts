import type { Report } from './schema.ts';

/** Every factor that an ingredient has a part in, with the sub-score that it belongs to. */
export const factorsNaming = ({ subScores }: Report, name: string) =>
  subScores.flatMap(({ key, factors }) =>
    factors.filter(({ ingredients }) => ingredients.includes(name)).map((it) => ({ ...it, key })),
  );
