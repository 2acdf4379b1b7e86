import { entriesByKey } from './catalogue.ts';
import type { Family } from './families.ts';
import type { Kind } from './kinds.ts';
import {
  genusOf,
  isFragrant,
  isOrIsWithin,
  looksLatin,
  plantAt,
  plants,
  type PlantMention,
} from './plants.ts';
import { isPlantWord, plantDescriptions, plantForms, plantParts } from './plantWords.ts';
import { keyOfName, titleOf, wordsOf } from './spelling.ts';
import { UNCOMMON } from './tables.ts';
import type { Plant, Recognised } from './types.ts';

const LATIN_BINOMIAL = / \w+(a|um|us|is|ii|ens|oides)$/;
const FATTY_PARTS = /\b(seeds?|kernel|nut|hip)\b/;
/** These hold no fatty oil, so an oil from them is distilled or else made by steeping. */
const LEAN_PARTS = /\b(leaf|flower|herb|bud|bark|wood|twig|root|rhizome|gum|resin)\b/;
const STEEPED = [
  'Aloe',
  'Arnica',
  'Calendula',
  'Camellia',
  'Centella',
  'Daucus',
  'Hypericum',
  'Lithospermum',
  'Panax',
];
const UNSCENTED_PARTS = /\b(seeds?|kernel|fruit|hip|juice|pulp|bulb|root|rhizome|callus|cells?)\b/;
const DISTILLED_PARTS = /\b(flower|leaf|twig)\b/;

interface PlantName {
  mentions: PlantMention[];
  /** The words for parts and preparation, in order. */
  preparation: string[];
  /** It names a variety, which the plant table doesn't list. */
  hasVariety: boolean;
}

/** In "Coconut Oil Lavender Oil", a comma was lost. */
function startsAnotherName({ mentions, preparation }: PlantName, next: PlantMention): boolean {
  const genera = mentions.flatMap((mention) => mention.plants.map(genusOf));
  const isOtherPlant =
    genera.length > 0 && !next.plants.some((one) => genera.includes(genusOf(one)));
  return isOtherPlant && preparation.some((word) => plantForms().has(word));
}

/** Null unless every word is a plant, a part or a preparation. */
function parse(words: readonly string[]): PlantName | null {
  const name: PlantName = { mentions: [], preparation: [], hasVariety: false };
  let varietyAt = -1;
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? '';
    const mention = plantAt(words, at);
    if (mention) {
      if (startsAnotherName(name, mention)) return null;
      name.mentions.push(mention);
      if (mention.wordCount > 1) varietyAt = at + mention.wordCount;
    } else if (isPlantWord(word)) {
      if (!plantDescriptions().has(word)) name.preparation.push(word);
    } else if (at === varietyAt && looksLatin(word)) name.hasVariety = true;
    else return null;
    at += mention?.wordCount ?? 1;
  }
  return name;
}

function yieldsEssentialOil(plant: Plant, text: string): boolean {
  if (plant.group === 'spice' || text.includes('essential')) return true;
  if (FATTY_PARTS.test(text)) return false;
  if (plant.group !== 'aromatic') return LEAN_PARTS.test(text) && !STEEPED.includes(genusOf(plant));
  return !(genusOf(plant) === 'Rosa' && text.includes('fruit'));
}

function kindOf(plant: Plant, preparation: readonly string[], text: string): Kind {
  const kind = plantForms().get(preparation.at(-1) ?? '') ?? 'plantExtract';
  if (kind === 'plantOil' && yieldsEssentialOil(plant, text)) return 'essentialOil';
  if (kind === 'plantPowder' && preparation.includes('shell')) return 'scrub';
  if (kind === 'thickener' && plant.group === 'aromatic') return 'plantExtract';
  if (kind !== 'plantExtract' && kind !== 'plantPowder') return kind;
  if (plant.group === 'alga') return 'algaExtract';
  return plant.group === 'fungus' ? 'fungusExtract' : kind;
}

/** What a plant is known for holds for some of its preparations only. */
function familiesOf(plant: Plant, kind: Kind, text: string): Family[] {
  if (kind === 'essentialOil') {
    const isDistilledCitrus = genusOf(plant) === 'Citrus' && DISTILLED_PARTS.test(text);
    return plant.families.filter(
      (family) => family === 'cooling' || (family === 'phototoxic' && !isDistilledCitrus),
    );
  }
  // A flower's wax is what is left over from making its absolute, and keeps some of the scent.
  if (kind === 'wax' && isFragrant(plant)) return ['fragrantPlant'];
  if (!/Extract|Water|Powder/.test(kind)) return [];
  const families = plant.families.filter((family) => !['phototoxic', 'cooling'].includes(family));
  const isScented =
    plant.group === 'spice' || (plant.group === 'aromatic' && !UNSCENTED_PARTS.test(text));
  return isScented ? [...families, 'fragrantPlant'] : families;
}

/** The Latin name where the label settles the species, and otherwise the name as printed. */
function standardName({ mentions, preparation, hasVariety }: PlantName, text: string): string {
  const plant = mentions
    .flatMap((mention) => (mention.plants.length === 1 ? mention.plants : []))
    .find(({ latin }) => latin.includes(' '));
  if (!plant || hasVariety) return titleOf(text);
  const isOnePlant = mentions.every((mention) =>
    mention.plants.some((other) => isOrIsWithin(plant, other.latin)),
  );
  if (!isOnePlant) return titleOf(text);
  const words = [...new Set(preparation)];
  const slashed = words.map((word, at) => {
    const joinsNext = plantParts().has(word) && text.includes(`${word}/${words[at + 1]}`);
    return word + (joinsNext ? '/' : ' ');
  });
  return `${plant.latin} ${titleOf(slashed.join(''))}`.trim();
}

/** Places "Rosa Gallica Flower Extract" or "sunflower seed oil". */
export function recognisePlantName(text: string): Recognised | null {
  const name = parse(wordsOf(text));
  const named = name?.mentions.flatMap((mention) => mention.plants.slice(0, 1)) ?? [];
  // In a blend, a fragrant plant decides what to watch for.
  const plant = named.find(({ group }) => group === 'aromatic') ?? named[0];
  if (!name || !plant) return null;
  // Without a preparation, "Iris Smith" would pass for a species.
  const isSureName = (plants().includes(plant) && !name.hasVariety) || LATIN_BINOMIAL.test(text);
  if (!name.preparation.length && (name.mentions.length > 1 || !isSureName)) return null;

  const inci = standardName(name, text.replace(' essential ', ' '));
  const kind = kindOf(plant, name.preparation, text);
  return (
    entriesByKey().get(keyOfName(inci)) ?? {
      inci,
      kind,
      commonness: Math.min(plant.commonness, UNCOMMON),
      traits: { families: familiesOf(plant, kind, text) },
      general: true,
    }
  );
}
