import { checkAvoidances, isAvoided } from '@dewprint/core/avoidance';
import { onceFor } from '@dewprint/core/caching';
import type { Product } from '@dewprint/core/context';
import { ingredientKey } from '@dewprint/core/ingredients';
import { bandOf } from '@dewprint/core/report';
import { foldText } from '@dewprint/core/text';
import { isSameFormula, keysOf } from '../report/formula/sameFormula.ts';
import { usageOfName, usageOfProduct, type Usage } from '../report/routine/routine.ts';
import { scoreAcneFit } from '../report/scores/acneFit.ts';
import { scoreIrritation } from '../report/scores/irritation.ts';
import { scoreSafety } from '../report/scores/safety.ts';
import type { Candidate, Situation } from './advice.ts';

/** A kind of product to buy, with the ingredients that make it that kind. */
export type ProductKind = [name: string, ...ingredients: string[]];

/** The ids and names of products that are in the routine already, or have caused trouble. */
const takenOrBlamed = onceFor(({ context, unsuited, routine }: Situation) => {
  const troubles = context.journal.filter(({ kind }) => kind !== 'goodDay');
  const names = [...routine.map(({ name }) => name), ...unsuited.map((it) => it.productName)];
  return {
    ids: new Set([...routine.map((it) => it.scanId), ...troubles.flatMap((it) => it.scanIds)]),
    names: new Set(names.map(foldText)),
  };
});

function isRuledOut(
  { id, productName, ingredients, read }: Product,
  situation: Situation,
): boolean {
  const { context, unsuited } = situation;
  const { ids, names } = takenOrBlamed(situation);
  return (
    read === 'partial' ||
    ids.has(id) ||
    names.has(foldText(productName)) ||
    unsuited.some((other) => isSameFormula(other.ingredients, ingredients)) ||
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
      return fits(candidate)
        ? { ...candidate, product, tolerance: toleranceOf(candidate, situation) }
        : [];
    })
    .filter(({ tolerance }) => bandOf(tolerance) === 'good')
    .sort((a, b) => b.tolerance - a.tolerance)
    .find(({ product }) => !isRuledOut(product, situation));
}

function suitsInGeneral([, ...ingredients]: ProductKind, { context, unsuited }: Situation) {
  const isBlamed = (name: string) =>
    unsuited.some((product) => keysOf(product.ingredients).has(ingredientKey(name)));
  return !ingredients.some((name) => isAvoided(name, context.profile.avoidances) || isBlamed(name));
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
