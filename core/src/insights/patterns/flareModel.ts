import { mean, shareOf, sum } from '../../lists/index.ts';
import type { Sighting } from './diary.ts';

/*
 * A hidden Markov model: on each day the skin is either calm or in a flare, and the journal shows
 * this imperfectly. A five-day flare is therefore one piece of evidence, not five. Nobody's own
 * chances are known, so each likelihood is averaged over a range of skins.
 */

/** Daily chances. */
interface Skin {
  flareBegins: number;
  flareGoesOn: number;
  /** That a day in a flare is a bad one. */
  flareShows: number;
  loneBadDay: number;
}

/** What an influence, such as a product, does on a day when it is present. */
interface Effect {
  chance: number;
  sets: 'badDay' | 'flare';
  weight: number;
}

const FLARE_BEGINS = [0.01, 0.03, 0.08];
const LONE_BAD_DAY = [0.003, 0.03, 0.08];
/** Past this share of bad days, the excess is taken to be the skin's everyday state. */
const CHRONIC_SHARE = 0.35;
const FLARE_COURSES = [
  { flareGoesOn: 0.45, flareShows: 1 },
  { flareGoesOn: 0.7, flareShows: 1 },
  { flareGoesOn: 0.8, flareShows: 0.55 },
];
const EFFECTS: Effect[] = [
  { chance: 0.2, sets: 'badDay', weight: 0.04 },
  { chance: 0.38, sets: 'badDay', weight: 0.26 },
  { chance: 0.52, sets: 'badDay', weight: 0.3 },
  { chance: 0.8, sets: 'badDay', weight: 0.08 },
  { chance: 0.5, sets: 'flare', weight: 0.32 },
];
const NO_EFFECT: Effect = { chance: 0, sets: 'badDay', weight: 1 };

/** The diary's own share of bad days joins the range, so that very troubled skin is in it too. */
function skinsFor(sightings: readonly Sighting[]): Skin[] {
  const counted = sightings.filter(({ isCounted }) => isCounted);
  const share = shareOf(counted, ({ isLogged }) => isLogged);
  const chronic = Math.max(0, (share - CHRONIC_SHARE) / (1 - CHRONIC_SHARE));
  const loneChances = [...LONE_BAD_DAY, share].map((chance) => Math.max(chance, chronic));
  return [...FLARE_BEGINS, share].flatMap((flareBegins) =>
    loneChances.flatMap((loneBadDay) =>
      FLARE_COURSES.map((course) => ({ flareBegins, loneBadDay, ...course })),
    ),
  );
}

/** For each day, how well what was logged fits a bad day and a clear one. */
type Fits = Record<'bad' | 'clear', Float64Array>;

/** The forward algorithm. */
function likelihood(
  { bad, clear }: Fits,
  { flareBegins, flareGoesOn, flareShows, loneBadDay }: Skin,
  { chance, sets }: Effect,
  presence: Float64Array,
): number {
  const [setsFlare, setsBadDay] = sets === 'flare' ? [chance, 0] : [0, chance];
  let inFlare = flareBegins / (flareBegins + 1 - flareGoesOn);
  let total = 1;
  for (let day = 0; day < presence.length; day++) {
    const present = presence[day] ?? 0;
    const unprovoked = inFlare * flareGoesOn + (1 - inFlare) * flareBegins;
    const calm = (1 - unprovoked) * (1 - setsFlare * present);
    const clearIfCalm = (1 - loneBadDay) * (1 - setsBadDay * present);
    const clearInFlare = clearIfCalm * (1 - flareShows);

    const fitsBad = bad[day] ?? 1;
    const fitsClear = clear[day] ?? 1;
    const viaCalm = calm * (clearIfCalm * fitsClear + (1 - clearIfCalm) * fitsBad);
    const viaFlare = (1 - calm) * (clearInFlare * fitsClear + (1 - clearInFlare) * fitsBad);
    total *= viaCalm + viaFlare;
    if (!total) break;
    inFlare = viaFlare / (viaCalm + viaFlare);
  }
  return total;
}

export interface FlareModel {
  /** How likely the sightings are if nothing sets the skin off. */
  byChance: number;
  /** How likely they are if something does, given the chance of its presence on each day. */
  given(presence: readonly number[]): number;
}

export function modelFlares(sightings: readonly Sighting[]): FlareModel {
  const skins = skinsFor(sightings);
  const fits = {
    bad: new Float64Array(sightings.map(({ isLogged, doubt }) => (isLogged ? 1 : doubt))),
    clear: new Float64Array(sightings.map(({ isLogged }) => (isLogged ? 0 : 1))),
  };
  const absent = sightings.map(() => 0);
  function weigh(effects: Effect[], presence: readonly number[]): number {
    const daily = new Float64Array(presence);
    const overSkins = (effect: Effect) =>
      mean(skins.map((skin) => likelihood(fits, skin, effect, daily)));
    return sum(effects.map((effect) => effect.weight * overSkins(effect)));
  }
  return { byChance: weigh([NO_EFFECT], absent), given: (presence) => weigh(EFFECTS, presence) };
}
