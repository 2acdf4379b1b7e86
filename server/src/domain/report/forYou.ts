import { isStrongActive } from './formula/actives.ts';
import { isUseful, supportFor } from './formula/benefits.ts';
import { belongsTo, isAboveTrace, type Component, type Formula } from './formula/formula.ts';
import { isKnownAllergen, isScent, isStripping, mayClogPores } from './formula/groups.ts';
import { findIrritants, isPeelStrength } from './formula/irritants.ts';
import { goalsInWords, isRaised, type Person } from './person/person.ts';
import { present, type Maybe } from './scores/tally.ts';

function cautionFor(component: Component, formula: Formula, person: Person): Maybe<string> {
  const { skin, profile, recent } = person;
  const sensitive = isRaised(person.reactivity);
  const delicate = sensitive || profile.skinType === 'dry';
  const rinsed = formula.rinseOff ? ', though rinsing lowers the risk' : '';

  if (belongsTo(component, 'prescription'))
    return 'Ask a doctor or pharmacist whether it suits you.';
  if (delicate && isPeelStrength(component, formula)) {
    return `This strength is more than ${skin} can usually take.`;
  }
  if (isStrongActive(component)) {
    const unsettled = recent.soreness ?? recent.reactions ?? recent.drySpells;
    if (unsettled)
      return 'Your journal shows unsettled skin, so let it calm down before using this.';
    return delicate && `With ${skin}, start twice a week and build up slowly.`;
  }
  if (isScent(component)) {
    return sensitive && `Scent is a frequent trigger for ${skin}${rinsed}.`;
  }
  if (isStripping(component)) {
    if (delicate) return `At this amount it can leave ${skin} tight.`;
    return recent.drySpells && 'It can add to the dry spells in your journal.';
  }
  if (belongsTo(component, 'dryingAlcohol', 'harshSurfactant', 'aha') && !isAboveTrace(component)) {
    return delicate && 'There is too little here to be likely to trouble your skin.';
  }
  if (isRaised(person.acneProneness) && component.identity?.comedogenic) {
    return mayClogPores(component) && !formula.rinseOff
      ? `${person.acneProneness.fact}, so watch for clogged pores. The evidence is weak.`
      : 'Too little stays on your skin for its pore-clogging rating to matter.';
  }
  return null;
}

/** Returns what each ingredient of a formula means for this person, if anything in particular. */
export function adviserFor(formula: Formula, person: Person) {
  const supports = person.profile.goals.map((goal) => ({ goal, ...supportFor(formula, goal) }));
  const irritants = new Set(findIrritants(formula).flatMap(({ from }) => from));

  const patchTestFor = (component: Component): Maybe<string> =>
    isRaised(person.reactivity) &&
    (irritants.has(component) || isKnownAllergen(component)) &&
    `With ${person.skin}, try the product on a small patch first.`;

  function benefitOf(component: Component): Maybe<string> {
    const goals = supports
      .filter(({ level, from }) => level === 'good' && from.includes(component))
      .map(({ goal }) => goal);
    if (goals.length && isUseful(component)) {
      return `Works towards your ${goalsInWords(goals)}.`;
    }
    const seals = belongsTo(component, 'occlusive', 'plantOil') && isAboveTrace(component);
    const needsSealing = person.profile.skinType === 'dry' && !formula.rinseOff;
    return seals && needsSealing && 'Helps your dry skin to hold on to water.';
  }

  return (component: Component): string | null =>
    present([
      benefitOf(component),
      cautionFor(component, formula, person) || patchTestFor(component),
    ]).join(' ') || null;
}
