import { checkAvoidances } from '@dewprint/core/avoidance';
import type { Product } from '@dewprint/core/context';
import { ingredientKey } from '@dewprint/core/ingredients';
import { bandOf } from '@dewprint/core/report';
import { foldText } from '@dewprint/core/text';
import { usageOfName, usageOfProduct, type Usage } from '../report/routine/routine.ts';
import { scoreAcneFit } from '../report/scores/acneFit.ts';
import { scoreIrritation } from '../report/scores/irritation.ts';
import { isSameFormula } from '../report/scores/pastReactions.ts';
import { scoreSafety } from '../report/scores/safety.ts';
import type { Candidate, Situation } from './advice.ts';

/** A kind of product to buy, with the ingredients that make it that kind. */
export type ProductKind = [name: string, ...ingredients: string[]];

function isRuledOut(product: Product, { context, unsuited, routine }: Situation): boolean {
  const { id, productName, ingredients, read } = product;
  const isTheSame = (other: Product) =>
    foldText(other.productName) === foldText(productName) ||
    isSameFormula(other.ingredients, ingredients);
  return (
    read === 'partial' ||
    routine.some((step) => step.scanId === id || foldText(step.name) === foldText(productName)) ||
    context.journal.some(({ kind, scanIds }) => kind !== 'goodDay' && scanIds.includes(id)) ||
    unsuited.some(isTheSame) ||
    checkAvoidances(ingredients, context.profile.avoidances, read).state !== 'none'
  );
}

/** The lowest of the three sub-scores that say how well skin will take a product. */
const toleranceOf = ({ formula }: Usage, { person }: Situation): number =>
  Math.min(
    ...[scoreSafety, scoreIrritation, scoreAcneFit].map(
      (score) => score(formula, person).subScore.score ?? 0,
    ),
  );

function fromScans(situation: Situation, fits: (candidate: Candidate) => boolean) {
  return situation.context.products
    .flatMap((product) => {
      const { productName: name, id: scanId } = product;
      const candidate = { ...usageOfProduct(product), name, scanId };
      if (!fits(candidate) || isRuledOut(product, situation)) return [];
      return { ...candidate, tolerance: toleranceOf(candidate, situation) };
    })
    .filter(({ tolerance }) => bandOf(tolerance) === 'good')
    .sort((a, b) => b.tolerance - a.tolerance)[0];
}

function suitsInGeneral([, ...ingredients]: ProductKind, { context, unsuited }: Situation) {
  const blamed = new Set(unsuited.flatMap((product) => product.ingredients.map(ingredientKey)));
  return (
    !checkAvoidances(ingredients, context.profile.avoidances, 'complete').matches.length &&
    !ingredients.some((name) => blamed.has(ingredientKey(name)))
  );
}

/** One of the user's own scans if any fits, or else the first kind that they can use. */
export function findCandidate(
  situation: Situation,
  fits: (candidate: Candidate) => boolean,
  kinds: readonly ProductKind[],
): Candidate | undefined {
  return (
    fromScans(situation, fits) ??
    kinds
      .filter((kind) => suitsInGeneral(kind, situation))
      .map(([name]) => ({ ...usageOfName(name), name, scanId: null }))
      .find(fits)
  );
}
