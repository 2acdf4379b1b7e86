import type { Report, ReportIngredient, ScoreFactor } from '@dewprint/core/report';
import type { SharedValues } from './SharedValues.ts';

// Most of a report is text that other reports hold too. Packing swaps that for numbers, and the
// objects that a report has dozens of for tuples.

function packIngredient(ingredient: ReportIngredient, shared: SharedValues) {
  const { name, inci, role, whyItMatters, caution, evidence, general, ...marks } = ingredient;
  return [
    shared.share([name, inci] as const),
    shared.share({ role, whyItMatters, caution, evidence, general }),
    shared.share(marks),
  ] as const;
}

function unpackIngredient(
  [names, explanation, marks]: ReturnType<typeof packIngredient>,
  shared: SharedValues,
): ReportIngredient {
  const [name, inci] = shared.read(names);
  return { name, inci, ...shared.read(explanation), ...shared.read(marks) };
}

/** An ingredient is named by its place in the list, where it has one. */
function packFactor(factor: ScoreFactor, names: string[], shared: SharedValues) {
  const { points, ingredients, ...wording } = factor;
  const places = ingredients.map((name) => (names.includes(name) ? names.indexOf(name) : name));
  return [shared.share(wording), points, ...places] as const;
}

function unpackFactor(
  [wording, points, ...places]: ReturnType<typeof packFactor>,
  names: string[],
  shared: SharedValues,
): ScoreFactor {
  const ingredients = places.flatMap((place) =>
    typeof place === 'string' ? place : (names[place] ?? []),
  );
  return { ...shared.read(wording), points, ingredients };
}

export function packReport(report: Report, shared: SharedValues) {
  const names = report.ingredients.map(({ name }) => name);
  return {
    ...report,
    builtFor: shared.share(report.builtFor),
    ingredients: report.ingredients.map((ingredient) => packIngredient(ingredient, shared)),
    subScores: report.subScores.map(
      ({ key, score, reason, factors }) =>
        [key, score, reason, factors.map((factor) => packFactor(factor, names, shared))] as const,
    ),
  };
}

export type PackedReport = ReturnType<typeof packReport>;

export function unpackReport(packed: PackedReport, shared: SharedValues): Report {
  const ingredients = packed.ingredients.map((ingredient) => unpackIngredient(ingredient, shared));
  const names = ingredients.map(({ name }) => name);
  return {
    ...packed,
    builtFor: shared.read(packed.builtFor),
    ingredients,
    subScores: packed.subScores.map(([key, score, reason, factors]) => ({
      key,
      score,
      reason,
      factors: factors.map((factor) => unpackFactor(factor, names, shared)),
    })),
  };
}
