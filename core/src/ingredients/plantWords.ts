import { lazy } from '../caching/index.ts';
import type { Kind } from './kinds.ts';
import { tokensIn } from './tables.ts';

const PARTS = `
  leaf leaves flower flowers fruit seed seeds root roots bark stem peel kernel nut bud twig branch
  wood herb rhizome bulb sprout shoot germ bran pulp berry bean needle cone petal blossom pod hull
  husk shell skin rind stalk vine tuber thallus sporocarp mycelium sclerotium fruiting body lichen
  pericarp endosperm seedcake seedcoat stigma stamen pollen heartwood straw grain hip cob silk gall
  callus meristem cell cells culture aerial parts whole plant tree grass trunk phytoplacenta
`;

const DESCRIPTIONS = `
  sweet bitter wild red white black green blue yellow brown pink golden sea marine hybrid var ssp
  subsp x l japanese chinese indian korean australian bulgarian french moroccan african
  himalayan turkish otto
  expressed distilled rectified terpeneless essential co2 dried
`;

const FORMS: Partial<Record<Kind, string>> = {
  plantExtract: `extract extracts ext juice sap gel nectar infusion tincture milk puree resin
    oleoresin balsam polyphenols flavonoids catechins isoflavones saponins polysaccharide
    polysaccharides exopolysaccharides oligosaccharides lysate filtrate vesicles concentrate`,
  plantOil: 'oil oils',
  essentialOil: 'absolute concrete',
  emollient: 'unsaponifiables oleosomes lipids',
  lipid: 'sterols sterol',
  butter: 'butter',
  wax: 'wax cera',
  plantWater: 'water distillate hydrosol hydrolat',
  plantPowder: 'powder flour meal fiber',
  powder: 'starch',
  thickener: 'gum',
  protein: 'protein proteins gluten',
};

export const plantParts = lazy(() => new Set(tokensIn(PARTS)));

export const plantDescriptions = lazy(() => new Set(tokensIn(DESCRIPTIONS)));

/** The word that says how a plant was prepared, and the kind of ingredient that results. */
export const plantForms = lazy(
  () =>
    new Map(
      Object.entries(FORMS).flatMap(([kind, words]) =>
        tokensIn(words).map((word) => [word, kind as Kind] as const),
      ),
    ),
);

export const isPlantWord = (word: string): boolean =>
  plantParts().has(word) || plantForms().has(word) || plantDescriptions().has(word);
