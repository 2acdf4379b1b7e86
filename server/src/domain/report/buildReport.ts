import { isAvoided } from '@dewprint/core/avoidance';
import type { Product, SkinContext } from '@dewprint/core/context';
import { overallScore, type Report, type ReportIngredient } from '@dewprint/core/report';
import { foldText } from '@dewprint/core/text';
import { explain } from '#server/domain/ingredients/index.ts';
import type { Label } from '#server/domain/label/types.ts';
import { judgeClaims } from './claims/judgeClaims.ts';
import type { Formula } from './formula/formula.ts';
import { readFormula } from './formula/readFormula.ts';
import { isSameFormula } from './formula/sameFormula.ts';
import { adviserFor } from './forYou.ts';
import { keyIngredientsOf } from './keyIngredients.ts';
import { readPerson, type Person } from './person/person.ts';
import { bestSlot } from './routine/bestSlot.ts';
import { readRoutine, usageOf, type Routine } from './routine/routine.ts';
import { scoreAcneFit } from './scores/acneFit.ts';
import { scoreIrritation } from './scores/irritation.ts';
import { scoreMarketing } from './scores/marketing.ts';
import { scorePackaging } from './scores/packaging.ts';
import { scoreQuality } from './scores/quality.ts';
import { scoreRoutineFit } from './scores/routineFit.ts';
import { scoreSafety } from './scores/safety.ts';
import { writeVerdict } from './verdict.ts';

/** Raise it with any change that moves scores. */
const MODEL_VERSION = 'dewprint-rules-1';

function describeIngredients(formula: Formula, person: Person): ReportIngredient[] {
  const keyIngredients = keyIngredientsOf(formula);
  const adviceOn = adviserFor(formula, person);
  return formula.components.map((component) => {
    const { name, identity, doubtful, mayContain, strength } = component;
    return {
      name,
      inci: identity?.inci ?? null,
      ...explain(identity),
      avoidMatch: isAvoided(name, person.profile.avoidances),
      forYou: adviceOn(component),
      key: keyIngredients.has(component),
      doubtful,
      mayContain,
      strength,
    };
  });
}

/** A product does not clash with its own place in the routine, also when it is scanned again. */
function otherSteps(scanId: string, label: Label, context: SkinContext): Routine {
  const names = label.ingredients.map(({ name }) => name);
  const isItself = ({ id, productName, ingredients }: Product) =>
    id === scanId ||
    (foldText(productName) === foldText(label.productName) && isSameFormula(ingredients, names));
  return readRoutine(context).filter(({ product }) => !product || !isItself(product));
}

export function buildReport(scanId: string, label: Label, context: SkinContext): Report {
  const formula = readFormula(label);
  const person = readPerson(context);
  const usage = usageOf(formula);
  const routine = otherSteps(scanId, label, context);
  const slot = bestSlot(routine, usage, label.productName);
  const claims = judgeClaims(label.prose, formula);

  const tallies = [
    scoreSafety(formula, person),
    scoreIrritation(formula, person),
    scoreAcneFit(formula, person),
    scoreQuality(formula, person),
    scorePackaging(formula, label.container),
    scoreMarketing(claims),
    scoreRoutineFit(routine, usage, slot, person),
  ];
  const subScores = tallies.map(({ subScore }) => subScore);
  const overall = overallScore(subScores);
  const { skinType, sensitivity, goals } = context.profile;

  return {
    scanId,
    overall,
    read: label.read,
    gaps: label.gaps,
    verdict: writeVerdict(formula, tallies, overall, person),
    alerts: tallies.flatMap(({ findings }) => findings.flatMap(({ alert }) => alert ?? [])),
    subScores,
    ingredients: describeIngredients(formula, person),
    claims: claims.map(({ text, verdict, reason }) => ({ text, verdict, reason })),
    container: label.container,
    bestSlot: slot,
    builtFor: { skinType, sensitivity, goals },
    modelVersion: MODEL_VERSION,
  };
}
