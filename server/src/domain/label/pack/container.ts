import type { Container } from '@dewprint/core/report';

/** The dispenser comes before the vessel: an "airless pump bottle" is airless. */
const CONTAINER_WORDS: [Container, RegExp][] = [
  ['airless', /\bairless\b/i],
  ['dropper', /\b(?:dropper|pipette)\b/i],
  ['spray', /\b(?:spray|spritz|aerosol|pressuri[sz]ed container)\b/i],
  ['pump', /\bpumps?\b/i],
  ['jar', /\b(?:jar|tub|spatula)\b/i],
  ['tube', /\btube\b/i],
  ['sachet', /\b(?:sachet|pouch|packette|sheet mask)\b/i],
  ['stick', /\b(?:(?:sun|sunscreen|lip|balm|the) stick|twist up)\b/i],
  ['bottle', /\bbottle\b/i],
];

export const findContainer = (prose: string): Container | null =>
  CONTAINER_WORDS.find(([, words]) => words.test(prose))?.[0] ?? null;
