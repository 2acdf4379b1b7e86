import { CONTAINER_NAMES, type Container } from '@dewprint/core/report';
import { actsAs } from '../formula/actives.ts';
import {
  belongsTo,
  inWords,
  membersOf,
  weightOf,
  type Component,
  type Formula,
} from '../formula/formula.ts';
import { notAssessed, tally, type Finding, type Maybe, type Tally } from './tally.ts';

const START = 90;
const MOST_FOR = { air: 45, light: 20 };
/** A container that lets in no more than this protects what is inside. */
const SHELTERED = 0.25;
/** Less need than this is a trace of something that merely fades. */
const NOTABLE_NEED = 0.15;

/** How much air and light each container lets reach the product, from 0 to 1. */
const EXPOSURE: Record<Container, { air: number; light: number }> = {
  airless: { air: 0, light: 0 },
  sachet: { air: 0, light: 0 },
  tube: { air: 0.1, light: 0 },
  pump: { air: 0.2, light: 0.25 },
  spray: { air: 0.25, light: 0.25 },
  stick: { air: 0.4, light: 0.1 },
  bottle: { air: 0.5, light: 0.5 },
  dropper: { air: 0.6, light: 0.4 },
  jar: { air: 1, light: 0.8 },
};

function needOf(component: Component): number {
  if (actsAs(component, 'retinoid') || actsAs(component, 'vitaminC')) return 1;
  // A filter that fades in sunlight does so on the skin, whatever the pack.
  return belongsTo(component, 'uvFilter') ? 0 : 0.5 * weightOf(component);
}

const fragileIn = (formula: Formula, ...threats: ('air' | 'light')[]): Component[] =>
  membersOf(formula, ...threats.map((threat) => `${threat}Sensitive` as const))
    .filter((component) => needOf(component) >= NOTABLE_NEED)
    .sort((a, b) => needOf(b) - needOf(a));

export function scorePackaging(formula: Formula, container: Container | null): Tally {
  const fragile = fragileIn(formula, 'air', 'light');
  if (!container) {
    const stake = fragile.length ? `: air or light can weaken ${inWords(fragile)}` : '';
    return notAssessed('packaging', `Choose the container to have this judged${stake}.`);
  }

  const pack = `the ${CONTAINER_NAMES[container].toLowerCase()}`;
  const exposure = EXPOSURE[container];
  const sheltered = exposure.air <= SHELTERED && exposure.light <= SHELTERED;

  function exposedTo(threat: 'air' | 'light'): Maybe<Finding> {
    const from = fragileIn(formula, threat);
    return (
      from[0] && {
        label: `Lets ${sheltered ? 'a little ' : ''}${threat} reach fragile ingredients`,
        points: -MOST_FOR[threat] * exposure[threat] * needOf(from[0]),
        says: `${pack} lets in ${sheltered ? 'a little ' : ''}${threat}, which weakens ${inWords(from)}`,
        from,
      }
    );
  }

  const watery = formula.components.some(({ identity }) => identity?.kind === 'water');
  const findings = [
    exposedTo('air'),
    exposedTo('light'),
    container === 'jar' &&
      watery && {
        label: 'Fingers go into the product',
        points: -12,
        says: 'fingers go into the jar, so its preservatives have more to do',
      },
    sheltered && {
      label: 'Closed container',
      points: 10,
      says: fragile.length
        ? `${pack} shields ${inWords(fragile)} from air and light`
        : `${pack} keeps fingers and most air out`,
      from: fragile,
    },
  ];
  return tally(
    'packaging',
    START,
    findings,
    `Nothing listed needs more shelter than ${pack} gives.`,
  );
}
