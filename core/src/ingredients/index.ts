export { catalogue } from './catalogue.ts';
export { FAMILIES, type Family } from './families.ts';
export { familiesOf, identify, ingredientKey, isInFamilies } from './identify.ts';
export { KINDS, type Kind } from './kinds.ts';
export { suggestIngredients } from './names.ts';
export { plantGenera, plants } from './plants.ts';
export { namesIn, rowsOf } from './tables.ts';
export { LEVELS, type Identity, type Level, type Plant } from './types.ts';
