import { isStrongActive } from './formula/actives.ts';
import { isUseful, promiseOf } from './formula/benefits.ts';
import {
  belongsTo,
  isAboveTrace,
  isMain,
  type Component,
  type Formula,
} from './formula/formula.ts';

const MOST_KEY_INGREDIENTS = 5;
const LEAST_IMPORTANCE = 0.35;
/** Three ceramides are one idea, and would crowd out the rest. */
const MOST_OF_A_KIND = 2;

function importanceOf(component: Component, formula: Formula): number {
  if (component.drugActive || belongsTo(component, 'prescription')) return 5;
  if (belongsTo(component, 'uvFilter')) return formula.sunscreen && isAboveTrace(component) ? 4 : 0;
  if (isStrongActive(component)) return 4;
  if (formula.category === 'cleanser' && belongsTo(component, 'surfactant')) {
    return isMain(component) ? 3 : 0;
  }
  if (!isUseful(component)) return 0;
  if (belongsTo(component, 'brightening', 'acneActive', 'antiAging', 'vitaminC', 'barrierLipid')) {
    return 1 + promiseOf(component);
  }
  const cares = belongsTo(
    component,
    'humectant',
    'occlusive',
    'soothing',
    'antioxidant',
    'plantOil',
  );
  return cares && component.identity?.kind !== 'glycol' ? promiseOf(component) : 0;
}

/** The few ingredients that do the product's work. */
export function keyIngredientsOf(formula: Formula): Set<Component> {
  const ranked = formula.components
    .map((component) => ({ component, importance: importanceOf(component, formula) }))
    .filter(({ importance }) => importance >= LEAST_IMPORTANCE)
    .sort((a, b) => b.importance - a.importance);
  const chosen: Component[] = [];
  for (const { component } of ranked) {
    const alike = chosen.filter(({ identity }) => identity?.kind === component.identity?.kind);
    if (alike.length < MOST_OF_A_KIND || belongsTo(component, 'uvFilter')) chosen.push(component);
    if (chosen.length === MOST_KEY_INGREDIENTS) break;
  }
  const base = formula.components.filter(({ identity }) => identity && identity.kind !== 'water');
  return new Set(chosen.length ? chosen : base.slice(0, 1));
}
