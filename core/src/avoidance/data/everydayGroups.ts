import { DAIRY, EGG, FISH, SHELLFISH } from '../../ingredients/data/familyPatterns.ts';
import type { Group } from '../members.ts';
import { isOfUnknownSpecies } from './openEnded.ts';

export const EVERYDAY_GROUPS: readonly Group[] = [
  {
    called:
      'Fragrance; parfum; perfume; scent; scented; fragranced; perfumed; added fragrance; synthetic fragrance; artificial fragrance; natural fragrance; Duftstoffe; fragancia; profumo',
    one: 'a fragrance ingredient',
    families: ['fragrance', 'essentialOil', 'fragranceAllergen'],
  },
  { called: 'Nuts; nut oils', one: 'from a nut', families: ['treeNut', 'peanut'] },
  {
    called: 'Exfoliating acids; acids; hydroxy acids; chemical exfoliants; acid exfoliants',
    one: 'an exfoliating acid',
    families: ['aha', 'bha', 'pha'],
  },
  {
    called: 'Dairy; milk; cows milk',
    one: 'made from milk',
    pattern: DAIRY,
  },
  {
    called: 'Retinol',
    one: 'retinol, or an ester that skin turns into it',
    names: ['Retinol'],
    pattern: /\bretinyl/,
  },
  {
    called: 'Tocopherol',
    one: 'tocopherol, or an ester that skin turns into it',
    names: ['Tocopherol'],
    pattern: /tocopheryl/,
  },
  {
    called: 'Yeast',
    one: 'made with yeast',
    pattern: /yeast|faex|saccharomyces|galactomyces|pichia|candida\b/,
  },
  {
    called: 'Comedogenic ingredients; comedogenic; pore-clogging; pore cloggers',
    one: 'rated pore-clogging in old tests on rabbit ears, which is weak evidence',
    trait: ({ comedogenic }) => comedogenic,
  },
  {
    called: 'Red dyes',
    one: 'a red dye',
    pattern: /\bred \d|ci (12085|147[02]0|15850|16035|16255|17200|26100|45380|45410|73360|75470)/,
  },
  { called: 'Iodine', one: 'an iodine compound', pattern: /\biod[io]/ },
  {
    called: 'Sulfonamides; sulfa; sulfa drugs',
    one: 'a sulfonamide',
    pattern: /sulf(onamide|acetamide|adiazine)|tosylamide/,
  },
  { called: 'Egg', one: 'made from egg', pattern: EGG },
  {
    called: 'Fish; seafood',
    one: 'made from fish',
    pattern: FISH,
    couldHold: isOfUnknownSpecies,
  },
  {
    called: 'Shellfish; seafood; crustaceans; molluscs',
    one: 'usually made from shellfish or other molluscs',
    pattern: new RegExp(`chit(in|osan)|${SHELLFISH.source}`),
    couldHold: isOfUnknownSpecies,
  },
  { called: 'Honey; mel', one: 'honey or made from it', pattern: /\b(honey|mel)\b/ },
  {
    called: 'Beeswax; cera alba',
    one: 'beeswax or made from it',
    pattern: /^(?! synthetic).*(beeswax|cera alba|cera flava)/,
  },
  {
    called: 'Silk',
    one: 'made from silk',
    pattern: /^(?!.*(corn|mays)).*\b(silk|seric[ai]|fibroin)/,
  },
  { called: 'Latex; rubber', one: 'made from natural rubber', pattern: /\b(latex|hevea)\b/ },
  {
    called: 'Salicylates; aspirin',
    one: 'a salicylate or a source of one',
    plants: ['Salix', 'Gaultheria Procumbens', 'Spiraea Ulmaria'],
    pattern: /salicyl/,
  },
  { called: 'Glycols', one: 'a glycol', pattern: /glycol\b|^ (\d \d )?[a-z]+anediol/ },
  {
    called: 'Ethanolamines',
    one: 'an ethanolamine or made from one',
    pattern: /ethanolamine|\b(mea|dea)\b|^ tea (?!tree)/,
  },
  {
    called: 'Quaternary ammonium compounds; quats',
    one: 'a quaternary ammonium compound',
    pattern: /quaternium|(tri|di)monium|alkonium|benzethonium/,
  },
  {
    called: 'Microplastics; microbeads; plastics',
    one: 'a solid plastic',
    pattern:
      /\b(polyethylene|polypropylene)\b(?! glycol)|\bnylon|polymethyl methacrylate|methacrylate crosspolymer|\bptfe\b|polystyrene|terephthalate/,
  },
  { called: 'Aluminium', one: 'an aluminium compound', pattern: /\balum(in|\b)|ci 77000/ },
  { called: 'Bismuth', one: 'a bismuth compound', pattern: /bismuth|ci 77163/ },
  { called: 'Mercury', one: 'a mercury compound', pattern: /mercur[yio]|thimerosal/ },
  { called: 'Iron oxides', one: 'an iron oxide', pattern: /iron oxide|ci 7749[129]/ },
  {
    called: 'Titanium dioxide; CI 77891; TiO2',
    one: 'titanium dioxide',
    pattern: /ci 77891|titanium dioxide/,
  },
  {
    called: 'Zinc oxide; CI 77947; ZnO',
    one: 'zinc oxide',
    pattern: /ci 77947|zinc oxide|calamine/,
  },
  { called: 'Red 6; Red 7; CI 15850', one: 'the dye CI 15850', pattern: /ci 15850|\bred [67]\b/ },
  {
    called: 'Red 21; Red 22; CI 45380',
    one: 'the dye CI 45380',
    pattern: /ci 45380|\bred 2[12]\b/,
  },
  {
    called: 'Red 27; Red 28; CI 45410',
    one: 'the dye CI 45410',
    pattern: /ci 45410|\bred 2[78]\b/,
  },
  {
    called: 'Clay',
    one: 'a clay',
    pattern: /\b(clay|argilla|kaolin|bentonite|illite|montmorillonite)\b/,
  },
  {
    called: 'Nanoparticles; nano',
    one: 'listed as a nanomaterial',
    pattern: /^(?!.* non nano).* nano /,
  },
  {
    called: 'Vitamin B; B vitamins; vitamin B complex',
    one: 'a B vitamin',
    families: ['vitaminB3', 'vitaminB5'],
    pattern: /thiamin|riboflavin|pyridox|biotin|folic acid|cobalamin/,
  },
  { called: 'Vitamin B6', one: 'a form of vitamin B6', pattern: /pyridox/ },
  { called: 'Vitamin D', one: 'a form of vitamin D', pattern: /calciferol/ },
  { called: 'Vitamin F', one: 'a form of vitamin F', pattern: /\blinole(n?ic acid|n?ate)/ },
  { called: 'Vitamin K', one: 'a form of vitamin K', pattern: /phytonadione|mena(dione|quinone)/ },
];
