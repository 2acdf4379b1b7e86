/** Each value counts for this share of the one before, so no total passes 2.5 times the largest. */
const TAPER = 0.6;

export const taperAt = (rank: number): number => TAPER ** rank;

/** A sum in which many small values cannot outweigh a large one. */
export const taperedSum = (values: readonly number[]): number =>
  values.toSorted((a, b) => b - a).reduce((sum, value, rank) => sum + value * taperAt(rank), 0);
