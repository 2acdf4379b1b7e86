/** The value that `share` of the others lie below; 0 where there are none. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  new Float64Array(values).sort()[Math.round(share * (values.length - 1))] ?? 0;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

export const range = (length: number): number[] => [...new Array<undefined>(length).keys()];

/** Each value becomes the mean of those within `radius` places of it. */
export function movingMean(values: Float32Array, radius: number): Float32Array {
  const totals = new Float64Array(values.length + 1);
  for (let at = 0; at < values.length; at++) totals[at + 1] = totals[at]! + values[at]!;
  const means = new Float32Array(values.length);
  for (let at = 0; at < means.length; at++) {
    const from = Math.max(0, at - radius);
    const to = Math.min(means.length, at + radius + 1);
    means[at] = (totals[to]! - totals[from]!) / (to - from);
  }
  return means;
}

/** The same for values that stand in a circle. */
export function circularMean(values: number[], radius: number): number[] {
  const wrapped = [...values.slice(-radius), ...values, ...values.slice(0, radius)];
  return [...movingMean(Float32Array.from(wrapped), radius).slice(radius, -radius)];
}
