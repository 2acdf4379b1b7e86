import type { Sighting, Use } from './diary.ts';

export interface Tally {
  logged: number;
  days: number;
}

export interface Counts {
  after: Tally;
  without: Tally;
}

export function countDays(sightings: readonly Sighting[], use: Use): Counts {
  const counts = { after: { logged: 0, days: 0 }, without: { logged: 0, days: 0 } };
  sightings.forEach(({ isLogged, isCounted }, day) => {
    if (!isCounted || use[day] === null) return;
    const tally = use[day] ? counts.after : counts.without;
    tally.days += 1;
    tally.logged += Number(isLogged);
  });
  return counts;
}

/** How many separate runs of use were followed by trouble. */
export function countRepeats(sightings: readonly Sighting[], use: Use): number {
  const runs = new Set<number>();
  let run = 0;
  sightings.forEach(({ isLogged }, day) => {
    if (use[day] === 0) run += 1;
    if (use[day] === 1 && isLogged) runs.add(run);
  });
  return runs.size;
}

/** The gap between the two shares, in standard errors, as if each day stood alone. */
export function plainGap({ after, without }: Counts): number {
  const share = (after.logged + without.logged) / (after.days + without.days);
  const error = Math.sqrt(share * (1 - share) * (1 / after.days + 1 / without.days));
  return (after.logged / after.days - without.logged / without.days) / error || 0;
}
